import {parseInstallDate} from '../domain/input/date';
import {createFormatter} from './formatter';

const createRegionFormatter = localeTag =>
  createFormatter({localeTag, countryCode: localeTag.slice(-2)});

test.each([
  ['en-GB', '3 May 2027'],
  ['en-US', 'May 3, 2027'],
  ['sv-SE', '2027-05-03'],
])('%s formats a date as %s', (localeTag, expected) => {
  expect(createRegionFormatter(localeTag).formatDate('2027-05-03')).toBe(
    expected,
  );
});

test('a timestamp keeps the day of the time zone where it was recorded', () => {
  expect(
    createRegionFormatter('en-GB').formatDate('2027-05-03T00:30:00.000+13:00'),
  ).toBe('3 May 2027');
});

test('numbers use the separators of the region', () => {
  expect(createRegionFormatter('de-DE').formatNumber(1234.5, 1)).toBe(
    '1.234,5',
  );
});

test.each(['GB', 'US', 'SE'])(
  'a date formatted for %s parses back',
  countryCode => {
    const installDate = {date: '2015-04-03', precision: 'day'};
    const {formatInstallDate} = createFormatter({localeTag: 'en', countryCode});
    expect(
      parseInstallDate(formatInstallDate(installDate), '2026-01-01').value,
    ).toEqual(installDate);
  },
);
