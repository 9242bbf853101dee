import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('replace', {
  selection: 'What was replaced?',
  nothingSelected: 'Tick at least one component.',
  stayMaterial: 'Material of the new stays',
  sameMaterial: 'Same as before',
  note: 'Note',
  noteHint:
    'Who did the work, or the invoice number. An invoice is the proof of a wire’s age.',
  confirmTitle: 'Replace {components}?',
  confirmText:
    'New parts start with no rating and no readings. The old ones keep their history. This cannot be undone.',
  confirm: 'Replace',
  replaced: 'Replaced {components}.',
});
