import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('boatSwitcher', {
  title: 'Your boats',
  noBoats: 'You have not added a boat yet.',
  boatRow:
    '{name}, {condition}{isCurrent, select, true {, current boat} other {}}',
  archive: 'Archive',
  boatAction: '{action} {name}',
  archived: 'Archived',
  archivedHelp: 'Their records are kept. Restore a boat to use it again.',
});
