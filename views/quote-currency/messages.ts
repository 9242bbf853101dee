import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('quoteCurrency', {
  mode: '{count, plural, one {# line is} other {# lines are}} priced in {currency}',
  reprice: 'Enter new prices',
  relabel: 'Keep the same figures',
  repriceHint:
    'Nothing is converted. Each line shows its {currency} price for reference, and gets it back if you return to {currency}.',
  relabelHint:
    'Nothing is converted. Choose this only if {currency} was the wrong currency for the figures you entered.',
});
