import {sub} from 'date-fns/sub';
import {toLocalDate} from '../dates';
import type {CalendarDate} from '../records/common';

/** One interpretation of the input. It may not exist in the calendar. */
export interface DateParts {
  year: number;
  /** 1 to 12. */
  month?: number;
  day?: number;
}

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten eleven twelve ' +
  'thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'
).split(' ');

/** Two-digit years from this value are in the 1900s. */
const CENTURY_PIVOT = 50;

const RELATIVE_DATE =
  /^(\d{1,3}(?:[.,]5)?|[a-z]+ ) ?(y|yrs?|years?|mos?|mths?|months?|wks?|weeks?|days?)\.? (?:ago|old)$/;
const WEEKDAY_PREFIX =
  /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?,? /;
const TIME_SUFFIX =
  /(?:t|,? |,? at )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|[+-]\d\d:?\d\d)?$/;
// A season's months depend on the hemisphere, so only the year is kept.
const SEASON_PREFIX =
  /^(?:early|mid|late|spring|summer|autumn|fall|winter)(?: of)?[ -](?=\d{4}$|'\d\d$)/;

const toDateParts = (date: Date): Required<DateParts> => ({
  year: date.getFullYear(),
  month: date.getMonth() + 1,
  day: date.getDate(),
});

const expandYear = (year: number): number =>
  year + (year < CENTURY_PIVOT ? 2000 : 1900);

const parseCount = (word: string): number => {
  const wordIndex = NUMBER_WORDS.indexOf(word === 'a' ? 'one' : word);
  return wordIndex >= 0 ? wordIndex : Number(word.replace(',', '.'));
};

const parseRelativeDate = (
  input: string,
  today: Date,
): DateParts | undefined => {
  const [, countText, unit] = RELATIVE_DATE.exec(input) ?? [];
  if (!countText || !unit) {
    return undefined;
  }
  const count = parseCount(countText.trim());
  const duration = /^[ym]/.test(unit)
    ? {months: unit.startsWith('y') ? count * 12 : count}
    : {days: unit.startsWith('w') ? count * 7 : count};
  return Number.isInteger(duration.months ?? duration.days)
    ? toDateParts(sub(today, duration))
    : undefined;
};

const parseNamedDate = (input: string, today: Date): DateParts | undefined => {
  switch (input) {
    case 'today':
      return toDateParts(today);
    case 'yesterday':
      return toDateParts(sub(today, {days: 1}));
    case 'last month':
      return {...toDateParts(sub(today, {months: 1})), day: undefined};
    case 'this year':
      return {year: today.getFullYear()};
    case 'last year':
      return {year: today.getFullYear() - 1};
    default:
      return undefined;
  }
};

const splitTokens = (input: string): string[] =>
  input
    .replace(WEEKDAY_PREFIX, '')
    .replace(SEASON_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/'(\d\d)$/, (_match, year) => ` ${expandYear(Number(year))}`)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/\b(\d\d?)(?:st|nd|rd|th)\b/, '$1')
    .replace(/\b(?:the|of)\b|\.$/g, '')
    .replace(/[a-z]+/g, ' $& ')
    .trim()
    .split(/[ ,./-]+/);

/** 1 to 12, or 0 when `token` does not abbreviate a month. */
const getMonthNumber = (token: string): number =>
  MONTH_NAMES.findIndex(
    name => token.length >= 3 && name.toLowerCase().startsWith(token),
  ) + 1;

/** `Y` is a full year, `N` a number of one or two digits, `M` a month's name. */
const getTokenKind = (token: string): string => {
  if (/^\d{1,4}$/.test(token)) {
    return token.length > 2 ? 'Y' : 'N';
  }
  return getMonthNumber(token) > 0 ? 'M' : '?';
};

const listAbsoluteDates = (input: string): DateParts[] => {
  const tokens = splitTokens(input);
  const [first = 0, second = 0, third = 0] = tokens.map(
    token => getMonthNumber(token) || Number(token),
  );
  const kinds = tokens.map(getTokenKind).join('');
  const trailingYear = tokens[2]?.length === 2 ? expandYear(third) : third;
  const dayFirst = {year: trailingYear, month: second, day: first};
  const monthFirst = {year: trailingYear, month: first, day: second};
  switch (kinds) {
    case 'Y':
      return [{year: first}];
    case 'NY':
    case 'MY':
      return [{year: second, month: first}];
    case 'YN':
    case 'YM':
      return [{year: first, month: second}];
    case 'YNN':
    case 'YMN':
      return [{year: first, month: second, day: third}];
    case 'NMY':
    case 'NMN':
      return [dayFirst];
    case 'MNY':
    case 'MNN':
      return [monthFirst];
    case 'NNY':
    case 'NNN':
      // `15-06-14` may also be an ISO date without its century.
      return /^\d\d-\d\d-\d\d$/.test(input)
        ? [
            dayFirst,
            monthFirst,
            {year: expandYear(first), month: second, day: third},
          ]
        : [dayFirst, monthFirst];
    default:
      return [];
  }
};

/** Every interpretation of normalized `input`; none when it is not a date. */
export const listDateParts = (
  input: string,
  today: CalendarDate,
): DateParts[] => {
  const todayDate = toLocalDate(today);
  const parts =
    parseNamedDate(input, todayDate) ?? parseRelativeDate(input, todayDate);
  return parts ? [parts] : listAbsoluteDates(input);
};
