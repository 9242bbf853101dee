import fc from 'fast-check';
import {createFormatter} from '../../i18n/formatter';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {parseInstallDate} from './date';
import {parseDiameter, parseLength, toDimensionText} from './dimension';
import {parseInteger} from './integer';
import {parsePrice, toPriceText} from './price';
import {parseTension, toTensionText} from './tension';

const {formatInstallDate} = createFormatter(createMemoryDevice().region);

const INSERTIONS = [
  '',
  ...'0123456789.,/-\'" e½²’$€\u00a0\u0000\ud83d',
  '000',
  'mm',
  'ft',
  'jun',
  'constructor',
];

const PARSERS = [
  {
    name: 'parseInstallDate',
    parse: text => parseInstallDate(text, '2027-05-03'),
    toText: date => (date ? formatInstallDate(date) : ''),
    samples: [
      'c. 2015',
      '14 june 2015',
      '03/04/15',
      '2015-06-14',
      '10 years ago',
    ],
  },
  {
    name: 'parseTension',
    parse: text => parseTension(text, 'kg'),
    toText: tension => toTensionText(tension, 'kg', ','),
    samples: ['25,5 gauge', '1,200', '1 200.5 lbf'],
  },
  {
    name: 'parseDiameter',
    parse: text => parseDiameter(text, 'metric'),
    toText: toDimensionText,
    samples: ['5/16"', '1 1/4 in', '7,94'],
  },
  {
    name: 'parseLength',
    parse: text => parseLength(text, 'imperial'),
    toText: toDimensionText,
    samples: ['36\'6 1/2"', '10,97 m', '12,500 mm'],
  },
  {
    name: 'parsePrice',
    parse: text => parsePrice(text, {currency: 'EUR', decimalSeparator: ','}),
    toText: price => toPriceText(price, ','),
    samples: ['1.234,50 €', 'EUR 120,-', '1,005'],
  },
  {
    name: 'parseInteger',
    parse: text => parseInteger(text, {min: 0, max: 9999}),
    toText: String,
    samples: ['12 years', '1,000'],
  },
];

const applyEdit = (text, {index, deleteCount, insertion}) =>
  text.slice(0, index) + insertion + text.slice(index + deleteCount);

const createMutations = samples => {
  const edit = fc.record({
    index: fc.nat(12),
    deleteCount: fc.nat(2),
    insertion: fc.constantFrom(...INSERTIONS),
  });
  return fc
    .tuple(
      fc.constantFrom(...samples),
      fc.array(edit, {minLength: 1, maxLength: 3}),
    )
    .map(([sample, edits]) => edits.reduce(applyEdit, sample));
};

describe.each(PARSERS)('$name', ({parse, toText, samples}) => {
  test('refuses mutated input or returns a value that round-trips', () => {
    const property = fc.property(createMutations(samples), text => {
      const result = parse(text);
      if (result.ok) {
        expect(parse(toText(result.value))).toEqual(result);
      } else {
        expect(result.error).toEqual(expect.any(String));
      }
    });
    fc.assert(property, {seed: 1, numRuns: 2000});
  });

  test('refuses a pasted page of digits', () => {
    expect(parse('1'.repeat(100_000)).ok).toBe(false);
  });
});
