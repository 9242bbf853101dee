import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('customComponentForm', {
  category: 'What is it?',
  mast: 'Mast',
  side: 'Side',
  fittedTo: 'Fitted to',
  noStay: 'No stay',
  customStayHelp:
    'A stay comes with its swage, turnbuckle, toggle and chainplate.',
});

export const customRoleMessages = createMessages('customRole', {
  customPart: 'A fitting or part',
  customStay: 'A stay',
});
