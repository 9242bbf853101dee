import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('tensionForm', {
  editTitle: 'Edit tension',
  reading: 'Reading',
  deleteReading: 'Delete reading',
  deleteTitle: 'Delete this reading?',
  deleteMessage: '{tension}, {date}. This cannot be undone.',
});
