import {millisecondsInDay} from 'date-fns/constants';
import {formatRFC3339} from 'date-fns/formatRFC3339';
import {parseISO} from 'date-fns/parseISO';
import type {CalendarDate, Timestamp} from './records/common';

export const toTimestamp = (date: Date): Timestamp =>
  formatRFC3339(date, {fractionDigits: 3});

/** The day in the time zone where `timestamp` was recorded. */
export const getCalendarDate = (timestamp: Timestamp): CalendarDate =>
  timestamp.slice(0, 'YYYY-MM-DD'.length);

export const toCalendarDate = (date: Date): CalendarDate =>
  getCalendarDate(toTimestamp(date));

/** Local midnight of the recorded day, for date-fns arithmetic and formatting. */
export const toLocalDate = (value: CalendarDate | Timestamp): Date =>
  parseISO(getCalendarDate(value));

/** Date-only strings parse as UTC, so daylight saving cannot skew the count. */
export const countDaysBetween = (
  start: CalendarDate | Timestamp,
  end: CalendarDate | Timestamp,
): number =>
  (Date.parse(getCalendarDate(end)) - Date.parse(getCalendarDate(start))) /
  millisecondsInDay;

/** Ascending order. Timestamps have differing offsets, so text order is wrong. */
export const compareTimestamps = (left: Timestamp, right: Timestamp): number =>
  Date.parse(left) - Date.parse(right);
