import {object, type AnyObjectSchema} from 'yup';
import {getNameKey, isBlank} from '../../domain/input/text';
import {
  INSURER_FORM_LIMITS,
  type InsurerFormDetails,
} from '../../domain/insurerForms/insurerForm';
import type {Formatter} from '../../i18n/formatter';
import {ratingMessages} from '../../i18n/vocabulary';
import {formMessages} from '../forms/formMessages';
import {
  createMaxLengthSchema,
  createRequiredTextSchema,
} from '../forms/schemas';
import {messages} from './messages';

export const createDetailsSchema = (formatter: Formatter): AnyObjectSchema => {
  const {formatText} = formatter;
  const ratingLabel = createMaxLengthSchema(
    formatter,
    INSURER_FORM_LIMITS.ratingLabel,
  )
    .required(formatText(formMessages.textMissing))
    .test(
      'distinct',
      formatText(messages.duplicateLabel),
      (label = '', {parent}) => {
        const labels = [
          ...Object.values<string | undefined>(parent),
          formatText(ratingMessages.na),
          formatText(ratingMessages.notChecked),
        ];
        return (
          isBlank(label) ||
          labels.filter((other = '') => getNameKey(other) === getNameKey(label))
            .length === 1
        );
      },
    );
  return object({
    insurerName: createRequiredTextSchema(formatter, 'name'),
    name: createRequiredTextSchema(formatter, 'title'),
    ratingLabels: object({
      pass: ratingLabel,
      attention: ratingLabel,
      fail: ratingLabel,
    }),
    declaration: createRequiredTextSchema(formatter, 'note'),
  });
};

export const trimDetails = ({
  insurerName,
  name,
  ratingLabels,
  declaration,
}: InsurerFormDetails): InsurerFormDetails => ({
  insurerName: insurerName.trim(),
  name: name.trim(),
  ratingLabels: {
    pass: ratingLabels.pass.trim(),
    attention: ratingLabels.attention.trim(),
    fail: ratingLabels.fail.trim(),
  },
  declaration: declaration.trim(),
});
