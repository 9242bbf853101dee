import type {FC} from 'react';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectItemPhotos} from '../../store/photos';
import {Button} from '../Button';
import {Stack} from '../layout/Stack';
import {photoMessages} from './messages';
import {PhotoGrid} from './PhotoGrid';
import {useAddPhoto, type AddPhotoRequest} from './useAddPhoto';

interface ItemPhotosProps extends AddPhotoRequest {
  inspectionId: Id;
  itemId: string;
}

/** The photos of one item of an open inspection, and the button that adds one. */
export const ItemPhotos: FC<ItemPhotosProps> = request => {
  const {formatText} = useFormatter();
  const addPhoto = useAddPhoto();
  const photos = useStoreSelector(state =>
    selectItemPhotos(state, request.inspectionId, request.itemId),
  );

  return (
    <Stack gap="sm">
      <PhotoGrid photos={photos} />
      <Button
        variant="secondary"
        icon="camera"
        label={formatText(photoMessages.addPhoto)}
        onPress={() => addPhoto(request)}
      />
    </Stack>
  );
};
