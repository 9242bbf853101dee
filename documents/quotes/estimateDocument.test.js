import {createFormatter} from '../../i18n/formatter';
import {createRig} from '../../testing/boats';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {createLine, toLength} from '../../testing/quotes';
import {createEstimateDocument} from './estimateDocument';

const formatter = createFormatter(createMemoryDevice().region);

const createTable = (...lines) =>
  createEstimateDocument(
    formatter,
    {
      id: 'quote',
      title: 'Refit',
      currency: 'GBP',
      lines: lines.map(createLine),
    },
    createRig().boat,
    '2026-06-15',
  ).blocks.find(({type}) => type === 'table');

const getRowText = line => createTable(line).rows[0].map(({text}) => text);

const cut = {length: toLength('12.5 m'), priceUnit: 'm'};

test('a priced line shows quantity, unit price and amount', () => {
  expect(getRowText({quantity: 2, unitPrice: '120.00'})).toEqual([
    '1. Labour',
    '2',
    '£120.00',
    '£240.00',
  ]);
});

test('wire shows its length and the price of a piece', () => {
  expect(getRowText({description: 'Wire', unitPrice: '8.35', cut})).toEqual([
    '1. Wire, 12.5 m',
    '1',
    '£104.38',
    '£104.38',
  ]);
});

test('a price in another currency is not printed', () => {
  expect(getRowText({foreignPrice: {amount: '5.00', currency: 'EUR'}})).toEqual(
    ['1. Labour', '1', 'No price', 'No price'],
  );
});

test('an invalid quantity does not print the previous one', () => {
  expect(
    getRowText({unitPrice: '5.00', invalidText: {quantity: '1.5'}}),
  ).toEqual(['1. Labour', 'Not set', '£5.00', 'No price']);
});

test('an invalid length does not print the previous one', () => {
  expect(
    getRowText({
      description: 'Wire',
      unitPrice: '8.35',
      cut,
      invalidText: {length: ''},
    }),
  ).toEqual(['1. Wire, length not set', '1', 'No price', 'No price']);
});

test('the total says how many lines are unpriced', () => {
  expect(createTable({unitPrice: '5.00'}, {}, {}).total).toEqual({
    label: 'Total so far',
    text: '£5.00',
    detail: '2 lines have no price',
  });
});

test('a quote without prices does not total zero', () => {
  expect(createTable({}).total.text).toBe('No price');
});

test('an amount beyond double precision keeps every digit', () => {
  expect(getRowText({quantity: 9999, unitPrice: '999999998.9999'})[3]).toBe(
    'GBP 9998999990000.0001',
  );
});
