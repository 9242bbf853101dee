import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('quoteLineForm', {
  title: 'Add a line',
  descriptionHint: 'A part, or work such as labour or crane hire.',
  wireHint: 'For example: Backstay, 8 mm 1x19 wire.',
  priceHint: 'In {currency}. Leave it blank if you have no price yet.',
  priceUnit: 'Sold by the',
  m: 'Metre',
  ft: 'Foot',
  cutPrice: '{length} at {rate} is {price}.',
});
