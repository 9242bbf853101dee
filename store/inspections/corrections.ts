import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {compareTimestamps, toTimestamp} from '../../domain/dates';
import {isBlank} from '../../domain/input/text';
import {TEXT_LIMITS, type Id, type Table} from '../../domain/records/common';
import type {Correction, Inspection} from '../../domain/records/inspection';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import type {AppThunk, RootState} from '../types';

const initialState: Table<Correction> = {};

// Append-only, like the inspections that corrections refer to.
export const correctionsSlice = createSlice({
  name: 'corrections',
  initialState,
  reducers: {
    correctionAdded: (table, {payload}: PayloadAction<Correction>) => {
      table[payload.id] ??= payload;
    },
  },
});

/** Oldest first. */
export const selectCorrections = createSelector(
  [
    (state: RootState) => state.corrections,
    (_state: RootState, inspectionId: Id) => inspectionId,
  ],
  (corrections, inspectionId): Correction[] =>
    Object.values(corrections)
      .filter(correction => correction.inspectionId === inspectionId)
      .sort(
        (left, right) =>
          compareTimestamps(left.createdAt, right.createdAt) ||
          (left.id < right.id ? -1 : 1),
      ),
);

export const selectMistakenReadingIds = createSelector(
  [(state: RootState) => state.corrections],
  (corrections): ReadonlySet<Id> =>
    new Set(
      Object.values(corrections).flatMap(
        ({mistakenReadingIds}) => mistakenReadingIds,
      ),
    ),
);

interface CorrectionInput {
  inspectionId: Id;
  itemId?: string;
  note: string;
  mistakenReadingIds?: Id[];
}

type CorrectionError =
  | 'inspectionNotFound'
  | 'itemNotFound'
  | 'readingNotFound'
  | 'noteRequired'
  | 'textTooLong';

const findCorrectionError = (
  state: RootState,
  {answers}: Inspection,
  {inspectionId, itemId, note, mistakenReadingIds = []}: CorrectionInput,
): CorrectionError | undefined => {
  if (
    itemId !== undefined &&
    !answers.some(answer => answer.itemId === itemId)
  ) {
    return 'itemNotFound';
  }
  const hasForeignReading = mistakenReadingIds.some(
    id => state.tensionReadings[id]?.inspectionId !== inspectionId,
  );
  if (hasForeignReading) {
    return 'readingNotFound';
  }
  if (isBlank(note)) {
    return 'noteRequired';
  }
  return note.length > TEXT_LIMITS.note ? 'textTooLong' : undefined;
};

export const addCorrection =
  (input: CorrectionInput): AppThunk<Result<Id, CorrectionError>> =>
  (dispatch, getState, {device}) => {
    const inspection = getState().inspections[input.inspectionId];
    if (!inspection) {
      return createFailure('inspectionNotFound');
    }
    const error = findCorrectionError(getState(), inspection, input);
    if (error) {
      return createFailure(error);
    }
    const id = device.ids.createId();
    dispatch(
      correctionsSlice.actions.correctionAdded({
        id,
        boatId: inspection.boatId,
        inspectionId: inspection.id,
        itemId: input.itemId,
        note: input.note.trim(),
        createdAt: toTimestamp(device.clock.getNow()),
        mistakenReadingIds: input.mistakenReadingIds ?? [],
      }),
    );
    return createSuccess(id);
  };
