import {useState, type FC} from 'react';
import {object} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {createTextSchema} from '../../components/forms/schemas';
import {Screen} from '../../components/layout/Screen';
import {photoErrorMessages} from '../../components/photos/messages';
import type {PhotoImage} from '../../components/photos/photoImages';
import {usePhotoImage} from '../../components/photos/usePhotoImage';
import type {ScreenParams} from '../../device/ports/screens';
import {getCanvasSize, type Mark} from '../../domain/photos/marks';
import {
  createMarkup,
  listMarks,
  type Markup,
  type Pen,
} from '../../domain/photos/markup';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {addMarkedCopy, savePhotoCaption} from '../../store/photos/photoEditing';
import {selectIsPhotoPermanent} from '../../store/photos/photos';
import {CaptureSurface} from './CaptureSurface';
import {MarkupEditor} from './MarkupEditor';
import {messages} from './messages';
import {useFlattenMarks} from './useFlattenMarks';

interface MarkupValues {
  caption: string;
  markup: Markup;
}

const MarkupForm: FC<PhotoImage> = ({photo, image}) => {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {closeScreen} = useNavigation();
  const showToast = useShowToast();
  const {captureRequest, flattenMarks} = useFlattenMarks(image);
  const isPermanent = useStoreSelector(state =>
    selectIsPhotoPermanent(state, photo.id),
  );
  const [pen, setPen] = useState<Pen>({tool: 'circle', color: 'red'});

  /** Resolves to false after showing why the copy was not saved. */
  const saveMarkedCopy = async (marks: Mark[]): Promise<boolean> => {
    const flattenedImage = await flattenMarks(marks).catch(() => undefined);
    if (!flattenedImage) {
      showToast({text: formatText(messages.flattenFailed)});
      return false;
    }
    const result = await dispatch(addMarkedCopy(photo.id, flattenedImage));
    if (!result.ok) {
      showToast({text: formatText(photoErrorMessages[result.error])});
    }
    return result.ok;
  };

  const saveMarkup = async ({caption, markup}: MarkupValues): Promise<void> => {
    if (caption !== photo.caption) {
      dispatch(savePhotoCaption(photo.id, caption));
    }
    const marks = listMarks(markup, pen.color);
    if (marks.length === 0 || (await saveMarkedCopy(marks))) {
      await closeScreen();
    }
  };

  return (
    <FormScreen
      isScrollable={false}
      title={formatText(messages.title)}
      subtitle={formatText(messages.subtitle)}
      initialValues={{
        caption: photo.caption,
        markup: createMarkup(getCanvasSize(image)),
      }}
      schema={object({caption: createTextSchema(formatter, 'title')})}
      onSubmit={saveMarkup}>
      <MarkupEditor
        image={image}
        pen={pen}
        canEditCaption={!isPermanent}
        onPenChange={setPen}
      />
      {captureRequest && <CaptureSurface {...captureRequest} />}
    </FormScreen>
  );
};

export const PhotoMarkup: FC<ScreenParams['PhotoMarkup']> = ({
  photoId,
  fileName,
}) => {
  const {formatText} = useFormatter();
  const photoImage = usePhotoImage(photoId, fileName);
  return photoImage ? (
    <MarkupForm {...photoImage} />
  ) : (
    <Screen title={formatText(messages.title)} />
  );
};
