import type {FC} from 'react';
import {TENSION_UNITS} from '../../domain/records/tension';
import {useFormatter} from '../../helpers/services';
import {tensionUnitMessages} from '../../i18n/vocabulary';
import {CheckboxField} from '../forms/CheckboxField';
import {createOptions} from '../forms/option';
import {RadioField} from '../forms/RadioField';
import {TextField} from '../forms/TextField';
import {tensionMessages} from './messages';

// The fields of a form whose values extend `ReadingOptions`.

export const TensionUnitField: FC = () => {
  const formatter = useFormatter();
  return (
    <RadioField
      name="unit"
      label={formatter.formatText(tensionMessages.unit)}
      options={createOptions(formatter, TENSION_UNITS, tensionUnitMessages)}
    />
  );
};

export const GaugeNameField: FC<{hint?: string}> = ({hint}) => {
  const {formatText} = useFormatter();
  return (
    <TextField
      name="gaugeName"
      label={formatText(tensionMessages.gaugeName)}
      hint={hint ?? formatText(tensionMessages.gaugeNameHelp)}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
};

export const RetunedField: FC = () => {
  const {formatText} = useFormatter();
  return (
    <CheckboxField
      name="retuned"
      label={formatText(tensionMessages.retuned)}
      description={formatText(tensionMessages.retunedHelp)}
    />
  );
};
