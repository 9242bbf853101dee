import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('boatFinding', {
  title: 'Finding on the boat',
  closeTitle: 'Close this finding',
  close: 'Close finding',
  stillFair: 'Better, but keep it open as Fair',
  saveAsFair: 'Save as Fair',
  closed: 'Closed {date}: {reason}',
});
