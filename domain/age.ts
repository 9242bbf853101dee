import {addDays} from 'date-fns/addDays';
import {countDaysBetween, toCalendarDate, toLocalDate} from './dates';
import type {CalendarDate, Timestamp} from './records/common';
import type {Component, InstallDate, Material} from './records/component';

/** Material `other` has no default: the owner supplies its lifespan. */
export const DEFAULT_LIFESPAN_YEARS: Record<
  Exclude<Material, 'other'>,
  number
> = {wire1x19: 12, rod: 15, dyneema: 8, pbo: 5, stainlessHardware: 20};

export const LIFESPAN_RANGE_YEARS = {min: 1, max: 100};

/** The owner's own lifespan, or else the material's default. */
export const resolveLifespan = (
  material: Material,
  customLifespanYears: number | undefined,
): Pick<Component, 'lifespanYears' | 'hasCustomLifespan'> => {
  if (customLifespanYears !== undefined) {
    return {lifespanYears: customLifespanYears, hasCustomLifespan: true};
  }
  if (material === 'other') {
    throw new Error(
      'customLifespanYears is required when material is "other".',
    );
  }
  return {
    lifespanYears: DEFAULT_LIFESPAN_YEARS[material],
    hasCustomLifespan: false,
  };
};

/** Keeps a known age that `edited` changes, so no edit hides an overdue part. */
export const recordLifeRevision = (
  {installDate, lifespanYears, lifeRevisions = []}: Component,
  edited: Component,
  revisedAt: Timestamp,
): Component => {
  const isUnchanged =
    installDate?.date === edited.installDate?.date &&
    lifespanYears === edited.lifespanYears;
  if (!installDate || isUnchanged) {
    return edited;
  }
  const revision = {revisedAt, installDate, lifespanYears};
  return {...edited, lifeRevisions: [...lifeRevisions, revision]};
};

const DAYS_PER_YEAR = 365.25;

export interface KnownLife {
  state: 'fine' | 'warning' | 'overdue';
  ageYears: number;
  /** Zero or negative when overdue. */
  remainingYears: number;
}

export type Life = KnownLife | {state: 'unknown'};

// A clock set before the install date must not add life.
const getAgeTenths = (installDate: InstallDate, today: CalendarDate): number =>
  Math.round(
    (Math.max(0, countDaysBetween(installDate.date, today)) * 10) /
      DAYS_PER_YEAR,
  );

export const getAgeYears = (
  installDate: InstallDate,
  today: CalendarDate,
): number => getAgeTenths(installDate, today) / 10;

/** The first day on which `getAgeYears` rounds to `ageYears`. */
export const getFirstDateAtAge = (
  {date}: InstallDate,
  ageYears: number,
): CalendarDate => {
  const dayCount = Math.ceil(((ageYears * 10 - 0.5) * DAYS_PER_YEAR) / 10);
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
};

/** Works in whole tenths, so the state always agrees with the displayed years. */
export const getLife = (
  component: Pick<Component, 'installDate' | 'lifespanYears'>,
  today: CalendarDate,
  warningYears: number,
): Life => {
  if (!component.installDate) {
    return {state: 'unknown'};
  }
  const ageTenths = getAgeTenths(component.installDate, today);
  const remainingTenths = component.lifespanYears * 10 - ageTenths;
  const years = {
    ageYears: ageTenths / 10,
    remainingYears: remainingTenths / 10,
  };
  if (remainingTenths <= 0) {
    return {state: 'overdue', ...years};
  }
  return {
    state: remainingTenths <= warningYears * 10 ? 'warning' : 'fine',
    ...years,
  };
};

/** Undefined when no component has an install date. */
export const getOldestAgeYears = (
  components: readonly Pick<Component, 'installDate'>[],
  today: CalendarDate,
): number | undefined => {
  const ages = components.flatMap(({installDate}) =>
    installDate ? [getAgeYears(installDate, today)] : [],
  );
  return ages.length > 0 ? Math.max(...ages) : undefined;
};
