import fc from 'fast-check';
import {createLine, toLength} from '../../testing/quotes';
import {QUANTITY_RANGE} from '../records/quote';
import {getCutPrice, getQuoteTotal} from './totals';

describe('getQuoteTotal', () => {
  test.each([
    [2, '120.00', '240.00'],
    [1, '1.005', '1.01'],
    [1, '1.0049', '1.00'],
    [3, '0.10', '0.30'],
  ])('%d at %s is %s', (quantity, unitPrice, expected) => {
    expect(getQuoteTotal([createLine({quantity, unitPrice})]).amount).toBe(
      expected,
    );
  });

  test('rounds the sum, not each line', () => {
    const line = createLine({unitPrice: '1.005'});
    expect(getQuoteTotal([line, line]).amount).toBe('2.01');
  });

  test('counts the unpriced lines', () => {
    const lines = [createLine({unitPrice: '5.00'}), createLine(), createLine()];
    expect(getQuoteTotal(lines)).toEqual({amount: '5.00', unpricedCount: 2});
  });

  test('has no amount when no line is priced', () => {
    expect(getQuoteTotal([createLine()]).amount).toBeUndefined();
  });

  test('treats a price of zero as a price', () => {
    expect(getQuoteTotal([createLine({unitPrice: '0.00'})])).toEqual({
      amount: '0.00',
      unpricedCount: 0,
    });
  });

  test.each(['quantity', 'unitPrice', 'length'])(
    'counts a line with invalid %s text as unpriced',
    inputName => {
      const line = createLine({
        unitPrice: '5.00',
        invalidText: {[inputName]: ''},
      });
      expect(getQuoteTotal([line])).toEqual({unpricedCount: 1});
    },
  );

  test('agrees with integer arithmetic', () => {
    const toDecimalString = (units, decimalCount) => {
      const digits = String(units).padStart(decimalCount + 1, '0');
      return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
    };
    const entryArbitrary = fc.record({
      quantity: fc.integer(QUANTITY_RANGE),
      // Multiples of half a cent make ties frequent.
      tenThousandths: fc.oneof(
        fc.bigInt(0n, 9_999_999_990_000n),
        fc.bigInt(0n, 1000n).map(count => count * 50n),
      ),
    });
    fc.assert(
      fc.property(fc.array(entryArbitrary, {minLength: 1}), entries => {
        const sum = entries.reduce(
          (total, {quantity, tenThousandths}) =>
            total + BigInt(quantity) * tenThousandths,
          0n,
        );
        const lines = entries.map(({quantity, tenThousandths}) =>
          createLine({quantity, unitPrice: toDecimalString(tenThousandths, 4)}),
        );
        expect(getQuoteTotal(lines).amount).toBe(
          toDecimalString((sum + 50n) / 100n, 2),
        );
      }),
      {seed: 1005, numRuns: 500},
    );
  });
});

describe('getCutPrice', () => {
  test.each([
    ['12.5 m', '8.35', 'm', '104.38'],
    ['51 ft', '7.00', 'ft', '357.00'],
    ['51 ft', '3.50', 'ft', '178.50'],
    ['51 ft', '4.90', 'ft', '249.90'],
    ['36 ft 6 in', '0.01', 'ft', '0.37'],
    ['51 ft', '10.00', 'm', '155.45'],
  ])('%s at %s per %s is %s', (length, rate, priceUnit, expected) => {
    expect(getCutPrice({length: toLength(length), priceUnit}, rate)).toBe(
      expected,
    );
  });
});
