import {createComponentSeries} from '../../testing/tension';
import {compareHaulOuts, listHaulOuts} from './haulOuts';

test('listHaulOuts counts the readings of each day, latest first', () => {
  const stays = [
    createComponentSeries('port', [30, 28]),
    createComponentSeries('starboard', [31]),
  ];
  expect(listHaulOuts(stays)).toEqual([
    {date: '2021-05-01', readingCount: 1},
    {date: '2020-05-01', readingCount: 2},
  ]);
});

test('a day with only a mistaken reading is not a haul-out', () => {
  const stay = createComponentSeries('port', [30], {
    mistakenReadingIds: new Set(['reading-0']),
  });
  expect(listHaulOuts([stay])).toEqual([]);
});

describe('compareHaulOuts', () => {
  const compareStay = (inputs, laterDate = '2021-05-01') =>
    compareHaulOuts(
      [createComponentSeries('port', inputs)],
      '2020-05-01',
      laterDate,
    );

  test('compares two days that are not consecutive', () => {
    expect(compareStay([30, 28, 26, 24], '2023-05-01')[0].change).toMatchObject(
      {percent: -20, isFlagged: true},
    );
  });

  test("uses a day's last reading", () => {
    const [row] = compareStay([
      30,
      20,
      {value: 30, takenAt: '2021-05-01T15:00:00.000Z'},
    ]);
    expect(row.change.percent).toBe(0);
  });

  test('shows both readings and no change when their scales differ', () => {
    const [{earlier, later, change}] = compareStay([
      30,
      {value: 450, unit: 'kg'},
    ]);
    expect([earlier.reading.value, later.reading.value, change]).toEqual([
      30,
      450,
      undefined,
    ]);
  });

  test('lists a stay measured on one of the days', () => {
    expect(compareStay([30])).toMatchObject([
      {earlier: {readingId: 'reading-0'}, later: undefined},
    ]);
  });

  test('omits a stay measured on neither day', () => {
    expect(compareStay([])).toEqual([]);
  });
});
