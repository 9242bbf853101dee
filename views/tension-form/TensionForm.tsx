import {useState, type FC} from 'react';
import {object, string} from 'yup';
import {DeleteButton} from '../../components/DeleteButton';
import {FormScreen} from '../../components/forms/FormScreen';
import {
  createTensionFormat,
  useCalendarDateFormat,
} from '../../components/forms/inputFormats';
import {createTextSchema} from '../../components/forms/schemas';
import {Screen} from '../../components/layout/Screen';
import {readingErrorMessages} from '../../components/tension/messages';
import type {ScreenParams} from '../../device/ports/screens';
import {getCalendarDate} from '../../domain/dates';
import {toTensionText} from '../../domain/input/tension';
import type {TensionReading} from '../../domain/records/tension';
import type {Result} from '../../domain/result';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useComponentName} from '../../helpers/useComponentName';
import {titleMessages} from '../../i18n/commonMessages';
import {formatTension} from '../../i18n/tensionText';
import {selectComponent} from '../../store/rig/components';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectToday} from '../../store/runtime';
import {selectSetting} from '../../store/settings';
import {
  addReading,
  deleteReading,
  editReading,
  type ReadingError,
} from '../../store/tension/tensionEditing';
import {selectReading} from '../../store/tension/tensionReadings';
import {messages} from './messages';
import {TensionFormFields, type TensionFormValues} from './TensionFormFields';

export const TensionForm: FC<ScreenParams['TensionForm']> = ({
  componentId,
  readingId,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  const showToast = useShowToast();
  const dateFormat = useCalendarDateFormat();
  const componentName = useComponentName(componentId);
  const component = useStoreSelector(state =>
    selectComponent(state, componentId),
  );
  const original = useStoreSelector(state =>
    readingId ? selectReading(state, readingId) : undefined,
  );
  const today = useStoreSelector(selectToday);
  const defaultUnit = useStoreSelector(state =>
    selectSetting(state, 'tensionUnit'),
  );
  const [initialValues] = useState<TensionFormValues>(() => ({
    readingText: original
      ? toTensionText(
          original,
          original.unit,
          formatter.region.decimalSeparator,
        )
      : '',
    unit: original?.unit ?? defaultUnit,
    dateText: dateFormat.toText(
      original ? getCalendarDate(original.takenAt) : today,
    ),
    gaugeName: original?.gaugeName ?? '',
    retuned: original?.retuned ?? false,
  }));
  const title = formatText(
    readingId ? messages.editTitle : titleMessages.addTension,
  );
  if (!component) {
    return <Screen title={title} />;
  }

  const schema = object({
    readingText: string().when(
      'unit',
      ([unit]) => createTensionFormat(formatter, unit).requiredSchema,
    ),
    dateText: dateFormat.schema,
    gaugeName: createTextSchema(formatter, 'name'),
  });

  const closeOnSuccess = async (
    result: Result<TensionReading, ReadingError>,
  ): Promise<void> => {
    if (result.ok) {
      await closeScreen();
    } else {
      showToast({text: formatText(readingErrorMessages[result.error])});
    }
  };

  const saveReading = async ({
    readingText,
    unit,
    dateText,
    gaugeName,
    retuned,
  }: TensionFormValues): Promise<void> => {
    const tension = createTensionFormat(formatter, unit).getValue(readingText);
    if (tension) {
      const input = {
        ...tension,
        componentId,
        date: dateFormat.getValue(dateText),
        gaugeName,
        retuned,
      };
      await closeOnSuccess(
        dispatch(readingId ? editReading(readingId, input) : addReading(input)),
      );
    }
  };

  return (
    <FormScreen
      title={title}
      initialValues={initialValues}
      schema={schema}
      subtitle={componentName}
      onSubmit={saveReading}>
      <TensionFormFields component={component} original={original} />
      {original && (
        <DeleteButton
          label={formatText(messages.deleteReading)}
          confirmation={{
            title: formatText(messages.deleteTitle),
            message: formatText(messages.deleteMessage, {
              tension: formatTension(formatter, original),
              date: formatter.formatDate(original.takenAt),
            }),
          }}
          onDelete={() => closeOnSuccess(dispatch(deleteReading(original.id)))}
        />
      )}
    </FormScreen>
  );
};
