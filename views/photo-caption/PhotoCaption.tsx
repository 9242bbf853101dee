import type {FC} from 'react';
import {object} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {createTextSchema} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import {photoMessages} from '../../components/photos/messages';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {savePhotoCaption} from '../../store/photos/photoEditing';
import {selectPhoto} from '../../store/photos/photos';

export const PhotoCaption: FC<ScreenParams['PhotoCaption']> = ({photoId}) => {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const {closeScreen} = useNavigation();
  const photo = useStoreSelector(state => selectPhoto(state, photoId));
  const label = formatter.formatText(photoMessages.caption);

  return (
    <FormScreen
      title={label}
      initialValues={{caption: photo?.caption ?? ''}}
      schema={object({caption: createTextSchema(formatter, 'title')})}
      onSubmit={async ({caption}) => {
        dispatch(savePhotoCaption(photoId, caption));
        await closeScreen();
      }}>
      <TextField autoFocus multiline name="caption" label={label} />
    </FormScreen>
  );
};
