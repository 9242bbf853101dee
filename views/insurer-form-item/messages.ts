import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('insurerFormItem', {
  editItem: 'Edit item',
  wording: 'Wording',
  number: 'Number on the form',
  section: 'Section',
  renameSection: 'Change it for every item in this section',
  position: 'Position in the list',
  targets: 'What it covers',
  targetsHint:
    'Passing this item rates every component of these types, so choose only what it has you look at. With none chosen, a defect is recorded against the boat.',
  convertToHeading: 'Make this a section heading',
  joinToPrevious: 'Join to the item above',
  remove: 'Remove item',
});
