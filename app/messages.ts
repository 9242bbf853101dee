import {createMessages} from '../i18n/createMessages';

export const messages = createMessages('app', {
  writeFailed:
    'Could not save to the phone. Your change is still here, and Stayward will try again.',
  crashTitle: 'This screen stopped working',
  crashText:
    'Your saved records are not affected, and the rest of Stayward still works.',
});
