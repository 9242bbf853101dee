import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('installDates', {
  title: 'Set install dates',
  advice:
    'If nobody knows, use the oldest they could be, such as the year the boat was built.',
  components: 'Components of unknown age',
  selectAll: 'Tick all',
  selectNone: 'Untick all',
  nothingSelected: 'Tick at least one component.',
  saved: 'Date set for {components}.',
});
