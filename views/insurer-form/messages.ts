import type {InsurerFormError} from '../../domain/insurerForms/insurerForm';
import type {PasteError} from '../../domain/insurerForms/parsePastedChecklist';
import type {ItemTarget} from '../../domain/records/checklist';
import {createMessages, type Message} from '../../i18n/createMessages';
import {kindMessages, roleMessages} from '../../i18n/vocabulary';

export const messages = createMessages('insurerForm', {
  detailsTitle: 'Your insurer’s form',
  insurerName: 'Insurer',
  formTitle: 'Form title',
  checklist: 'Checklist text',
  checklistHint:
    'Copy the list from their PDF or email and paste it here, with its numbers and headings. You review it next.',
  moreItems: 'More checklist text',
  moreItemsHint: 'Anything you paste here is added to the end of the list.',
  ratingWords: 'Their rating words',
  passLabel: 'Word for no defect',
  attentionLabel: 'Word for needs attention',
  failLabel: 'Word for failed',
  duplicateLabel: 'Each rating needs a word of its own.',
  declaration: 'Declaration',
  declarationHint:
    'Printed above the signature. If their form has its own, paste it in place of this one.',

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

  editItem: 'Edit item',
  wording: 'Wording',
  number: 'Number on the form',
  section: 'Section',
  renameSection: 'Change it for every item in this section',
  position: 'Position in the list',
  targets: 'What it covers',
  targetsHint:
    'Passing this item rates every component of these kinds, so choose only what it has you look at. With none chosen, a defect is recorded against the boat.',
  convertToHeading: 'Make this a section heading',
  joinToPrevious: 'Join to the item above',
  remove: 'Remove item',
});

export const pasteErrorMessages = createMessages<PasteError>(
  'insurerForm.pasteError',
  {
    noItems: 'No items found. Paste or type the list, one item on each line.',
    tooManyItems:
      'A form holds up to {itemCount, number} items, and this makes more. Paste only the part about the rig.',
    textTooLong:
      'This is over {pastedText, number} characters. Paste only the checklist, up to {itemCount, number} items.',
  },
);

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

export const targetMessages: Record<ItemTarget, Message> = {
  ...roleMessages,
  ...kindMessages,
  ...createMessages('insurerForm.target', {
    customStay: 'Stays you added',
    other: 'Parts you added',
  }),
};
