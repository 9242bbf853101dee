import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('parts', {
  catalog: 'Catalog',
  quotes: 'Quotes',
  newQuote: 'New quote',
  noQuotesTitle: 'No quotes yet',
  noQuotesText:
    'Quote replacements lists what is poor or due, ready to price. A new quote starts empty.',
  noBoatTitle: 'A quote needs a boat',
  noBoatText: 'Add a boat to price its refit. The catalog works without one.',
  quoteSummary:
    '{date} · {count, plural, =0 {No lines} one {# line} other {# lines}}',
});
