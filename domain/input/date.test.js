import {listDateCandidates, parseCalendarDate, parseInstallDate} from './date';

const TODAY = '2027-05-03';

describe('parseInstallDate', () => {
  test.each([
    '2015',
    'c. 2015',
    'c2015',
    'circa 2015',
    '~2015',
    '2015?',
    '2015-ish',
    '’15',
    'Summer 2015',
    '２０１５',
    ' 2015\n',
  ])('reads %j as the year 2015', text => {
    expect(parseInstallDate(text, TODAY).value).toEqual({
      date: '2015-01-01',
      precision: 'year',
    });
  });

  test.each([
    'Jun 2015',
    '6/2015',
    '2015-06',
    '06.2015',
    'JUNE, 2015',
    'Jun. ’15',
    'June\u00a0of 2015',
    '2015 June',
    'about jun2015',
  ])('reads %j as June 2015', text => {
    expect(parseInstallDate(text, TODAY).value).toEqual({
      date: '2015-06-01',
      precision: 'month',
    });
  });

  test.each([
    '2015-06-14',
    '14.6.2015',
    '6/14/2015',
    '14 june 2015',
    '14. 6. 2015.',
    '14/6/15',
    '14-Jun-15',
    '14JUN2015',
    'the 14th of June, 2015',
    'Sunday, June 14th, 2015',
    '2015/6/14',
    '20150614',
    '2015–06–14',
    '2015-06-14T23:30:00Z',
    '6/14/2015 9:05\u202fPM',
    '\u200e14/\u200e06/\u200e2015',
  ])('reads %j as 14 June 2015', text => {
    expect(parseInstallDate(text, TODAY).value).toEqual({
      date: '2015-06-14',
      precision: 'day',
    });
  });

  test.each([
    ['10 years ago', '2017-05-03'],
    ['about ten yrs ago', '2017-05-03'],
    ['10 years old', '2017-05-03'],
    ['a year ago', '2026-05-03'],
    ['2,5 years ago', '2024-11-03'],
    ['18 months ago', '2025-11-03'],
    ['2 weeks ago', '2027-04-19'],
    ['3 days ago', '2027-04-30'],
    ['Today', '2027-05-03'],
    ['yesterday', '2027-05-02'],
    ['last month', '2027-04-01'],
    ['this year', '2027-01-01'],
    ['last year', '2026-01-01'],
  ])('counts %j back from today to %s', (text, expectedDate) => {
    expect(parseInstallDate(text, TODAY).value.date).toBe(expectedDate);
  });

  test.each(['', '  ', 'unknown', 'Don’t know', '?', 'N/A'])(
    'reads %j as an unknown date',
    text => {
      expect(parseInstallDate(text, TODAY)).toStrictEqual({
        ok: true,
        value: undefined,
      });
    },
  );

  test.each([
    ['31/2/2015', 'nonexistent'],
    ['29 Feb 2015', 'nonexistent'],
    ['0/2015', 'nonexistent'],
    ['205', 'tooEarly'],
    ['14/6/2', 'tooEarly'],
    ['4 May 2027', 'future'],
    ['6/14/2030', 'future'],
    ['2028', 'future'],
    ['03/04/2015', 'ambiguous'],
    ['15-06-14', 'ambiguous'],
    ['Jun 15', 'notADate'],
    ['2014-2015', 'notADate'],
    ['-2015', 'notADate'],
    ['10', 'notADate'],
    ['many years ago', 'notADate'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseInstallDate(text, TODAY)).toEqual({ok: false, error});
  });

  test('accepts a date whose day and month are equal', () => {
    expect(parseInstallDate('4/4/2015', TODAY).value.date).toBe('2015-04-04');
  });

  test('ignores an interpretation that is in the future', () => {
    expect(parseInstallDate('1/8/2027', TODAY).value.date).toBe('2027-01-08');
  });
});

test('listDateCandidates offers both interpretations of 03/04/2015', () => {
  const dates = listDateCandidates('03/04/2015', TODAY).map(({date}) => date);
  expect(dates).toEqual(['2015-04-03', '2015-03-04']);
});

describe('parseCalendarDate', () => {
  test('returns the day', () => {
    expect(parseCalendarDate('1st Sept 2026', TODAY).value).toBe('2026-09-01');
  });

  test.each(['', '2015', 'Jun 2015'])('refuses %j for having no day', text => {
    expect(parseCalendarDate(text, TODAY).error).toBe('dayRequired');
  });
});
