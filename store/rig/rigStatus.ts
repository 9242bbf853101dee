import {createSelector} from '@reduxjs/toolkit';
import {
  getRatingCondition,
  getWorstCondition,
  type Condition,
} from '../../domain/condition';
import type {Table} from '../../domain/records/common';
import {
  listComponentStatuses,
  summarizeAges,
  type ComponentStatus,
} from '../../domain/rigStatus';
import {selectBoatIdArgument, selectRig} from './rig';
import {selectToday} from '../runtime';
import {selectSetting} from '../settings';
import type {RootState} from '../types';

/** The boat's active components, in display order. */
export const selectComponentStatuses = createSelector(
  [
    selectRig,
    (state: RootState) => state.latestRatings,
    selectToday,
    (state: RootState) => selectSetting(state, 'warningYears'),
  ],
  (rig, latestRatings, today, warningYears): ComponentStatus[] =>
    listComponentStatuses(
      rig?.components ?? [],
      latestRatings,
      today,
      warningYears,
    ),
);

export const selectStatusesById = createSelector(
  [selectComponentStatuses],
  (statuses): Table<ComponentStatus> =>
    Object.fromEntries(statuses.map(status => [status.component.id, status])),
);

export const selectConditionsById = createSelector(
  [selectComponentStatuses],
  (statuses): Table<Condition> =>
    Object.fromEntries(
      statuses.map(({component, condition}) => [component.id, condition]),
    ),
);

export const selectAgeSummary = createSelector(
  [selectComponentStatuses, selectToday],
  summarizeAges,
);

export const selectBoatCondition = createSelector(
  [
    selectComponentStatuses,
    (state: RootState) => state.boatFindings,
    selectBoatIdArgument,
  ],
  (statuses, boatFindings, boatId): Condition =>
    getWorstCondition([
      ...statuses.map(({condition}) => condition),
      ...Object.values(boatFindings)
        .filter(finding => finding.boatId === boatId && !finding.resolution)
        .map(({rating}) => getRatingCondition(rating)),
    ]),
);
