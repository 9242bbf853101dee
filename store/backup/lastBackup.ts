import {getTableRecords} from '../../domain/collections';
import type {Database} from '../../domain/records/database';
import {selectSetting} from '../settings';
import type {RootState} from '../types';

/** New inspections, readings, photos and quotes that warrant a reminder. */
const REMINDER_RECORD_COUNT = 25;

/** The count that `Settings.lastBackup` stores. */
export const selectWorkRecordCount = (database: Database): number =>
  getTableRecords(database.inspections).length +
  getTableRecords(database.tensionReadings).length +
  getTableRecords(database.photos).length +
  getTableRecords(database.quotes).length;

export const selectIsBackupDue = (state: RootState): boolean => {
  const backedUpCount = selectSetting(state, 'lastBackup')?.recordCount ?? 0;
  return selectWorkRecordCount(state) - backedUpCount >= REMINDER_RECORD_COUNT;
};
