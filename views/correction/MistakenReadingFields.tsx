import {useField} from 'formik';
import type {FC} from 'react';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {CheckboxField} from '../../components/forms/CheckboxField';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {useSelectionField} from '../../components/forms/useSelectionField';
import {Stack} from '../../components/layout/Stack';
import {formatSubject} from '../../documents/reports/reportText';
import type {InspectionReport} from '../../domain/reports/types';
import {useFormatter} from '../../helpers/services';
import {formatTension} from '../../i18n/tensionText';
import {messages} from './messages';

export const MistakenReadingFields: FC<{report: InspectionReport}> = ({
  report,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const [{value: isEnabled}] = useField<boolean>('hasMistakenReadings');
  const {isSelected, setSelected, error} =
    useSelectionField('mistakenReadingIds');

  return (
    <Stack>
      <CheckboxField
        name="hasMistakenReadings"
        label={formatText(messages.mistaken)}
        description={formatText(messages.mistakenHint)}
      />
      {isEnabled && (
        <FieldFrame
          label={formatText(messages.mistakenReadings)}
          error={error}
          required>
          {report.readings.map(({reading}) => (
            <CheckboxControl
              key={reading.id}
              label={formatSubject(formatter, report, reading)}
              description={formatTension(formatter, reading)}
              checked={isSelected([reading])}
              onChange={checked => setSelected([reading], checked)}
            />
          ))}
        </FieldFrame>
      )}
    </Stack>
  );
};
