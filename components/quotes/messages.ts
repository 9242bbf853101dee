import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('quoteComponents', {
  search: 'Search parts',
  emptyTitle: 'No parts yet',
  emptyText:
    'Keep the wire and fittings you buy here, with their prices, and reuse them in any quote.',
  noMatchTitle: 'No part matches',
  noMatchText: 'Try a name, size, kind, material or supplier.',
  currencyHint: 'Tap one below, or type any three-letter code.',
  currencyInvalid: 'Enter a three-letter code, such as EUR or NZD.',
  commonCurrencies: 'Common currencies',
});
