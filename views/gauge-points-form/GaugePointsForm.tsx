import type {FormikHelpers} from 'formik';
import {useState, type FC} from 'react';
import {DeleteButton} from '../../components/DeleteButton';
import {DiameterField} from '../../components/forms/DiameterField';
import {FormScreen} from '../../components/forms/FormScreen';
import {useDiameterFormat} from '../../components/forms/inputFormats';
import {createOptions} from '../../components/forms/option';
import {RadioField} from '../../components/forms/RadioField';
import {GaugeNameField} from '../../components/tension/ReadingOptionFields';
import type {ScreenParams} from '../../device/ports/screens';
import type {Id} from '../../domain/records/common';
import {FORCE_UNITS} from '../../domain/records/tension';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {titleMessages} from '../../i18n/commonMessages';
import {tensionUnitMessages} from '../../i18n/vocabulary';
import {
  calibrationDeleted,
  saveCalibration,
  selectCalibrations,
} from '../../store/tension/gaugeCalibrations';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectLatestGaugeName} from '../../store/tension/tensionReadings';
import {
  createBlankValues,
  createGaugePointsSchema,
  parsePoints,
  toFormValues,
  type GaugePointsValues,
} from './formValues';
import {errorMessages, messages} from './messages';
import {PointFields} from './PointFields';
import {StaySizeField} from './StaySizeField';

export const GaugePointsForm: FC<ScreenParams['GaugePointsForm']> = ({
  boatId,
  calibrationId,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  const diameterFormat = useDiameterFormat();
  const defaultLoadUnit = useUnitSystem() === 'metric' ? 'kg' : 'lbf';
  const latestGaugeName = useStoreSelector(state =>
    selectLatestGaugeName(state, boatId),
  );
  const calibration = useStoreSelector(selectCalibrations).find(
    ({id}) => id === calibrationId,
  );
  const [initialValues] = useState(() =>
    calibration
      ? toFormValues(calibration)
      : createBlankValues(latestGaugeName ?? '', defaultLoadUnit),
  );

  const savePoints = async (
    values: GaugePointsValues,
    {setFieldError}: FormikHelpers<GaugePointsValues>,
  ): Promise<void> => {
    const wireDiameter = diameterFormat.getValue(values.wireDiameter);
    if (!wireDiameter) {
      return;
    }
    const result = dispatch(
      saveCalibration({
        ...values,
        id: calibrationId,
        wireDiameter,
        points: parsePoints(values),
      }),
    );
    if (result.ok) {
      await closeScreen();
    } else {
      setFieldError(
        result.error === 'duplicate' ? 'wireDiameter' : 'points',
        formatText(errorMessages[result.error]),
      );
    }
  };

  const deletePoints = async (id: Id): Promise<void> => {
    dispatch(calibrationDeleted(id));
    await closeScreen();
  };

  return (
    <FormScreen
      title={formatText(
        calibrationId ? messages.editTitle : titleMessages.addGaugePoints,
      )}
      initialValues={initialValues}
      schema={createGaugePointsSchema(formatter, diameterFormat.requiredSchema)}
      onSubmit={savePoints}>
      <GaugeNameField hint={formatText(messages.gaugeNameHelp)} />
      <DiameterField
        name="wireDiameter"
        label={formatText(messages.wireDiameter)}
        required
      />
      <RadioField
        name="loadUnit"
        label={formatText(messages.loadUnit)}
        options={createOptions(formatter, FORCE_UNITS, tensionUnitMessages)}
      />
      <PointFields />
      <StaySizeField boatId={boatId} />
      {calibrationId ? (
        <DeleteButton
          label={formatText(messages.deletePoints)}
          confirmation={{
            title: formatText(messages.deleteTitle),
            message: formatText(messages.deleteMessage),
          }}
          onDelete={() => deletePoints(calibrationId)}
        />
      ) : null}
    </FormScreen>
  );
};
