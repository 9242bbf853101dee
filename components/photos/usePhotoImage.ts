import type {Id} from '../../domain/records/common';
import {useStoreSelector} from '../../store/hooks';
import {selectPhoto} from '../../store/photos/photos';
import type {PhotoImage} from './photoImages';

/** Falls back to the original. Undefined once the photo has been deleted. */
export const usePhotoImage = (
  photoId: Id,
  fileName?: string,
): PhotoImage | undefined => {
  const photo = useStoreSelector(state => selectPhoto(state, photoId));
  const markedCopy = photo?.markedCopies.find(
    copy => copy.fileName === fileName,
  );
  return photo && {photo, image: markedCopy ?? photo.original};
};
