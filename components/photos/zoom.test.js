import {NO_ZOOM, panZoom, scaleZoom} from './zoom';

const LIMITS = {
  stageSize: {width: 400, height: 600},
  fittedSize: {width: 400, height: 300},
  maxScale: 8,
};
const CENTER = {x: 0, y: 0};

test('a pinch keeps the detail between the fingers in place', () => {
  const {scale, x} = scaleZoom(NO_ZOOM, 3, {x: 100, y: 0}, LIMITS);
  expect(100 * scale + x).toBe(100);
});

test.each([
  [0.1, 1],
  [100, 8],
])('a factor of %d stops at scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, LIMITS).scale).toBe(expectedScale);
});

test("a drag stops at the photo's edge", () => {
  expect(panZoom({...NO_ZOOM, scale: 4}, {x: 5000, y: -5000}, LIMITS)).toEqual({
    scale: 4,
    x: 600,
    y: -300,
  });
});

test('zooming fully out centers the photo', () => {
  expect(scaleZoom({scale: 4, x: 600, y: 300}, 0.25, CENTER, LIMITS)).toEqual(
    NO_ZOOM,
  );
});
