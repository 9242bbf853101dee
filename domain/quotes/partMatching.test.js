import {createLine, createPartDraft, toDiameter} from '../../testing/quotes';
import {
  createSuggestionLookup,
  getUniqueSuggestions,
  isMatchingPart,
  sortByRelevance,
} from './partMatching';

const createSpec = (size = '8 mm') => ({
  kind: 'turnbuckle',
  material: 'stainlessHardware',
  size: toDiameter(size),
});

describe('isMatchingPart', () => {
  test.each([
    ['8mm', '8 mm', true],
    ['8', '8 mm', true],
    ['8 mm x 12 m', '8 mm', true],
    ['8 mm wire, 1/2 in pin', '8 mm', true],
    ['5/16"', '7,94', true],
    ['5/16"', '8 mm', false],
    ['18 mm', '8 mm', false],
    ['1x19 8mm', '8 mm', true],
    ['8 mm 1×19', '8 mm', true],
    ['1 x 19 wire, 8 mm', '8 mm', true],
    ['7x19 4mm', '7 mm', false],
    ['M8', '8 mm', false],
    ['', '8 mm', false],
  ])('size "%s" against %s is %s', (size, specSize, expected) => {
    expect(isMatchingPart(createPartDraft({size}), createSpec(specSize))).toBe(
      expected,
    );
  });

  test.each([{kind: 'toggle'}, {material: 'other'}, {size: undefined}])(
    'is false for a spec with %o',
    changes => {
      expect(
        isMatchingPart(createPartDraft(), {...createSpec(), ...changes}),
      ).toBe(false);
    },
  );
});

test('sortByRelevance puts matches before the same kind and the rest', () => {
  const toggle = createPartDraft({kind: 'toggle'});
  const otherSize = createPartDraft({size: '6 mm'});
  const match = createPartDraft();
  expect(sortByRelevance([toggle, otherSize, match], createSpec())).toEqual([
    match,
    otherSize,
    toggle,
  ]);
});

describe('getUniqueSuggestions', () => {
  const part = createPartDraft({id: 'part'});
  const line = createLine({id: 'line', spec: createSpec()});
  const getSuggestions = (lines, parts) =>
    getUniqueSuggestions({lines}, createSuggestionLookup(parts, 'GBP'));

  test('pairs an unpriced line with its only match', () => {
    expect(getSuggestions([line], [part])).toEqual({line: 'part'});
  });

  test('does not choose between two matches', () => {
    expect(getSuggestions([line], [part, {...part, id: 'other'}])).toEqual({});
  });

  test('skips a priced line', () => {
    expect(getSuggestions([{...line, unitPrice: '0.00'}], [part])).toEqual({});
  });

  test('skips a part in another currency', () => {
    expect(getSuggestions([line], [{...part, currency: 'EUR'}])).toEqual({});
  });
});
