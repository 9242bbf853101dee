import {useField} from 'formik';
import type {FC} from 'react';
import {Platform} from 'react-native';
import type {InputFormat} from './createInputFormat';
import {TextField, type TextFieldProps} from './TextField';

// Dates and sizes need letters, `/` and quotes, which no numeric keypad has.
export const MIXED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export interface ParsedFieldProps extends TextFieldProps {
  format: Pick<InputFormat<unknown>, 'formatEcho'>;
}

/** Shows how valid text was parsed, and `hint` otherwise. */
export const ParsedField: FC<ParsedFieldProps> = ({
  format,
  hint,
  ...fieldProps
}) => {
  const [{value: text}] = useField<string>(fieldProps.name);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={MIXED_KEYBOARD_TYPE}
      hint={format.formatEcho(text) ?? hint}
      {...fieldProps}
    />
  );
};
