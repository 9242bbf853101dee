import type {FC} from 'react';
import {object, string} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {
  createRequiredChoiceSchema,
  createTextSchema,
} from '../../components/forms/schemas';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {selectComponent} from '../../store/rig/components';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {
  saveQuickRating,
  selectOutstandingDefect,
} from '../../store/inspections/quickRate';
import {selectRig} from '../../store/rig/rig';
import {CurrentRating} from './CurrentRating';
import {messages} from './messages';
import {needsReason, RatingFields, type QuickRateValues} from './RatingFields';
import {RatingPhotos} from './RatingPhotos';

const initialValues: QuickRateValues = {
  rating: undefined,
  location: undefined,
  reason: undefined,
  note: '',
  photoIds: [],
};

export const QuickRate: FC<ScreenParams['QuickRate']> = ({componentId}) => {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const {closeScreen} = useNavigation();
  const component = useStoreSelector(state =>
    selectComponent(state, componentId),
  );
  const rig = useStoreSelector(
    state => component && selectRig(state, component.boatId),
  );
  const defect = useStoreSelector(state =>
    selectOutstandingDefect(state, componentId),
  );
  const title = formatter.formatText(titleMessages.quickRate);
  if (!component || !rig) {
    return <Screen title={title} />;
  }

  const schema = object({
    rating: createRequiredChoiceSchema(formatter),
    reason: string().when('rating', ([rating], optionalSchema) =>
      needsReason(defect, rating)
        ? createRequiredChoiceSchema(formatter)
        : optionalSchema,
    ),
    note: createTextSchema(formatter, 'note'),
  });

  const saveRating = async ({
    rating,
    note,
    ...details
  }: QuickRateValues): Promise<void> => {
    const result =
      rating &&
      dispatch(
        saveQuickRating({componentId, rating, note: note.trim(), ...details}),
      );
    if (result?.ok) {
      await closeScreen();
    } else {
      showToast({text: formatter.formatText(messages.notFitted)});
    }
  };

  return (
    <FormScreen
      title={title}
      subtitle={rig.boat.name}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveRating}>
      <CurrentRating component={component} rig={rig} />
      <RatingFields defect={defect} />
      <RatingPhotos component={component} />
    </FormScreen>
  );
};
