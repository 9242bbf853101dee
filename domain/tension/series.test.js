import fc from 'fast-check';
import {CALIBRATION, createSeries, WIRE_DIAMETER} from '../../testing/tension';
import {findLatestEntry, previewReading} from './series';

const getLastEntry = (inputs, context) => createSeries(inputs, context).at(-1);

describe('the flag', () => {
  test.each([
    [30, 25, true],
    [27, 30, true],
    [30, 27, false],
    [30, 33, false],
    [21, 23.1, false],
    [21, 23.11, true],
    [0, 0, false],
    [5, 0, true],
  ])('%d to %d is flagged: %s', (from, to, isFlagged) => {
    expect(getLastEntry([from, to]).sincePrevious.isFlagged).toBe(isFlagged);
  });

  test('a rise from zero is flagged with no percentage', () => {
    expect(getLastEntry([0, 5]).sincePrevious).toMatchObject({
      isFlagged: true,
      percent: undefined,
    });
  });

  test('no change of exactly 10% is flagged', () => {
    const pairs = Array.from(
      {length: 900},
      (_item, index) => index + 1,
    ).flatMap(tenths => [
      [tenths / 10, (tenths * 11) / 100],
      [tenths / 10, (tenths * 9) / 100],
    ]);
    expect(
      pairs.filter(pair => getLastEntry(pair).sincePrevious.isFlagged),
    ).toEqual([]);
  });

  test('a change of exactly 10% across units is not flagged', () => {
    const entry = getLastEntry([
      {value: 1000, unit: 'lbf'},
      {value: 498.951607, unit: 'kg'},
    ]);
    expect(entry.sincePrevious).toMatchObject({percent: 10, isFlagged: false});
  });
});

describe('scales', () => {
  test('450 kg then 1,000 lbf is up 0.8%', () => {
    const entry = getLastEntry([
      {value: 450, unit: 'kg'},
      {value: 1000, unit: 'lbf'},
    ]);
    expect(entry.sincePrevious.percent).toBeCloseTo(0.8, 1);
  });

  test('a force is not compared with gauge units', () => {
    expect(
      getLastEntry([30, {value: 450, unit: 'kg'}]).sincePrevious,
    ).toBeUndefined();
  });

  test('gauge units are compared across a force between them', () => {
    expect(
      getLastEntry([30, {value: 450, unit: 'kg'}, 25]).sincePrevious.from.value,
    ).toBe(30);
  });

  test('two gauges are not compared', () => {
    const entry = getLastEntry([
      {value: 30, gaugeName: 'Mine'},
      {value: 25, gaugeName: 'Yard'},
    ]);
    expect(entry.sincePrevious).toBeUndefined();
  });

  test('case and spacing do not make a different gauge', () => {
    const entry = getLastEntry([
      {value: 30, gaugeName: 'Loos PT 2'},
      {value: 25, gaugeName: 'loos pt2'},
    ]);
    expect(entry.sincePrevious.isFlagged).toBe(true);
  });

  test('punctuation does not make a different gauge', () => {
    const entry = getLastEntry([
      {value: 30, gaugeName: 'Loos PT-2'},
      {value: 25, gaugeName: 'Loos PT2'},
    ]);
    expect(entry.sincePrevious.isFlagged).toBe(true);
  });

  test('the first gauge to be named continues the unnamed readings', () => {
    const entry = getLastEntry([30, {value: 25, gaugeName: 'Mine'}]);
    expect(entry.sincePrevious?.isFlagged).toBe(true);
  });

  test('a second named gauge does not continue the unnamed readings', () => {
    const entry = getLastEntry([
      30,
      {value: 30, gaugeName: 'Mine'},
      {value: 25, gaugeName: 'Yard'},
    ]);
    expect(entry.sincePrevious).toBeUndefined();
  });

  test('a reading with no gauge name takes the previous gauge', () => {
    const entry = getLastEntry([
      {value: 20, gaugeName: 'Mine'},
      {value: 30, gaugeName: 'Yard'},
      25,
    ]);
    expect(entry).toMatchObject({
      gaugeName: 'Yard',
      sincePrevious: {from: {value: 30}},
    });
  });
});

describe('drift', () => {
  test('30, 28, 26, 24 has no flagged step', () => {
    expect(
      createSeries([30, 28, 26, 24]).some(
        entry => entry.sincePrevious?.isFlagged,
      ),
    ).toBe(false);
  });

  test('30, 28, 26, 24 is 20% down since the first reading', () => {
    expect(getLastEntry([30, 28, 26, 24]).sinceBaseline).toMatchObject({
      percent: -20,
      isFlagged: true,
    });
  });

  test('counts from the last retuned reading', () => {
    const entry = getLastEntry([30, {value: 40, retuned: true}, 39, 38]);
    expect(entry.sinceBaseline).toMatchObject({
      percent: -5,
      from: {retuned: true},
    });
  });

  test('a retuned reading on one scale ends the baseline of another', () => {
    const entry = getLastEntry([
      30,
      28,
      {value: 500, unit: 'kg', retuned: true},
      35,
    ]);
    expect(entry.sinceBaseline).toBeUndefined();
  });
});

describe('a mistaken reading', () => {
  const context = {mistakenReadingIds: new Set(['reading-1'])};

  test('is skipped by the next comparison', () => {
    expect(getLastEntry([30, 3, 29], context).sincePrevious).toMatchObject({
      from: {value: 30},
      isFlagged: false,
    });
  });

  test('is listed without a comparison', () => {
    expect(getLastEntry([30, 3], context)).toMatchObject({
      isMistaken: true,
      sincePrevious: undefined,
    });
  });

  test('is not the latest entry', () => {
    expect(findLatestEntry(createSeries([30, 3], context)).reading.value).toBe(
      30,
    );
  });
});

describe('with gauge points', () => {
  const context = {calibrations: [CALIBRATION], wireDiameter: WIRE_DIAMETER};
  const firstReading = {value: 30, gaugeName: CALIBRATION.gaugeName};

  test('30 to 27 is flagged as load down 24%', () => {
    expect(
      getLastEntry([firstReading, 27], context).sincePrevious,
    ).toMatchObject({
      percent: -10,
      loadPercent: expect.closeTo(-24.2, 1),
      isFlagged: true,
    });
  });

  test('a load is interpolated between points', () => {
    expect(getLastEntry([firstReading, 28.5], context).load).toEqual({
      value: 580,
      unit: 'lbf',
    });
  });

  test.each([26.9, 30.1])('a load is not extrapolated to %d', value => {
    expect(getLastEntry([firstReading, value], context).load).toBeUndefined();
  });

  test('another gauge has no load', () => {
    expect(
      getLastEntry([{value: 30, gaugeName: 'Yard'}], context).load,
    ).toBeUndefined();
  });

  test.each([
    [7.94, true],
    [8, false],
  ])('a %d mm wire uses the 5/16 in points: %s', (millimeters, hasLoad) => {
    const entry = getLastEntry([firstReading], {
      ...context,
      wireDiameter: {millimeters},
    });
    expect(entry.load !== undefined).toBe(hasLoad);
  });
});

test('previewReading gives the change that the stored reading will have', () => {
  const input = fc.record({
    value: fc.integer({min: 25, max: 32}),
    unit: fc.constantFrom('gauge', 'gauge', 'kg', 'lbf'),
    gaugeName: fc.constantFrom(undefined, CALIBRATION.gaugeName, 'Yard'),
  });
  const context = {
    calibrations: [CALIBRATION],
    wireDiameter: WIRE_DIAMETER,
    mistakenReadingIds: new Set(['reading-2']),
  };
  const property = fc.property(fc.array(input, {minLength: 1}), inputs => {
    const series = createSeries(inputs, context);
    for (const {reading, sincePrevious} of series.filter(
      entry => !entry.isMistaken,
    )) {
      expect(
        previewReading(series, reading, context).entry.sincePrevious,
      ).toEqual(sincePrevious);
    }
  });
  fc.assert(property, {seed: 1});
});
