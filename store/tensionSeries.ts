import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import type {Id} from '../domain/records/common';
import type {
  ReadingComparison,
  TensionReading,
} from '../domain/records/tension';
import {sortReadings} from '../domain/tension/readingOrder';
import {
  buildSeries,
  findLatestEntry,
  toReadingComparison,
  type SeriesContext,
  type SeriesEntry,
} from '../domain/tension/series';
import {selectCalibrations} from './gaugeCalibrations';
import {
  selectComponentReadings,
  selectInspectionReadings,
} from './tensionReadings';
import type {RootState} from './types';

type Readings = readonly TensionReading[];

const selectMistakenReadingIds = createSelector(
  [(state: RootState) => state.corrections],
  (corrections): ReadonlySet<Id> =>
    new Set(
      Object.values(corrections).flatMap(item => item.mistakenReadingIds),
    ),
);

export const selectSeriesContext = createSelector(
  [
    (state: RootState, componentId: Id) => state.components[componentId],
    selectCalibrations,
    selectMistakenReadingIds,
  ],
  (component, calibrations, mistakenReadingIds): SeriesContext => ({
    wireDiameter: component?.diameter,
    calibrations,
    mistakenReadingIds,
  }),
);

const areSameReadings = (left: Readings, right: Readings): boolean =>
  left === right ||
  (left.length === right.length &&
    left.every((reading, index) => reading === right[index]));

// Each component has its own context, and so its own cache: saving a reading
// rebuilds one series and leaves every other series identical.
const getSeriesBuilder = weakMapMemoize((context: SeriesContext) =>
  lruMemoize(
    (readings: Readings) => buildSeries(readings, context),
    areSameReadings,
  ),
);

/** A component's readings, oldest first, each with its change and drift. */
export const selectSeries = createSelector(
  [selectComponentReadings, selectSeriesContext],
  (readings, context): SeriesEntry[] => getSeriesBuilder(context)(readings),
);

export const selectLatestEntry = (
  state: RootState,
  componentId: Id,
): SeriesEntry | undefined => findLatestEntry(selectSeries(state, componentId));

/** What completion stores, so that later readings cannot change the report. */
export const selectReadingComparisons = (
  state: RootState,
  inspectionId: Id,
): ReadingComparison[] =>
  sortReadings(selectInspectionReadings(state, inspectionId)).flatMap(
    ({id, componentId}) => {
      const entry = selectSeries(state, componentId).find(
        ({readingId}) => readingId === id,
      );
      return entry ? [toReadingComparison(entry)] : [];
    },
  );
