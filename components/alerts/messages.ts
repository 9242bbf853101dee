import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('alerts', {
  pendingCount:
    '{count, plural, one {# defect} other {# defects}} in an unfinished inspection',
  unknownAge: 'Age unknown: {components}',
  setDates: 'Set dates',
});
