import {createLine, createPartDraft} from '../../testing/quotes';
import {changeCurrency, createPartLine} from './linePricing';

const quote = {currency: 'GBP', lines: [createLine({unitPrice: '120.00'})]};

test('a part in the quote’s currency supplies description and price', () => {
  expect(createPartLine(createPartDraft(), 'GBP')).toEqual({
    description: 'Turnbuckle, 8 mm',
    quantity: 1,
    unitPrice: '120.00',
  });
});

test('a part in another currency makes an unpriced line', () => {
  expect(createPartLine(createPartDraft(), 'EUR')).toMatchObject({
    unitPrice: undefined,
    foreignPrice: {amount: '120.00', currency: 'GBP'},
  });
});

test('repricing sets a price aside in its own currency', () => {
  expect(changeCurrency(quote, 'EUR', 'reprice').lines[0]).toMatchObject({
    unitPrice: undefined,
    foreignPrice: {amount: '120.00', currency: 'GBP'},
  });
});

test('returning to a currency restores its prices', () => {
  const result = ['EUR', 'USD', 'GBP'].reduce(
    (current, currency) => changeCurrency(current, currency, 'reprice'),
    quote,
  );
  expect(result).toEqual(quote);
});

test('relabeling keeps the figures', () => {
  expect(changeCurrency(quote, 'EUR', 'relabel')).toEqual({
    ...quote,
    currency: 'EUR',
  });
});

test('relabeling does not adopt a price in a third currency', () => {
  const lines = [createPartLine(createPartDraft({currency: 'USD'}), 'GBP')];
  expect(changeCurrency({...quote, lines}, 'EUR', 'relabel').lines).toEqual(
    lines,
  );
});

test('choosing the same currency changes nothing', () => {
  expect(changeCurrency(quote, 'GBP', 'reprice')).toBe(quote);
});
