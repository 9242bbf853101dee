import type {PasteError} from '../../domain/insurerForms/parsePastedChecklist';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('insurerFormDetails', {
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
