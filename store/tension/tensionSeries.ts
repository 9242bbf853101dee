import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {
  ReadingComparison,
  TensionReading,
} from '../../domain/records/tension';
import {sortReadings} from '../../domain/tension/readingOrder';
import {
  buildSeries,
  findComparison,
  type ComponentSeries,
  type SeriesContext,
  type SeriesEntry,
} from '../../domain/tension/series';
import {selectMistakenReadingIds} from '../inspections/corrections';
import {selectCalibrations} from './gaugeCalibrations';
import {
  selectComponentReadings,
  selectInspectionReadings,
} from './tensionReadings';
import type {RootState} from '../types';

type Readings = readonly TensionReading[];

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

const createComponentSeries = weakMapMemoize(
  (component: Component, series: SeriesEntry[]): ComponentSeries => ({
    component,
    series,
  }),
);

/** A new array of memoized items: subscribe to it with `shallowEqual`. */
export const listComponentSeries = (
  state: RootState,
  components: readonly Component[],
): ComponentSeries[] =>
  components.map(component =>
    createComponentSeries(component, selectSeries(state, component.id)),
  );

export const listComparisons = (
  state: RootState,
  readings: Readings,
): ReadingComparison[] =>
  sortReadings(readings).flatMap(
    ({id, componentId}) =>
      findComparison(selectSeries(state, componentId), id) ?? [],
  );

/** What completion stores, so that later readings cannot change the report. */
export const selectReadingComparisons = (
  state: RootState,
  inspectionId: Id,
): ReadingComparison[] =>
  listComparisons(state, selectInspectionReadings(state, inspectionId));
