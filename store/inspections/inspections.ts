import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {getTableRecords} from '../../domain/collections';
import {isRating} from '../../domain/condition';
import {
  listRatingHistory,
  type RatingHistoryEntry,
} from '../../domain/inspections/ratingHistory';
import type {Snapshots} from '../../domain/inspections/results';
import type {Id, Table} from '../../domain/records/common';
import type {Inspection} from '../../domain/records/inspection';
import {selectBoatIdArgument} from '../rig/rig';
import type {RootState} from '../types';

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
    getTableRecords(inspections)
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

/** The completed inspections of the component's boat. */
export const selectComponentInspections = (
  state: RootState,
  componentId: Id,
): Inspection[] =>
  selectCompletedInspections(
    state,
    state.components[componentId]?.boatId ?? '',
  );

/** One entry per completed inspection that rated the component, latest first. */
export const selectRatingHistory = createSelector(
  [
    selectComponentInspections,
    selectSnapshots,
    (_state: RootState, componentId: Id) => componentId,
  ],
  (inspections, snapshots, componentId): RatingHistoryEntry[] =>
    listRatingHistory(componentId, inspections, snapshots),
);
