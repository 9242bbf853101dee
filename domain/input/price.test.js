import {parsePrice, toPriceText} from './price';

const US_FORMAT = {currency: 'USD', decimalSeparator: '.'};
const GERMAN_FORMAT = {currency: 'EUR', decimalSeparator: ','};

describe.each([US_FORMAT, GERMAN_FORMAT])(
  'with separator $decimalSeparator',
  format => {
    test.each([
      ['120', '120.00'],
      ['120,00', '120.00'],
      ['120,-', '120.00'],
      ['1,234.50', '1234.50'],
      ['1.234,50', '1234.50'],
      ['1\u00a0234,50', '1234.50'],
      ['1’234.50', '1234.50'],
      ['1,234,567', '1234567.00'],
      ['12,5', '12.50'],
      ['0.125', '0.125'],
      ['0', '0.00'],
    ])('reads %j as %s', (text, value) => {
      expect(parsePrice(text, format)).toEqual({ok: true, value});
    });

    test.each([
      ['-50', 'negative'],
      ['-$50', 'negative'],
      ['(50.00)', 'negative'],
      ['1,2,3', 'notANumber'],
      ['1,234,50', 'notANumber'],
      ['12k', 'notANumber'],
      ['100-120', 'range'],
      ['', 'blank'],
      ['£120', 'otherCurrency'],
      ['120 NZD', 'otherCurrency'],
      ['1000000000', 'tooLarge'],
      ['0.12345', 'tooManyDecimals'],
    ])('refuses %j as %s', (text, error) => {
      expect(parsePrice(text, format)).toEqual({ok: false, error});
    });

    test('toPriceText round-trips a price with three decimals', () => {
      const text = toPriceText('1.005', format.decimalSeparator);
      expect(parsePrice(text, format).value).toBe('1.005');
    });
  },
);

test.each([
  ['1,200', US_FORMAT, '1200.00'],
  ['1.200', US_FORMAT, '1.20'],
  ['1,200', GERMAN_FORMAT, '1.20'],
  ['1.200', GERMAN_FORMAT, '1200.00'],
])('reads %j by the separators of %j', (text, format, value) => {
  expect(parsePrice(text, format).value).toBe(value);
});

test.each([
  ['$120', 'USD'],
  ['US$ 120.00 each', 'USD'],
  ['$120 USD', 'USD'],
  ['120,00\u00a0€', 'EUR'],
  ['EUR120', 'EUR'],
  ['kr. 120,-', 'DKK'],
  ['120 kr.', 'DKK'],
])('accepts %j as a price in %s', (text, currency) => {
  expect(parsePrice(text, {...US_FORMAT, currency}).value).toBe('120.00');
});
