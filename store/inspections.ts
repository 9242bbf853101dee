import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isRating} from '../domain/condition';
import {
  listRatingHistory,
  type RatingHistoryEntry,
} from '../domain/inspections/ratingHistory';
import type {Snapshots} from '../domain/inspections/results';
import type {Id, Table} from '../domain/records/common';
import type {Inspection} from '../domain/records/inspection';
import {selectBoatIdArgument} from './rig';
import type {RootState} from './types';

const initialState: Table<Inspection> = {};

// Append-only: no action changes or removes a completed inspection.
export const inspectionsSlice = createSlice({
  name: 'inspections',
  initialState,
  reducers: {
    inspectionCompleted: (table, {payload}: PayloadAction<Inspection>) => {
      table[payload.id] ??= payload;
    },
  },
});

export const {inspectionCompleted} = inspectionsSlice.actions;

export const selectInspection = (
  state: RootState,
  inspectionId: Id,
): Inspection | undefined => state.inspections[inspectionId];

export const selectSnapshots = createSelector(
  [
    (state: RootState) => state.rigSnapshots,
    (state: RootState) => state.checklistSnapshots,
  ],
  (rigSnapshots, checklistSnapshots): Snapshots => ({
    rigSnapshots,
    checklistSnapshots,
  }),
);

/** Newest first by completion order. Includes quick ratings. */
export const selectCompletedInspections = createSelector(
  [(state: RootState) => state.inspections, selectBoatIdArgument],
  (inspections, boatId): Inspection[] =>
    Object.values(inspections)
      .filter(inspection => inspection.boatId === boatId)
      .sort((left, right) => right.sequence - left.sequence),
);

/** By template id. An inspection that checked no item does not count. */
export const selectLastCompletions = createSelector(
  [selectCompletedInspections],
  (inspections): Record<string, Inspection> => {
    const lastCompletions: Record<string, Inspection> = {};
    for (const inspection of inspections) {
      if (
        !lastCompletions[inspection.templateId] &&
        inspection.answers.some(({rating}) => isRating(rating))
      ) {
        lastCompletions[inspection.templateId] = inspection;
      }
    }
    return lastCompletions;
  },
);

/** One entry per completed inspection that rated the component, latest first. */
export const selectRatingHistory = createSelector(
  [
    (state: RootState) => state.inspections,
    selectSnapshots,
    (state: RootState, componentId: Id) =>
      state.components[componentId]?.boatId,
    (_state: RootState, componentId: Id) => componentId,
  ],
  (inspections, snapshots, boatId, componentId): RatingHistoryEntry[] =>
    listRatingHistory(
      componentId,
      Object.values(inspections).filter(
        inspection => inspection.boatId === boatId,
      ),
      snapshots,
    ),
);
