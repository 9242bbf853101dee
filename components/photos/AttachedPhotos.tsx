import type {FC} from 'react';
import type {Photo} from '../../domain/records/photo';
import {useFormatter} from '../../helpers/services';
import {Button} from '../Button';
import {Stack} from '../layout/Stack';
import {photoMessages} from './messages';
import {PhotoGrid} from './PhotoGrid';

interface AttachedPhotosProps {
  photos: readonly Photo[];
  onAdd: () => void;
}

/** A record's photos, and the button that adds one. */
export const AttachedPhotos: FC<AttachedPhotosProps> = ({photos, onAdd}) => {
  const {formatText} = useFormatter();
  return (
    <Stack gap="sm">
      <PhotoGrid photos={photos} />
      <Button
        variant="secondary"
        icon="camera"
        label={formatText(photoMessages.addPhoto)}
        onPress={onAdd}
      />
    </Stack>
  );
};
