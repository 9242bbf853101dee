import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('boatFinding', {
  title: 'Finding on the boat',
  openReport: 'Open the report',
  source: '{source}, {date}',
  closeTitle: 'Close this finding',
  close: 'Close finding',
  closed: 'Closed {date}: {reason}',
});
