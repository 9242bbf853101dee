import {array, object, string, type AnyObjectSchema} from 'yup';
import {
  createRequiredChoiceSchema,
  createRequiredTextSchema,
} from '../../components/forms/schemas';
import type {Id} from '../../domain/records/common';
import type {Formatter} from '../../i18n/formatter';
import {messages} from './messages';

export interface CorrectionValues {
  note: string;
  /** Empty for the inspection as a whole. */
  itemId: string;
  shouldRerate: boolean;
  /** The id of a component or of a finding on the boat. */
  rerateTargetId: Id;
  hasMistakenReadings: boolean;
  mistakenReadingIds: Id[];
}

export const INITIAL_VALUES: CorrectionValues = {
  note: '',
  itemId: '',
  shouldRerate: false,
  rerateTargetId: '',
  hasMistakenReadings: false,
  mistakenReadingIds: [],
};

export const createCorrectionSchema = (formatter: Formatter): AnyObjectSchema =>
  object({
    note: createRequiredTextSchema(formatter, 'note'),
    rerateTargetId: string().when('shouldRerate', {
      is: true,
      then: () => createRequiredChoiceSchema(formatter),
    }),
    mistakenReadingIds: array().when('hasMistakenReadings', {
      is: true,
      then: schema =>
        schema.min(1, formatter.formatText(messages.readingMissing)),
    }),
  });
