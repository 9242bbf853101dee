import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('componentForm', {
  title: 'Edit component',
  advice:
    'Edit corrects the facts. If you fitted a new part, use Replace, so that the old one keeps its history.',
  lifespanHint: 'Leave blank for this material’s {years} years.',
  sizes: 'Sizes for a rigger',
});
