import {FormikProvider, useFormik} from 'formik';
import {useEffect, type FC} from 'react';
import {shallowEqual} from 'react-redux';
import {object} from 'yup';
import {toTensionText} from '../../domain/input/tension';
import type {
  MeasurementDraft,
  TensionReading,
  TensionUnit,
} from '../../domain/records/tension';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {
  listItemReadings,
  saveItemTensions,
} from '../../store/tension/inspectionTensions';
import {selectSetting} from '../../store/settings';
import {selectMeasurementDraft} from '../../store/tension/tensionDrafts';
import {useReportInvalidField} from '../forms/invalidFields';
import {createTextSchema} from '../forms/schemas';
import {Stack} from '../layout/Stack';
import {useOpenInspectionRig, type MeasuringPageProps} from './measuringPage';
import {readingErrorMessages} from './messages';
import {
  GaugeNameField,
  RetunedField,
  TensionUnitField,
} from './ReadingOptionFields';
import {TensionGridField, type TensionGridValues} from './TensionGridField';

const restoreValues = (
  readings: readonly TensionReading[],
  draft: MeasurementDraft | undefined,
  defaultUnit: TensionUnit,
  decimalSeparator: string,
): TensionGridValues => {
  const [first] = readings;
  const unit = draft?.unit ?? first?.unit ?? defaultUnit;
  return {
    unit,
    gaugeName: first?.gaugeName ?? '',
    retuned: first?.retuned ?? false,
    textByComponentId: {
      ...Object.fromEntries(
        readings.map(reading => [
          reading.componentId,
          toTensionText(reading, unit, decimalSeparator),
        ]),
      ),
      ...draft?.textByComponentId,
    },
  };
};

/** An inspection's tension page. Every change is stored at once. */
export const TensionRows: FC<MeasuringPageProps> = ({
  inspectionId,
  itemId,
  components,
}) => {
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const showToast = useShowToast();
  const rig = useOpenInspectionRig(inspectionId);
  const readings = useStoreSelector(
    state => listItemReadings(state, inspectionId, itemId),
    shallowEqual,
  );
  const draft = useStoreSelector(state =>
    selectMeasurementDraft(state, inspectionId, itemId),
  );
  const defaultUnit = useStoreSelector(state =>
    selectSetting(state, 'tensionUnit'),
  );
  const gaugeNameSchema = createTextSchema(formatter, 'name');
  const form = useFormik({
    initialValues: restoreValues(
      readings,
      draft,
      defaultUnit,
      formatter.region.decimalSeparator,
    ),
    validationSchema: object({gaugeName: gaugeNameSchema}),
    onSubmit: () => {},
  });
  const {values} = form;
  const isGaugeNameValid = gaugeNameSchema.isValidSync(values.gaugeName);
  useReportInvalidField(!isGaugeNameValid);
  // An invalid name has its own error, and must not keep readings from being stored.
  const gaugeName = isGaugeNameValid ? values.gaugeName : '';

  useEffect(() => {
    const result = dispatch(
      saveItemTensions({...values, inspectionId, itemId, gaugeName}),
    );
    if (!result.ok) {
      showToast({
        text: formatter.formatText(readingErrorMessages[result.error]),
      });
    }
  }, [dispatch, formatter, showToast, inspectionId, itemId, gaugeName, values]);

  return rig ? (
    <FormikProvider value={form}>
      <Stack gap="lg">
        <TensionUnitField />
        <TensionGridField
          rig={rig}
          components={components}
          originals={readings}
        />
        <GaugeNameField />
        <RetunedField />
      </Stack>
    </FormikProvider>
  ) : null;
};
