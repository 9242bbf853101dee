import {parseISO} from 'date-fns/parseISO';
import {getCalendarDate, toCalendarDate, toTimestamp} from '../dates';
import type {CalendarDate, Timestamp} from '../records/common';
import type {TensionReading} from '../records/tension';

const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss.SSS'.length;

/** Oldest first, by recorded local time, so the order agrees with the dates shown. */
export const sortReadings = (
  readings: readonly TensionReading[],
): TensionReading[] =>
  [...readings].sort((left, right) => {
    if (left.takenAt === right.takenAt) {
      return left.id < right.id ? -1 : 1;
    }
    return left.takenAt < right.takenAt ? -1 : 1;
  });

/** A time on `date` that sorts after each of `readings` taken on that day. */
export const getNextTakenAt = (
  readings: readonly TensionReading[],
  date: CalendarDate,
  now: Date,
): Timestamp => {
  const takenAt = toTimestamp(
    date === toCalendarDate(now) ? now : parseISO(`${date}T12:00`),
  );
  const lastReading = sortReadings(
    readings.filter(
      reading =>
        reading.takenAt >= takenAt && getCalendarDate(reading.takenAt) === date,
    ),
  ).at(-1);
  if (!lastReading) {
    return takenAt;
  }
  const lastTime = parseISO(lastReading.takenAt.slice(0, LOCAL_TIME_LENGTH));
  return toTimestamp(new Date(lastTime.getTime() + 1));
};
