import {object, type AnyObjectSchema} from 'yup';
import {createIntegerFormat} from '../../components/forms/inputFormats';
import {
  createRequiredTextSchema,
  createTextSchema,
} from '../../components/forms/schemas';
import {LIFESPAN_RANGE_YEARS} from '../../domain/age';
import {toLocalDate} from '../../domain/dates';
import type {IntegerRange} from '../../domain/input/integer';
import type {Boat, BoatDetailField} from '../../domain/records/boat';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {saveBoatDetails} from '../../store/rig/boats';
import {addCorrection} from '../../store/inspections/corrections';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectToday} from '../../store/runtime';
import {selectSetting, settingsChanged} from '../../store/settings';
import {messages} from './messages';

interface BoatDetailsValues extends Record<BoatDetailField, string> {
  ageLimit: string;
  inspectorName: string;
  shouldAppendInspector: boolean;
}

interface BoatDetailsForm {
  initialValues: BoatDetailsValues;
  schema: AnyObjectSchema;
  onSubmit: (values: BoatDetailsValues) => Promise<void>;
  yearRange: IntegerRange;
}

const EARLIEST_BUILD_YEAR = 1800;

export const useBoatDetailsForm = (
  {id: boatId, details, insurerAgeLimitYears}: Boat,
  inspectionId: Id | undefined,
): BoatDetailsForm => {
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const showToast = useShowToast();
  const {closeScreen} = useNavigation();
  const today = useStoreSelector(selectToday);
  const savedInspectorName = useStoreSelector(state =>
    selectSetting(state, 'inspectorName'),
  );
  // A boat is often sold with next year's model year.
  const yearRange = {
    min: EARLIEST_BUILD_YEAR,
    max: toLocalDate(today).getFullYear() + 1,
  };
  const yearFormat = createIntegerFormat(formatter, yearRange);
  const ageLimitFormat = createIntegerFormat(formatter, LIFESPAN_RANGE_YEARS);
  const nameSchema = createTextSchema(formatter, 'name');

  const onSubmit = async (values: BoatDetailsValues): Promise<void> => {
    const year = yearFormat.toText(yearFormat.getOptionalValue(values.year));
    const ageLimitYears = ageLimitFormat.getOptionalValue(values.ageLimit);
    const name = values.inspectorName.trim();
    dispatch(saveBoatDetails(boatId, {...values, year}, ageLimitYears));
    dispatch(settingsChanged({inspectorName: name || undefined}));
    if (inspectionId && values.shouldAppendInspector) {
      const note = formatter.formatText(messages.inspectedBy, {name});
      dispatch(addCorrection({inspectionId, note}));
    }
    await closeScreen();
    if (inspectionId) {
      showToast({text: formatter.formatText(messages.savedForReport)});
    }
  };

  return {
    initialValues: {
      make: details.make?.value ?? '',
      year: details.year?.value ?? '',
      hullNumber: details.hullNumber?.value ?? '',
      ownerName: details.ownerName?.value ?? '',
      insurerName: details.insurerName?.value ?? '',
      policyNumber: details.policyNumber?.value ?? '',
      ageLimit: ageLimitFormat.toText(insurerAgeLimitYears),
      inspectorName: savedInspectorName ?? '',
      shouldAppendInspector: false,
    },
    schema: object({
      make: nameSchema,
      year: yearFormat.optionalSchema,
      hullNumber: nameSchema,
      ownerName: nameSchema,
      insurerName: nameSchema,
      policyNumber: nameSchema,
      ageLimit: ageLimitFormat.optionalSchema,
      inspectorName: nameSchema.when('shouldAppendInspector', {
        is: true,
        then: () => createRequiredTextSchema(formatter, 'name'),
      }),
    }),
    onSubmit,
    yearRange,
  };
};
