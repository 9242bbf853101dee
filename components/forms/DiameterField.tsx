import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {useDiameterFormat} from './inputFormats';
import {inputMessages} from './inputMessages';
import {ParsedField} from './ParsedField';
import type {TextFieldProps} from './TextField';

/** A wire diameter or a pin size. */
export const DiameterField: FC<TextFieldProps> = props => (
  <ParsedField
    format={useDiameterFormat()}
    hint={useFormatter().formatText(inputMessages.diameterHelp)}
    {...props}
  />
);
