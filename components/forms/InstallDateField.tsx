import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {useInstallDateFormat} from './inputFormats';
import {inputMessages} from './inputMessages';
import {ParsedDateField} from './ParsedDateField';
import type {TextFieldProps} from './TextField';

/** A year, a month or a day. Blank means unknown. */
export const InstallDateField: FC<TextFieldProps> = props => (
  <ParsedDateField
    format={useInstallDateFormat()}
    hint={useFormatter().formatText(inputMessages.installDateHelp, {
      isRequired: props.required === true,
    })}
    {...props}
  />
);
