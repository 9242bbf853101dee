import {createSelector} from '@reduxjs/toolkit';
import type {Database} from '../../domain/records/database';
import {selectSetting} from '../settings';
import type {RootState} from '../types';

/** New inspections, readings, photos and quotes that warrant a reminder. */
const REMINDER_RECORD_COUNT = 25;

/** The count that `Settings.lastBackup` stores. */
export const selectWorkRecordCount = createSelector(
  [
    (database: Database) => database.inspections,
    (database: Database) => database.tensionReadings,
    (database: Database) => database.photos,
    (database: Database) => database.quotes,
  ],
  (...tables): number =>
    tables.reduce((count, table) => count + Object.keys(table).length, 0),
);

export const selectIsBackupDue = (state: RootState): boolean => {
  const backedUpCount = selectSetting(state, 'lastBackup')?.recordCount ?? 0;
  return selectWorkRecordCount(state) - backedUpCount >= REMINDER_RECORD_COUNT;
};
