import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('dueList', {
  emptyTitle: 'Nothing left on this list',
  emptyText: 'Go back to see what is due now.',
});
