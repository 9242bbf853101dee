import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {useLengthFormat} from './inputFormats';
import {inputMessages} from './inputMessages';
import {ParsedField} from './ParsedField';
import type {TextFieldProps} from './TextField';

export const LengthField: FC<TextFieldProps> = props => (
  <ParsedField
    format={useLengthFormat()}
    hint={useFormatter().formatText(inputMessages.lengthHelp, {
      unitSystem: useUnitSystem(),
    })}
    {...props}
  />
);
