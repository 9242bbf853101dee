import type {FC} from 'react';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {PageSection} from '../layout/PageSection';
import {Typography} from '../Typography';
import {photoMessages} from './messages';
import {PhotoGrid} from './PhotoGrid';
import {useComponentPhotos} from './useComponentPhotos';

export const ComponentPhotos: FC<{componentId: Id}> = ({componentId}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const photos = useComponentPhotos(componentId);
  const compareAction = {
    label: formatText(photoMessages.thenAndNow),
    onPress: () => openScreen('ThenAndNow', {componentId}),
  };

  return (
    <PageSection
      title={formatText(photoMessages.title)}
      action={photos.length > 1 ? compareAction : undefined}>
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} />
      ) : (
        <Typography variant="secondary">
          {formatText(photoMessages.noPhotos)}
        </Typography>
      )}
    </PageSection>
  );
};
