import {useState, type FC} from 'react';
import {array, object, string} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {
  createIntegerFormat,
  useInstallDateFormat,
} from '../../components/forms/inputFormats';
import {createTextSchema} from '../../components/forms/schemas';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../device/ports/screens';
import {LIFESPAN_RANGE_YEARS} from '../../domain/age';
import type {Id} from '../../domain/records/common';
import {includeSwages} from '../../domain/replacement';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useConfirm} from '../../helpers/useConfirm';
import {titleMessages} from '../../i18n/commonMessages';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {replaceComponents} from '../../store/rig/componentEditing';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {selectToday} from '../../store/runtime';
import {messages} from './messages';
import type {MaterialChoice} from './ReplacementFields';
import {ReplacementList} from './ReplacementList';

interface ReplacementValues {
  installDate: string;
  material: MaterialChoice;
  lifespan: string;
  note: string;
  componentIds: Id[];
}

/** Replaces one component, or re-rigs many when `componentId` is absent. */
export const Replace: FC<ScreenParams['Replace']> = ({boatId, componentId}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  const askToConfirm = useConfirm();
  const showToast = useShowToast();
  const dateFormat = useInstallDateFormat();
  const lifespanFormat = createIntegerFormat(formatter, LIFESPAN_RANGE_YEARS);
  const today = useStoreSelector(selectToday);
  // The list stays as it was while the screen closes after Save.
  const [rig] = useState(useStoreSelector(state => selectRig(state, boatId)));
  const title = formatText(
    componentId ? titleMessages.replace : titleMessages.rerig,
  );
  if (!rig) {
    return <Screen title={title} />;
  }

  const preselected = includeSwages(
    rig.components.filter(({id}) => id === componentId),
    rig.components,
  );
  const initialValues: ReplacementValues = {
    installDate: dateFormat.toText({date: today, precision: 'day'}),
    material: 'same',
    lifespan: '',
    note: '',
    componentIds: preselected.map(({id}) => id),
  };
  const schema = object({
    installDate: dateFormat.schema,
    lifespan: string().when('material', {
      is: 'other',
      then: () => lifespanFormat.requiredSchema,
    }),
    note: createTextSchema(formatter, 'note'),
    componentIds: array().min(1, formatText(messages.nothingSelected)),
  });

  const saveReplacement = async ({
    installDate,
    material,
    lifespan,
    note,
    componentIds,
  }: ReplacementValues): Promise<void> => {
    const components = formatComponentCounts(
      formatter,
      rig.components.filter(({id}) => componentIds.includes(id)),
    );
    const isConfirmed = await askToConfirm({
      title: formatText(messages.confirmTitle, {components}),
      message: formatText(messages.confirmText),
      confirmLabel: formatText(messages.confirm),
    });
    if (!isConfirmed) {
      return;
    }
    dispatch(
      replaceComponents(boatId, {
        componentIds,
        installDate: dateFormat.getValue(installDate),
        newMaterial:
          material === 'same'
            ? undefined
            : {
                material,
                lifespanYears: lifespanFormat.getOptionalValue(lifespan),
              },
        note: note.trim(),
      }),
    );
    await closeScreen();
    showToast({text: formatText(messages.replaced, {components})});
  };

  return (
    <FormScreen
      isScrollable={false}
      title={title}
      subtitle={rig.boat.name}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveReplacement}>
      <ReplacementList rig={rig} componentId={componentId} />
    </FormScreen>
  );
};
