import {useState, type ReactElement} from 'react';
import type {InputFormat} from '../../components/forms/createInputFormat';
import {formMessages} from '../../components/forms/formMessages';
import {
  TextControl,
  type TextControlProps,
} from '../../components/forms/TextControl';
import {isBlank} from '../../domain/input/text';
import {QUOTE_LIMITS} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {messages} from './messages';

/** What is stored for one input. `invalidText` takes precedence over `value`. */
interface StoredInput<TValue> {
  value: TValue | undefined;
  invalidText: string | undefined;
}

interface LineInputProps<TValue> extends Pick<
  TextControlProps,
  'label' | 'keyboardType' | 'placeholder'
> {
  lineDescription: string;
  format: InputFormat<TValue>;
  stored: StoredInput<TValue>;
  isOptional?: boolean;
  hasEcho?: boolean;
  onSave: (input: StoredInput<TValue>) => void;
}

/** Saves on every keystroke, including text that does not parse. */
export const LineInput = <TValue,>({
  label,
  lineDescription,
  format,
  stored,
  isOptional,
  hasEcho,
  onSave,
  ...inputProps
}: LineInputProps<TValue>): ReactElement => {
  const {formatText} = useFormatter();
  const [lastEdit, setLastEdit] = useState<{
    text: string;
    storedText: string;
  }>();

  const toText = ({value, invalidText}: StoredInput<TValue>): string =>
    invalidText ?? format.toText(value);

  const saveText = (text: string): void => {
    const value = format.getOptionalValue(text);
    const isValid = value !== undefined || (isOptional && isBlank(text));
    const input = {
      value,
      invalidText: isValid
        ? undefined
        : text.slice(0, QUOTE_LIMITS.invalidTextLength),
    };
    setLastEdit({text, storedText: toText(input)});
    onSave(input);
  };

  // The text stays as typed until something else, such as a suggestion, changes the value.
  const storedText = toText(stored);
  const typedText =
    lastEdit?.storedText === storedText ? lastEdit.text : undefined;
  const text = typedText ?? storedText;

  return (
    <TextControl
      label={label}
      aria-label={formatText(messages.lineControl, {
        label,
        line: lineDescription,
      })}
      value={text}
      onChangeText={saveText}
      error={
        stored.invalidText === undefined
          ? undefined
          : (format.formatError(text) ?? formatText(formMessages.textMissing))
      }
      hint={hasEcho && typedText ? format.formatEcho(typedText) : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...inputProps}
    />
  );
};
