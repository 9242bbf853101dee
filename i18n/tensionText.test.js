import {createMemoryDevice} from '../testing/memoryDevice';
import {CALIBRATION, createSeries, WIRE_DIAMETER} from '../testing/tension';
import {formatDiameterChange} from './diameterText';
import {createFormatter} from './formatter';
import {
  formatChange,
  formatSinceBaseline,
  formatTensionWithLoad,
} from './tensionText';

const formatter = createFormatter(createMemoryDevice().region);

test.each([
  [[30, 25], 'Reading down 17%'],
  [[30, 28], 'Reading down 6.7%'],
  [[21, 23.1], 'Reading up 10%'],
  [[100, 89.96], 'Reading down 10.04%'],
  [[100, 99.98], 'Reading down 0.02%'],
  [[30, 30], 'Reading unchanged'],
  [[0, 5], 'Reading up from zero'],
  [
    [
      {value: 450, unit: 'kg'},
      {value: 1000, unit: 'lbf'},
    ],
    'Reading up 0.8%',
  ],
])('formatChange describes %j as "%s"', (inputs, expectedText) => {
  expect(formatChange(formatter, createSeries(inputs)[1].sincePrevious)).toBe(
    expectedText,
  );
});

test('formatChange adds the change in load', () => {
  const series = createSeries(
    [{value: 30, gaugeName: CALIBRATION.gaugeName}, 27],
    {
      calibrations: [CALIBRATION],
      wireDiameter: WIRE_DIAMETER,
    },
  );
  expect(formatChange(formatter, series[1].sincePrevious)).toBe(
    'Reading down 10%, load down 24%',
  );
});

test.each([
  [false, 'Reading down 20% since the first on 1 May 2020'],
  [true, 'Reading down 20% since retuning on 1 May 2020'],
])(
  'formatSinceBaseline names the baseline when retuned is %s',
  (retuned, expectedText) => {
    const series = createSeries([{value: 30, retuned}, 27, 24]);
    expect(formatSinceBaseline(formatter, series[2].sinceBaseline)).toBe(
      expectedText,
    );
  },
);

test('formatTensionWithLoad rounds an interpolated load', () => {
  expect(
    formatTensionWithLoad(
      formatter,
      {value: 28, unit: 'gauge'},
      {value: 1553.33, unit: 'lbf'},
    ),
  ).toBe('28 gauge units (about 1,553 lbf)');
});

test.each([
  [7.8, '1.7% under the nominal 5/16 in'],
  [8.1, '2% over the nominal 5/16 in'],
  [7.9375, 'Same as the nominal 5/16 in'],
])(
  'formatDiameterChange describes %d mm as "%s"',
  (millimeters, expectedText) => {
    expect(
      formatDiameterChange(formatter, {millimeters}, WIRE_DIAMETER, 'nominal'),
    ).toBe(expectedText);
  },
);
