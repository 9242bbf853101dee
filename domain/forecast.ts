import {addMonths} from 'date-fns/addMonths';
import {getAgeYears, getFirstDateAtAge, type KnownLife} from './age';
import {groupByKey} from './collections';
import {isStay} from './componentKinds';
import {countDaysBetween, toCalendarDate, toLocalDate} from './dates';
import {countItems} from './inspections/itemCounts';
import type {CalendarDate, Timestamp} from './records/common';
import type {Component, InstallDate} from './records/component';
import type {Inspection} from './records/inspection';
import type {ComponentStatus} from './rigStatus';

export const INSPECTION_SCHEDULES = [
  {templateId: 'seasonal', intervalMonths: 6},
  {templateId: 'annual', intervalMonths: 12},
] as const;

/** Only an inspection that checked most of its items moves the next due date. */
export const isMostlyChecked = ({answers}: Inspection): boolean => {
  const {checked, notChecked} = countItems(answers);
  return checked > notChecked;
};

export const addCalendarMonths = (
  date: CalendarDate | Timestamp,
  monthCount: number,
): CalendarDate => toCalendarDate(addMonths(toLocalDate(date), monthCount));

const getYear = (date: CalendarDate): number => toLocalDate(date).getFullYear();

const getMonthAtAge = (
  installDate: InstallDate,
  ageYears: number,
): InstallDate => ({
  date: getFirstDateAtAge(installDate, ageYears),
  precision: 'month',
});

const compareDates = (left: InstallDate, right: InstallDate): number =>
  countDaysBetween(right.date, left.date);

export interface AgeLimitStatus {
  reached: Component[];
  undated: Component[];
  /** When the oldest dated stay reaches, or reached, the limit. */
  firstDate?: InstallDate;
}

/** An insurer's age limit applies to stays, as rig age does. */
export const getAgeLimitStatus = (
  components: readonly Component[],
  limitYears: number,
  today: CalendarDate,
): AgeLimitStatus => {
  const stays = components.filter(isStay);
  const [oldestDate] = stays
    .flatMap(({installDate}) => installDate ?? [])
    .sort(compareDates);
  return {
    reached: stays.filter(
      ({installDate}) =>
        installDate && getAgeYears(installDate, today) >= limitYears,
    ),
    undated: stays.filter(({installDate}) => !installDate),
    firstDate: oldestDate && getMonthAtAge(oldestDate, limitYears),
  };
};

/** The stays, or the other components, that reach end of life in one year. */
export interface ForecastGroup {
  key: string;
  components: Component[];
  /** With `life`: that of the component that is due first. */
  endDate: InstallDate;
  life: KnownLife;
}

/** Soonest first. Overdue and undated components have no future end date. */
export const listForecastGroups = (
  statuses: readonly ComponentStatus[],
): ForecastGroup[] => {
  const entries = statuses
    .flatMap(({component, life}) => {
      const {installDate, lifespanYears} = component;
      return installDate && (life.state === 'fine' || life.state === 'warning')
        ? {component, life, endDate: getMonthAtAge(installDate, lifespanYears)}
        : [];
    })
    .sort((left, right) => compareDates(left.endDate, right.endDate));
  const entriesByKey = groupByKey(entries, ({component, life, endDate}) =>
    [getYear(endDate.date), life.state, isStay(component)].join('/'),
  );
  return [...entriesByKey].flatMap(([key, groupEntries]) => {
    const [first] = groupEntries;
    const components = groupEntries.map(({component}) => component);
    return first
      ? {key, components, endDate: first.endDate, life: first.life}
      : [];
  });
};

// Five labels fit at 320 dp with large text.
const AXIS_INTERVAL_COUNT = 5;
const MAX_YEARS_PER_INTERVAL = 5;

export interface YearAxis {
  /** The first year of each of the equal intervals. */
  tickYears: number[];
  /** From 0 to 1. A date outside the axis is clamped. */
  getPosition: (date: CalendarDate) => number;
}

/** Starts on 1 January of the current year and spans 5 to 25 years. */
export const createYearAxis = (
  groups: readonly ForecastGroup[],
  today: CalendarDate,
): YearAxis => {
  const firstYear = getYear(today);
  const lastYear = Math.max(
    firstYear,
    ...groups.map(({endDate}) => getYear(endDate.date)),
  );
  const yearsPerInterval = Math.min(
    MAX_YEARS_PER_INTERVAL,
    Math.ceil((lastYear - firstYear + 1) / AXIS_INTERVAL_COUNT),
  );
  const start = `${firstYear}-01-01`;
  const end = `${firstYear + yearsPerInterval * AXIS_INTERVAL_COUNT}-01-01`;
  const dayCount = countDaysBetween(start, end);
  return {
    tickYears: Array.from(
      {length: AXIS_INTERVAL_COUNT},
      (_, index) => firstYear + index * yearsPerInterval,
    ),
    getPosition: date =>
      Math.min(1, Math.max(0, countDaysBetween(start, date) / dayCount)),
  };
};
