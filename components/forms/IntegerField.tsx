import type {FC} from 'react';
import type {IntegerRange} from '../../domain/input/integer';
import {useFormatter} from '../../helpers/services';
import {createIntegerFormat} from './inputFormats';
import {ParsedField} from './ParsedField';
import type {TextFieldProps} from './TextField';

export const IntegerField: FC<TextFieldProps & {range: IntegerRange}> = ({
  range,
  ...fieldProps
}) => (
  <ParsedField
    format={createIntegerFormat(useFormatter(), range)}
    keyboardType="number-pad"
    {...fieldProps}
  />
);
