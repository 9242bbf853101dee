import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('partPicker', {
  title: 'Choose a part',
  matching: 'Same kind, material and size',
  otherCurrency: 'Needs a price in {currency}',
});
