import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('boatFinding', {
  title: 'Finding on the boat',
  closeTitle: 'Close this finding',
  close: 'Close finding',
  closed: 'Closed {date}: {reason}',
});
