import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {useCalendarDateFormat} from './inputFormats';
import {inputMessages} from './inputMessages';
import {ParsedDateField} from './ParsedDateField';
import type {TextFieldProps} from './TextField';

/** A required day, today or earlier. */
export const CalendarDateField: FC<TextFieldProps> = props => (
  <ParsedDateField
    format={useCalendarDateFormat()}
    hint={useFormatter().formatText(inputMessages.dateHelp)}
    {...props}
  />
);
