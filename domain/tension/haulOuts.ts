import {getCalendarDate} from '../dates';
import type {CalendarDate} from '../records/common';
import type {Component} from '../records/component';
import type {ReadingChange} from '../records/tension';
import {getReadingChange} from './change';
import type {ComponentSeries, SeriesEntry} from './series';

/** One day's readings on one boat. */
export interface HaulOut {
  date: CalendarDate;
  readingCount: number;
}

export interface HaulOutComparisonRow {
  component: Component;
  earlier?: SeriesEntry;
  later?: SeriesEntry;
  /** Absent unless both days have a reading on the same scale. */
  change?: ReadingChange;
}

/** Latest first. */
export const listHaulOuts = (stays: readonly ComponentSeries[]): HaulOut[] => {
  const countsByDate = new Map<CalendarDate, number>();
  for (const {reading, isMistaken} of stays.flatMap(({series}) => series)) {
    if (!isMistaken) {
      const date = getCalendarDate(reading.takenAt);
      countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
    }
  }
  return [...countsByDate]
    .map(([date, readingCount]) => ({date, readingCount}))
    .sort((left, right) => (left.date < right.date ? 1 : -1));
};

/** Latest first. */
const listEntriesOnDate = (
  series: readonly SeriesEntry[],
  date: CalendarDate,
): SeriesEntry[] =>
  series
    .filter(
      ({reading, isMistaken}) =>
        !isMistaken && getCalendarDate(reading.takenAt) === date,
    )
    .reverse();

/**
 * One row per stay measured on either day, with each day's last comparable
 * reading. A replaced stay and its replacement have separate rows.
 */
export const compareHaulOuts = (
  stays: readonly ComponentSeries[],
  earlierDate: CalendarDate,
  laterDate: CalendarDate,
): HaulOutComparisonRow[] =>
  stays
    .map(({component, series}): HaulOutComparisonRow => {
      const earlierEntries = listEntriesOnDate(series, earlierDate);
      const laterEntries = listEntriesOnDate(series, laterDate);
      for (const later of laterEntries) {
        const earlier = earlierEntries.find(
          ({scaleKey}) => scaleKey === later.scaleKey,
        );
        if (earlier) {
          return {
            component,
            earlier,
            later,
            change: getReadingChange(earlier, later),
          };
        }
      }
      return {component, earlier: earlierEntries[0], later: laterEntries[0]};
    })
    .filter(({earlier, later}) => earlier ?? later);
