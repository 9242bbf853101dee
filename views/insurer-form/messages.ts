import type {InsurerFormError} from '../../domain/insurerForms/insurerForm';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('insurerForm', {
  reviewTitle: 'Review the form',
  editDetails: 'Edit details or paste more',
  reviewHint:
    'Tap an item to edit it or to say what it covers. Only the components it covers change colour when you rate it.',
  itemCount: '{count, plural, one {# item} other {# items}}',
  unusedCount: '{count, plural, one {# line} other {# lines}} left out',
  unusedHint:
    'These lines did not look like items, and will not be saved. Add any that belong.',
  addLine: 'Add as an item: {text}',
  noSection: 'No section',
  coverage: 'Covers: {targets}',
  noCoverage: 'Covers no component',
  tooLong: 'Too long. Tap to shorten it.',
  moveUp: 'Move up: {title}',
  moveDown: 'Move down: {title}',
  deleteForm: 'Delete form',
  deleteTitle: 'Delete “{name}”?',
  deleteMessage:
    'Inspections that you started or completed with it keep their wording.',
});

export const saveErrorMessages = createMessages<InsurerFormError>(
  'insurerForm.saveError',
  {
    noItems: 'Add at least one item before you save.',
    tooManyItems:
      'A form holds up to {limit, number} items. Remove some before you save.',
    itemTooLong:
      'The item at position {position, number} is too long. Shorten it before you save.',
  },
);
