import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('runnerItems', {
  title: 'All items',
  numberedTitle: '{number}. {title}',
  current: 'You are here',
  goToSummary: 'Go to summary',
});
