import {areOverlapping, spreadValues} from './geometry';

const createCapsule = ([startX, startY, endX, endY]) => ({
  start: {x: startX, y: startY},
  end: {x: endX, y: endY},
  radius: 5,
});

test.each([
  ['crossing', [0, 100, 100, 0], true],
  ['parallel and close', [10, 0, 110, 100], true],
  ['parallel and apart', [20, 0, 120, 100], false],
  ['a point beside it', [52, 48, 52, 48], true],
  ['collinear and apart', [110, 110, 150, 150], false],
])('areOverlapping with a diagonal: %s', (_name, coordinates, expected) => {
  const diagonal = createCapsule([0, 0, 100, 100]);
  expect(areOverlapping(diagonal, createCapsule(coordinates))).toBe(expected);
});

test.each([
  ['leaves distant values alone', [0, 50, 100], [0, 50, 100]],
  ['separates close values', [20, 21, 22], [20, 30, 40]],
  ['moves values down from the maximum', [98, 99, 100], [80, 90, 100]],
])('spreadValues %s', (_name, values, expected) => {
  const spread = spreadValues(new Map(values.entries()), 10, 100);
  expect([...spread.values()]).toEqual(expected);
});
