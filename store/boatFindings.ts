import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {compareTimestamps, toTimestamp} from '../domain/dates';
import {getBoatDefectKey} from '../domain/inspections/findings';
import {TEXT_LIMITS, type Id, type Table} from '../domain/records/common';
import {
  RERATE_REASONS,
  type BoatFinding,
  type RerateReason,
} from '../domain/records/inspection';
import {createFailure, createSuccess, type Result} from '../domain/result';
import {selectNextSequence, sequenceAllocated} from './counters';
import {transactionCommitted} from './databaseActions';
import type {AppThunk, RootState} from './types';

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

export const {boatFindingOpened} = boatFindingsSlice.actions;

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

interface ResolutionInput {
  findingId: Id;
  reason: RerateReason;
  note?: string;
}

type ResolutionError = 'findingNotOpen' | 'reasonRequired' | 'textTooLong';

export const resolveBoatFinding =
  ({
    findingId,
    reason,
    note = '',
  }: ResolutionInput): AppThunk<Result<void, ResolutionError>> =>
  (dispatch, getState, {device}) => {
    const finding = selectBoatFinding(getState(), findingId);
    if (!finding || finding.resolution) {
      return createFailure('findingNotOpen');
    }
    if (!RERATE_REASONS.includes(reason)) {
      return createFailure('reasonRequired');
    }
    if (note.length > TEXT_LIMITS.note) {
      return createFailure('textTooLong');
    }
    const sequence = selectNextSequence(getState());
    const resolvedAt = toTimestamp(device.clock.getNow());
    dispatch(
      transactionCommitted([
        sequenceAllocated(sequence),
        boatFindingsSlice.actions.boatFindingsResolved({
          ids: selectDefectRecords(getState(), findingId).map(({id}) => id),
          resolution: {reason, note: note.trim(), resolvedAt, sequence},
        }),
      ]),
    );
    return createSuccess(undefined);
  };
