import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('thenAndNow', {
  sideBySide: 'Side by side',
  stacked: 'Stacked',
  before: 'Then',
  after: 'Now',
  older: '{side}: older photo',
  newer: '{side}: newer photo',
  position: '{number} of {count}',
  emptyTitle: 'Nothing to compare yet',
  emptyText: 'Add two photos of this component to see them side by side.',
});
