import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('report', {
  title: 'Report',
});
