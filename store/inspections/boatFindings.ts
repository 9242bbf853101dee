import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {compareTimestamps} from '../../domain/dates';
import {getBoatDefectKey} from '../../domain/inspections/findings';
import type {Id, Table} from '../../domain/records/common';
import type {BoatFinding} from '../../domain/records/inspection';
import type {RootState} from '../types';

const initialState: Table<BoatFinding> = {};

export const boatFindingsSlice = createSlice({
  name: 'boatFindings',
  initialState,
  reducers: {
    boatFindingOpened: (table, {payload}: PayloadAction<BoatFinding>) => {
      table[payload.id] ??= payload;
    },
    boatFindingsResolved: (
      table,
      {payload}: PayloadAction<{ids: Id[]} & Pick<BoatFinding, 'resolution'>>,
    ) => {
      for (const finding of payload.ids.flatMap(id => table[id] ?? [])) {
        finding.resolution ??= payload.resolution;
      }
    },
  },
});

export const {boatFindingOpened, boatFindingsResolved} =
  boatFindingsSlice.actions;

export const selectBoatFinding = (
  state: RootState,
  findingId: Id,
): BoatFinding | undefined => state.boatFindings[findingId];

/** The finding and its repeats, which close together. Newest first. */
export const selectDefectRecords = createSelector(
  [(state: RootState) => state.boatFindings, selectBoatFinding],
  (findings, finding): BoatFinding[] =>
    Object.values(findings)
      .filter(
        record =>
          record.boatId === finding?.boatId &&
          record.resolution?.sequence === finding.resolution?.sequence &&
          getBoatDefectKey(record) === getBoatDefectKey(finding),
      )
      .sort((left, right) => compareTimestamps(right.openedAt, left.openedAt)),
);
