import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {getTableRecords, groupByKey, indexById} from '../../domain/collections';
import type {Id, Table} from '../../domain/records/common';
import type {TensionReading} from '../../domain/records/tension';
import {selectBoatIdArgument} from '../rig/rig';
import type {RootState} from '../types';

const NO_READINGS: readonly TensionReading[] = [];

const initialState: Table<TensionReading> = {};

export const tensionReadingsSlice = createSlice({
  name: 'tensionReadings',
  initialState,
  reducers: {
    // Immer skips a frozen result, which halves the time on a large table.
    readingsSaved: (table, {payload}: PayloadAction<TensionReading[]>) =>
      payload.length > 0
        ? Object.freeze({...original(table), ...indexById(payload)})
        : table,
    readingsDeleted: (table, {payload}: PayloadAction<Id[]>) => {
      for (const readingId of payload) {
        delete table[readingId];
      }
    },
  },
});

export const {readingsSaved, readingsDeleted} = tensionReadingsSlice.actions;

export const selectReading = (
  state: RootState,
  readingId: Id,
): TensionReading | undefined => state.tensionReadings[readingId];

const selectAllReadings = (state: RootState): readonly TensionReading[] =>
  getTableRecords(state.tensionReadings);

const selectReadingsByComponentId = createSelector(
  [selectAllReadings],
  readings => groupByKey(readings, ({componentId}) => componentId),
);

/** In arbitrary order. */
export const selectComponentReadings = (
  state: RootState,
  componentId: Id,
): readonly TensionReading[] =>
  selectReadingsByComponentId(state).get(componentId) ?? NO_READINGS;

/** In arbitrary order. */
export const selectInspectionReadings = createSelector(
  [selectAllReadings, (_state: RootState, inspectionId: Id) => inspectionId],
  (readings, inspectionId): TensionReading[] =>
    readings.filter(reading => reading.inspectionId === inspectionId),
);

/** The name most recently given to a reading in gauge units on the boat. */
export const selectLatestGaugeName = createSelector(
  [selectAllReadings, selectBoatIdArgument],
  (readings, boatId): string | undefined => {
    let latest: TensionReading | undefined;
    for (const reading of readings) {
      const isNamed =
        reading.boatId === boatId &&
        reading.unit === 'gauge' &&
        reading.gaugeName;
      if (isNamed && reading.takenAt > (latest?.takenAt ?? '')) {
        latest = reading;
      }
    }
    return latest?.gaugeName;
  },
);
