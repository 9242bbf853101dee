import {string, type StringSchema} from 'yup';
import {isBlank} from '../../domain/input/text';
import type {Result} from '../../domain/result';
import type {Formatter} from '../../i18n/formatter';
import {formMessages} from './formMessages';
import {inputMessages} from './inputMessages';

/** One kind of typed value. Formik holds the text, and a field and its form share this. */
export interface InputFormat<TValue> {
  /** Accepts a blank field only where the parser does. */
  schema: StringSchema;
  /** Refuses text that parses to undefined. */
  requiredSchema: StringSchema;
  /** Accepts a blank field. Read it with `getOptionalValue`. */
  optionalSchema: StringSchema;
  /** Throws unless `text` has passed `schema`. */
  getValue: (text: string) => TValue;
  /** Undefined when `text` is blank or invalid. */
  getOptionalValue: (text: string) => TValue | undefined;
  /** Text that parses back to `value`, for a form's initial values. */
  toText: (value: TValue | undefined) => string;
  /** Undefined when `text` is valid. */
  formatError: (text: string) => string | undefined;
  /** Undefined when `text` is blank or invalid. */
  formatEcho: (text: string) => string | undefined;
}

interface InputDefinition<TValue, TError> {
  parse: (text: string) => Result<TValue, TError>;
  toText: (value: NonNullable<TValue>) => string;
  describeValue: (value: TValue) => string;
  describeError: (error: TError) => string;
}

const createSchema = (
  formatError: (text: string) => string | undefined,
): StringSchema =>
  // Formik passes an empty field as undefined.
  string().test((text, {createError}) => {
    const message = formatError(text ?? '');
    return message === undefined || createError({message});
  });

export const createInputFormat = <TValue, TError>(
  {formatText}: Formatter,
  {
    parse,
    toText,
    describeValue,
    describeError,
  }: InputDefinition<TValue, TError>,
): InputFormat<TValue> => {
  const formatError = (text: string): string | undefined => {
    const result = parse(text);
    return result.ok ? undefined : describeError(result.error);
  };
  const getOptionalValue = (text: string): TValue | undefined => {
    const result = parse(text);
    return result.ok ? result.value : undefined;
  };
  const formatRequiredError = (text: string): string | undefined =>
    getOptionalValue(text) === undefined
      ? (formatError(text) ?? formatText(formMessages.textMissing))
      : undefined;

  return {
    schema: createSchema(formatError),
    requiredSchema: createSchema(formatRequiredError),
    optionalSchema: createSchema(text =>
      isBlank(text) ? undefined : formatError(text),
    ),
    getValue: text => {
      const result = parse(text);
      if (!result.ok) {
        throw new Error(
          `getValue received text that does not parse: ${result.error}.`,
        );
      }
      return result.value;
    },
    getOptionalValue,
    toText: value =>
      value === undefined || value === null ? '' : toText(value),
    formatError,
    formatEcho: text => {
      const result = parse(text);
      return result.ok && !isBlank(text)
        ? formatText(inputMessages.echo, {value: describeValue(result.value)})
        : undefined;
    },
  };
};
