import {groupByKey, indexById} from '../../domain/collections';
import type {Database} from '../../domain/records/database';
import type {TensionReading} from '../../domain/records/tension';
import {sortReadings} from '../../domain/tension/readingOrder';
import {databaseReplaced} from '../../store/databaseActions';
import type {Simulation} from './simulation';

type HistoryTables = Pick<
  Database,
  'inspections' | 'photos' | 'tensionReadings'
>;

/**
 * Holds finished records outside the simulation's store. Every action copies
 * the tables that it changes, so leaving them there would take quadratic time.
 */
export interface History {
  tables: HistoryTables;
  photoCount: number;
  readingCount: number;
}

export const createHistory = (): History => ({
  tables: {inspections: {}, photos: {}, tensionReadings: {}},
  photoCount: 0,
  readingCount: 0,
});

/** The readings that a new one can be compared with: baselines and the latest. */
const listReferenceReadings = (readings: TensionReading[]): TensionReading[] =>
  [...groupByKey(readings, ({componentId}) => componentId).values()].flatMap(
    series =>
      sortReadings(series).filter(
        ({retuned}, index) =>
          retuned || index === 0 || index === series.length - 1,
      ),
  );

export const moveRecordsToHistory = (
  {dispatch, getState}: Simulation,
  history: History,
): void => {
  const state = getState();
  const {tables} = history;
  const readings = Object.values(state.tensionReadings);
  const newReadings = readings.filter(({id}) => !tables.tensionReadings[id]);
  history.readingCount += newReadings.length;
  history.photoCount += Object.keys(state.photos).length;
  Object.assign(tables.inspections, state.inspections);
  Object.assign(tables.photos, state.photos);
  Object.assign(tables.tensionReadings, indexById(newReadings));
  dispatch(
    databaseReplaced({
      ...state,
      inspections: {},
      photos: {},
      tensionReadings: indexById(listReferenceReadings(readings)),
    }),
  );
};
