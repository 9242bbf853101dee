import type {FC} from 'react';
import type {TensionUnit} from '../../domain/records/tension';
import {useFormatter} from '../../helpers/services';
import {createTensionFormat} from './inputFormats';
import {ParsedField} from './ParsedField';
import type {TextFieldProps} from './TextField';

export const TensionField: FC<TextFieldProps & {unit: TensionUnit}> = ({
  unit,
  ...fieldProps
}) => (
  <ParsedField
    format={createTensionFormat(useFormatter(), unit)}
    keyboardType="decimal-pad"
    {...fieldProps}
  />
);
