import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {OpenFinding} from '../../domain/inspections/findings';
import {selectFindingPhoto} from '../../store/photos/componentPhotos';
import {useStoreSelector} from '../../store/hooks';
import {PhotoTile} from './PhotoTile';

const styles = StyleSheet.create({tile: {width: 96}});

/** The finding's newest photo, marked if it has markup. Empty without a photo. */
export const LatestFindingPhoto: FC<{finding: OpenFinding}> = ({finding}) => {
  const photo = useStoreSelector(state => selectFindingPhoto(state, finding));
  return photo ? (
    <PhotoTile
      photo={photo}
      image={photo.markedCopies.at(-1) ?? photo.original}
      style={styles.tile}
    />
  ) : null;
};
