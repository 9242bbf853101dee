import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {AttachedPhotos} from '../../components/photos/AttachedPhotos';
import {useAddPhoto} from '../../components/photos/useAddPhoto';
import {isDefect} from '../../domain/condition';
import type {Component} from '../../domain/records/component';
import {useStoreSelector} from '../../store/hooks';
import type {QuickRateValues} from './RatingFields';

/** A photo is stored on the component at once. Save also links it to the rating. */
export const RatingPhotos: FC<{component: Component}> = ({component}) => {
  const addPhoto = useAddPhoto();
  const {values, setFieldValue} = useFormikContext<QuickRateValues>();
  const photosById = useStoreSelector(state => state.photos);

  const addRatingPhoto = async (): Promise<void> => {
    const photoId = await addPhoto({
      boatId: component.boatId,
      componentId: component.id,
      isDefect: isDefect(values.rating),
    });
    if (photoId) {
      await setFieldValue('photoIds', [...values.photoIds, photoId]);
    }
  };

  return (
    <AttachedPhotos
      photos={values.photoIds.flatMap(id => photosById[id] ?? [])}
      onAdd={addRatingPhoto}
    />
  );
};
