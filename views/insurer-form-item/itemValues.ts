import {object, type AnyObjectSchema} from 'yup';
import {formMessages} from '../../components/forms/formMessages';
import {createMaxLengthSchema} from '../../components/forms/schemas';
import {
  INSURER_FORM_LIMITS,
  type InsurerItemDraft,
} from '../../domain/insurerForms/insurerForm';
import type {Formatter} from '../../i18n/formatter';

export interface ItemValues extends InsurerItemDraft {
  /** One-based. */
  position: string;
  renamesSection: boolean;
}

export const toItem = ({
  id,
  section,
  number,
  title,
  appliesTo,
}: ItemValues): InsurerItemDraft => ({
  id,
  section: section.trim(),
  number: number.trim(),
  title: title.trim(),
  appliesTo,
});

export const createItemSchema = (formatter: Formatter): AnyObjectSchema =>
  object({
    title: createMaxLengthSchema(
      formatter,
      INSURER_FORM_LIMITS.itemTitle,
    ).required(formatter.formatText(formMessages.textMissing)),
    number: createMaxLengthSchema(formatter, INSURER_FORM_LIMITS.itemNumber),
    section: createMaxLengthSchema(formatter, INSURER_FORM_LIMITS.section),
  });
