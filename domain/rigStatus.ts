import {getLife, getOldestAgeYears, type Life} from './age';
import {isStay} from './componentKinds';
import {getComponentCondition, type Condition} from './condition';
import type {CalendarDate, Table} from './records/common';
import type {Component} from './records/component';
import type {LatestRating} from './records/inspection';

export interface ComponentStatus {
  component: Component;
  condition: Condition;
  life: Life;
  latestRating?: LatestRating;
}

export interface AgeSummary {
  /** The oldest stay's age. Undefined when no stay has an install date. */
  rigAgeYears?: number;
  /** True when an undated stay could make the rig older than `rigAgeYears`. */
  hasUndatedStay: boolean;
  overdue: Component[];
  nearingEndOfLife: Component[];
  unknownAge: Component[];
}

export const listComponentStatuses = (
  components: readonly Component[],
  latestRatings: Table<LatestRating>,
  today: CalendarDate,
  warningYears: number,
): ComponentStatus[] =>
  components.map(component => {
    const life = getLife(component, today, warningYears);
    const latestRating = latestRatings[component.id];
    const condition = getComponentCondition(latestRating?.rating, life);
    return {component, condition, life, latestRating};
  });

export const summarizeAges = (
  statuses: readonly Pick<ComponentStatus, 'component' | 'life'>[],
  today: CalendarDate,
): AgeSummary => {
  const listInState = (state: Life['state']): Component[] =>
    statuses
      .filter(({life}) => life.state === state)
      .map(({component}) => component);
  const stays = statuses.map(({component}) => component).filter(isStay);
  return {
    rigAgeYears: getOldestAgeYears(stays, today),
    hasUndatedStay: stays.some(stay => !stay.installDate),
    overdue: listInState('overdue'),
    nearingEndOfLife: listInState('warning'),
    unknownAge: listInState('unknown'),
  };
};
