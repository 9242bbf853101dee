import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('retiredComponents', {
  title: 'Retired components',
  removedOn: 'Removed {date}',
});
