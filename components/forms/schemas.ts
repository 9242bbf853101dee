import {string, type StringSchema} from 'yup';
import {TEXT_LIMITS} from '../../domain/records/common';
import type {Formatter} from '../../i18n/formatter';
import {formMessages} from './formMessages';

type TextLimitName = keyof typeof TEXT_LIMITS;

/** Reports excess text instead of truncating it, as `maxLength` would. */
export const createMaxLengthSchema = (
  {formatText}: Formatter,
  limit: number,
): StringSchema =>
  string()
    .trim()
    .max(limit, ({value}: {value: string}) =>
      formatText(formMessages.textTooLong, {count: value.length, limit}),
    );

export const createTextSchema = (
  formatter: Formatter,
  limitName: TextLimitName,
): StringSchema => createMaxLengthSchema(formatter, TEXT_LIMITS[limitName]);

export const createRequiredTextSchema = (
  formatter: Formatter,
  limitName: TextLimitName,
): StringSchema<string> =>
  createTextSchema(formatter, limitName).required(
    formatter.formatText(formMessages.textMissing),
  );

export const createRequiredChoiceSchema = ({
  formatText,
}: Formatter): StringSchema<string> =>
  string().required(formatText(formMessages.choiceMissing));
