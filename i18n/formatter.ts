// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {format} from 'date-fns/format';
import {createIntl, createIntlCache} from 'react-intl';
import type {Region} from '../device/ports/region';
import {getCalendarDate, toLocalDate} from '../domain/dates';
import type {CalendarDate, Timestamp} from '../domain/records/common';
import type {InstallDate} from '../domain/records/component';
import type {Message} from './createMessages';

type MessageValues = Record<string, string | number | boolean>;

/** English text with the region's dates and numbers, for screens and documents. */
export interface Formatter {
  region: Region;
  formatText: (message: Message, values?: MessageValues) => string;
  formatDate: (date: CalendarDate | Timestamp) => string;
  formatInstallDate: (installDate: InstallDate) => string;
  /** With exactly `fractionDigits` decimals, or up to three when omitted. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatMoney: (amount: number, currency: string) => string;
}

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR', 'VI', 'GU'];
const YEAR_FIRST_COUNTRIES = ['CN', 'HU', 'JP', 'KR', 'LT', 'SE', 'TW'];

// Every pattern is unambiguous, since a report may be read in another country.
const getDatePattern = ({countryCode}: Region): string => {
  if (MONTH_FIRST_COUNTRIES.includes(countryCode)) {
    return 'MMM d, yyyy';
  }
  return YEAR_FIRST_COUNTRIES.includes(countryCode)
    ? 'yyyy-MM-dd'
    : 'd MMM yyyy';
};

export const createFormatter = (region: Region): Formatter => {
  const cache = createIntlCache();
  const textIntl = createIntl({locale: 'en', defaultLocale: 'en'}, cache);
  const regionIntl = createIntl({locale: region.localeTag}, cache);
  const datePatterns = {
    day: getDatePattern(region),
    month: 'MMM yyyy',
    year: 'yyyy',
  };

  // Labels and dates repeat on every render, and each is parsed to format it.
  const formatLabel = weakMapMemoize((message: Message) =>
    textIntl.formatMessage(message),
  );
  const formatDay = weakMapMemoize((pattern: string, day: CalendarDate) =>
    format(toLocalDate(day), pattern),
  );

  return {
    region,
    formatText: (message, values) =>
      values ? textIntl.formatMessage(message, values) : formatLabel(message),
    formatDate: date => formatDay(datePatterns.day, getCalendarDate(date)),
    formatInstallDate: ({date, precision}) =>
      formatDay(datePatterns[precision], getCalendarDate(date)),
    formatNumber: (value, fractionDigits) =>
      regionIntl.formatNumber(value, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 3,
      }),
    formatMoney: (amount, currency) =>
      regionIntl.formatNumber(amount, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 4,
      }),
  };
};
