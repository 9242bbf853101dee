import {isMatchingName, normalizeSearchText} from './text';

test.each([
  'Sailor’s Rest',
  "sailor's rest ",
  'SÁILOR`S\u00a0 REST',
  "Sailor'sRest",
])("%j matches the name Sailor's Rest", typedName => {
  expect(isMatchingName(typedName, "Sailor's Rest")).toBe(true);
});

test.each(['Sailor', '', ' '])(
  "%j does not match the name Sailor's Rest",
  typedName => {
    expect(isMatchingName(typedName, "Sailor's Rest")).toBe(false);
  },
);

test('names in a non-Latin script stay distinct', () => {
  expect(isMatchingName('海風', '海鳥')).toBe(false);
});

test('normalizeSearchText removes case, accents and extra spaces', () => {
  expect(normalizeSearchText('  Blåbær   Søster É ')).toBe('blabaer soster e');
});
