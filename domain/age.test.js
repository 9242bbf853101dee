import {addDays} from 'date-fns/addDays';
import {subYears} from 'date-fns/subYears';
import {getAgeYears, getFirstDateAtAge, getLife, resolveLifespan} from './age';
import {toCalendarDate, toLocalDate} from './dates';

const createWire = installedOn => ({
  installDate: {date: toCalendarDate(installedOn), precision: 'day'},
  lifespanYears: 12,
});
const INSTALLED_ON = new Date(2015, 5, 14);

test.each([
  [3652, 10.0, 2.0, 'fine'],
  [3653, 10.0, 2.0, 'fine'],
  [3999, 10.9, 1.1, 'fine'],
  [4000, 11.0, 1.0, 'warning'],
  [4364, 11.9, 0.1, 'warning'],
  [4365, 12.0, 0.0, 'overdue'],
])(
  'after %i days, wire is %f years old with %f left: %s',
  (dayCount, ageYears, remainingYears, state) => {
    const today = toCalendarDate(addDays(INSTALLED_ON, dayCount));
    expect(getLife(createWire(INSTALLED_ON), today, 1)).toEqual({
      ageYears,
      remainingYears,
      state,
    });
  },
);

test('ten-year-old wire warns at threshold 2 on every day of a leap cycle', () => {
  const states = Array.from({length: 1461}, (_, dayIndex) => {
    const today = addDays(new Date(2027, 0, 1), dayIndex);
    return getLife(createWire(subYears(today, 10)), toCalendarDate(today), 2)
      .state;
  });
  expect(new Set(states)).toEqual(new Set(['warning']));
});

test('a component with no install date has no warning', () => {
  expect(getLife({lifespanYears: 5}, '2027-01-01', 10)).toEqual({
    state: 'unknown',
  });
});

test('a clock set before the install date adds no life', () => {
  expect(
    getLife(createWire(INSTALLED_ON), '2001-01-01', 1).remainingYears,
  ).toBe(12);
});

test.each([
  ['wire1x19', 12],
  ['rod', 15],
  ['dyneema', 8],
  ['pbo', 5],
  ['stainlessHardware', 20],
])('%s lasts %i years by default', (material, expected) => {
  expect(resolveLifespan(material, undefined).lifespanYears).toBe(expected);
});

test('getFirstDateAtAge is the first day of each whole age', () => {
  const installDate = {date: '2016-01-01', precision: 'day'};
  for (let ageYears = 1; ageYears <= 100; ageYears += 1) {
    const date = getFirstDateAtAge(installDate, ageYears);
    const previousDate = toCalendarDate(addDays(toLocalDate(date), -1));
    expect(getAgeYears(installDate, date)).toBe(ageYears);
    expect(getAgeYears(installDate, previousDate)).toBeLessThan(ageYears);
  }
});
