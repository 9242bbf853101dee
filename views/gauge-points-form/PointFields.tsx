import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/forms/FieldError';
import {TensionField} from '../../components/forms/TensionField';
import {useFocusChain} from '../../components/forms/useFocusChain';
import {Columns} from '../../components/layout/Columns';
import {PageSection} from '../../components/layout/PageSection';
import {Typography} from '../../components/Typography';
import {MAX_GAUGE_POINTS} from '../../domain/tension/calibration';
import {useFormatter} from '../../helpers/services';
import {BLANK_POINT, type GaugePointsValues} from './formValues';
import {messages} from './messages';

export const PointFields: FC = () => {
  const {formatText} = useFormatter();
  const {values, errors, setFieldValue} = useFormikContext<GaugePointsValues>();
  const {points, loadUnit} = values;
  const focusChain = useFocusChain(points.length * 2);
  return (
    <PageSection title={formatText(messages.points)} gap="md">
      <Typography variant="secondary">
        {formatText(messages.pointsHelp)}
      </Typography>
      {points.map((_point, index) => (
        <Columns key={index}>
          <TensionField
            name={`points.${index}.reading`}
            label={formatText(messages.reading, {number: index + 1})}
            unit="gauge"
            {...focusChain[index * 2]}
          />
          <TensionField
            name={`points.${index}.load`}
            label={formatText(messages.load, {number: index + 1})}
            unit={loadUnit}
            {...focusChain[index * 2 + 1]}
          />
        </Columns>
      ))}
      {typeof errors.points === 'string' && <FieldError text={errors.points} />}
      {points.length < MAX_GAUGE_POINTS && (
        <Button
          variant="secondary"
          icon="plus"
          label={formatText(messages.addPoint)}
          onPress={() => setFieldValue('points', [...points, BLANK_POINT])}
        />
      )}
    </PageSection>
  );
};
