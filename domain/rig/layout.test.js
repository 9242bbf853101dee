import {createLayout, getMastChoices} from './layout';

const listSpreaderCounts = (rigType, choices) =>
  createLayout(rigType, {...getMastChoices([]), ...choices}).masts.map(
    ({spreaderCount}) => spreaderCount,
  );

test.each([
  ['sloop', 3, 1],
  ['ketch', 1, 2],
  ['gaff', 3, 2],
  ['junk', 1, 2],
  ['schooner', 8, 7],
  ['other', 1, 1],
])('a %s asked for %i masts gets %i', (rigType, mastCount, expected) => {
  expect(listSpreaderCounts(rigType, {mastCount})).toHaveLength(expected);
});

test.each([
  ['cat', [0]],
  ['junk', [0, 0]],
  ['other', [1]],
])('a %s starts with the spreader counts %j', (rigType, expected) => {
  expect(listSpreaderCounts(rigType)).toEqual(expected);
});

test('a sloop has stays whatever was answered for another rig type', () => {
  expect(listSpreaderCounts('sloop', {hasStaysByMast: {main: false}})).toEqual([
    1,
  ]);
});

test('the main mast keeps its spreaders when a foremast is added', () => {
  expect(
    listSpreaderCounts('schooner', {spreaderCountsByMast: {main: 3}}),
  ).toEqual([1, 3]);
});
