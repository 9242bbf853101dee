import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('tensionReadings', {
  title: 'Tension readings',
});
