import {createRig} from '../testing/boats';
import {
  addCalendarMonths,
  createYearAxis,
  getAgeLimitStatus,
  isMostlyChecked,
  listForecastGroups,
} from './forecast';
import {listComponentStatuses} from './rigStatus';

const TODAY = '2026-06-15';

const listGroups = ({components}) =>
  listForecastGroups(listComponentStatuses(components, {}, TODAY, 1));

const summarizeGroup = ({components, endDate}) => [
  components.length,
  endDate.date,
];

describe('listForecastGroups', () => {
  test('lists wire before hardware and omits undated chainplates', () => {
    expect(
      listGroups(createRig({installDate: '2016-06-15'})).map(summarizeGroup),
    ).toEqual([
      [10, '2028-05-28'],
      [30, '2036-05-28'],
    ]);
  });

  test('omits overdue components', () => {
    expect(
      listGroups(createRig({installDate: '2010-06-15'})).map(summarizeGroup),
    ).toEqual([[30, '2030-05-28']]);
  });

  test('dates a group by the component that is due first', () => {
    const stays = createRig().components.filter(
      ({kind}) => kind === 'capShroud',
    );
    const components = ['2018-11-01', '2018-02-01'].map((date, index) => ({
      ...stays[index],
      installDate: {date, precision: 'day'},
    }));
    expect(listGroups({components}).map(summarizeGroup)).toEqual([
      [2, '2030-01-14'],
    ]);
  });

  test('gives the month in which a roughly dated stay turns overdue', () => {
    const installDate = {date: '2016-01-01', precision: 'year'};
    expect(listGroups(createRig({installDate}))[0].endDate).toEqual({
      date: '2027-12-14',
      precision: 'month',
    });
  });
});

describe('getAgeLimitStatus', () => {
  const getStatus = installDate =>
    getAgeLimitStatus(createRig({installDate}).components, 10, TODAY);

  test('counts only the stays that have reached the limit', () => {
    expect(getStatus('2016-06-15').reached).toHaveLength(10);
  });

  test('dates a limit that lies ahead', () => {
    expect(getStatus('2020-03-01')).toMatchObject({
      reached: [],
      firstDate: {date: '2030-02-12'},
    });
  });

  test('reports undated stays', () => {
    expect(getStatus(undefined).undated).toHaveLength(10);
  });
});

describe('createYearAxis', () => {
  const createAxis = date => createYearAxis([{endDate: {date}}], TODAY);

  test.each([
    ['2030-12-31', [2026, 2027, 2028, 2029, 2030]],
    ['2031-01-01', [2026, 2028, 2030, 2032, 2034]],
    ['2120-01-01', [2026, 2031, 2036, 2041, 2046]],
  ])('chooses ticks for an end date of %s', (date, expected) => {
    expect(createAxis(date).tickYears).toEqual(expected);
  });

  test('positions a year at its tick', () => {
    expect(createAxis('2030-12-31').getPosition('2028-01-01')).toBeCloseTo(0.4);
  });

  test('clamps dates outside the axis', () => {
    const {getPosition} = createAxis('2030-12-31');
    expect(['2001-01-01', '2120-01-01'].map(getPosition)).toEqual([0, 1]);
  });
});

test('addCalendarMonths counts from the recorded day and clamps to the month', () => {
  expect(addCalendarMonths('2026-08-31T23:30:00.000-10:00', 6)).toBe(
    '2027-02-28',
  );
});

test.each([
  [['good', 'poor', 'notChecked'], true],
  [['good', 'na', 'na'], true],
  [['good', 'notChecked'], false],
  [['na', 'na'], false],
])('isMostlyChecked for the ratings %j is %s', (ratings, expected) => {
  expect(isMostlyChecked({answers: ratings.map(rating => ({rating}))})).toBe(
    expected,
  );
});
