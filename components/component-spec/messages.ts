import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('componentSpec', {
  lifespanHelp: 'Use the maker’s figure.',
});
