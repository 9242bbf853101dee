import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('runnerItems', {
  numberedTitle: '{number}. {title}',
  current: 'You are here',
  goToSummary: 'Go to summary',
});
