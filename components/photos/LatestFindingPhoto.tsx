import type {FC} from 'react';
import type {OpenFinding} from '../../domain/inspections/findings';
import {selectFindingPhoto} from '../../store/componentPhotos';
import {useStoreSelector} from '../../store/hooks';
import {PhotoTile} from './PhotoTile';

interface LatestFindingPhotoProps {
  finding: OpenFinding;
  size?: number;
}

/** The finding's newest photo, marked if it has markup. Empty without a photo. */
export const LatestFindingPhoto: FC<LatestFindingPhotoProps> = ({
  finding,
  size = 96,
}) => {
  const photo = useStoreSelector(state => selectFindingPhoto(state, finding));
  return photo ? (
    <PhotoTile
      photo={photo}
      image={photo.markedCopies.at(-1) ?? photo.original}
      style={{width: size}}
    />
  ) : null;
};
