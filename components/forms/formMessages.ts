import {createMessages} from '../../i18n/createMessages';

export const formMessages = createMessages('form', {
  required: 'Required',
  textMissing: 'Please fill this in.',
  choiceMissing: 'Please choose one.',
  textTooLong:
    'Too long: {count, number} characters, and the limit is {limit, number}.',
  hasErrors: 'Not saved yet. Check the marked fields.',
  clearSearch: 'Clear search',
});
