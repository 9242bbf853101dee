import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {toTimestamp} from '../domain/dates';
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
    boatFindingResolved: (
      table,
      {payload}: PayloadAction<Pick<BoatFinding, 'id' | 'resolution'>>,
    ) => {
      const finding = table[payload.id];
      if (finding) {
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
        boatFindingsSlice.actions.boatFindingResolved({
          id: findingId,
          resolution: {reason, note: note.trim(), resolvedAt, sequence},
        }),
      ]),
    );
    return createSuccess(undefined);
  };
