import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {createPriceFormat} from './inputFormats';
import {ParsedField} from './ParsedField';
import type {TextFieldProps} from './TextField';

export const PriceField: FC<TextFieldProps & {currency: string}> = ({
  currency,
  ...fieldProps
}) => (
  <ParsedField
    format={createPriceFormat(useFormatter(), currency)}
    keyboardType="decimal-pad"
    {...fieldProps}
  />
);
