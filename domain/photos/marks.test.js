import {getFlattenedSize} from './imageSize';
import {fitArrow, fitCircle} from './marks';

const CANVAS = {width: 1000, height: 750};
const createTrace = (...pairs) => pairs.map(([x, y]) => ({x, y}));

describe('getFlattenedSize', () => {
  test.each([
    [4032, 3024, 2000, 1500],
    [3024, 4032, 1500, 2000],
    [8064, 6048, 2000, 1500],
    [640, 480, 640, 480],
    [8000, 1, 2000, 1],
  ])(
    '%i x %i becomes %i x %i',
    (width, height, expectedWidth, expectedHeight) => {
      expect(getFlattenedSize({width, height})).toEqual({
        width: expectedWidth,
        height: expectedHeight,
      });
    },
  );
});

describe('fitCircle', () => {
  test('takes a straight drag as the diameter', () => {
    expect(fitCircle(createTrace([100, 100], [160, 180]))).toEqual({
      center: {x: 130, y: 140},
      radius: 50,
    });
  });

  test('follows a loop that ends where it began', () => {
    const loop = createTrace(
      [300, 200],
      [400, 300],
      [300, 400],
      [200, 300],
      [300, 200],
    );
    expect(fitCircle(loop)).toEqual({center: {x: 300, y: 300}, radius: 100});
  });

  test('gives an unsteady tap the same radius as a clean tap', () => {
    expect(fitCircle(createTrace([300, 300], [306, 304])).radius).toBe(
      fitCircle(createTrace([300, 300])).radius,
    );
  });
});

describe('fitArrow', () => {
  test('points to where the drag ended', () => {
    expect(
      fitArrow(createTrace([100, 100], [50, 400], [300, 200]), CANVAS),
    ).toEqual({tail: {x: 100, y: 100}, tip: {x: 300, y: 200}});
  });

  test('keeps the tail on the photo for a tap at its edge', () => {
    expect(fitArrow(createTrace([0, 375]), CANVAS).tail).toEqual({
      x: 160,
      y: 375,
    });
  });
});
