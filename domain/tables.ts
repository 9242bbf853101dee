import {createTable} from './collections';
import type {Id, Table} from './records/common';
import type {Database, TableName} from './records/database';
import {listPhotoFileNames} from './records/photo';

/** The fields that code working across all tables can rely on. */
export interface AnyRecord {
  id: Id;
  boatId?: Id;
}

export type RecordOf<TName extends TableName> = Database[TName][Id];

export const EMPTY_DATABASE: Database = {
  boats: {},
  masts: {},
  components: {},
  openInspections: {},
  draftAnswers: {},
  inspections: {},
  rigSnapshots: {},
  checklistSnapshots: {},
  corrections: {},
  latestRatings: {},
  boatFindings: {},
  insurerForms: {},
  tensionReadings: {},
  tensionDrafts: {},
  gaugeCalibrations: {},
  photos: {},
  parts: {},
  quotes: {},
  settings: {},
  counters: {},
};

export const TABLE_NAMES = Object.keys(EMPTY_DATABASE) as TableName[];

export const mapTables = <TValue>(
  getValue: (tableName: TableName) => TValue,
): Record<TableName, TValue> =>
  Object.fromEntries(
    TABLE_NAMES.map(tableName => [tableName, getValue(tableName)]),
  ) as Record<TableName, TValue>;

export const listRecords = <TName extends TableName>(
  database: Database,
  tableName: TName,
): RecordOf<TName>[] => Object.values(database[tableName]);

/** `getRecords` must return the record type of `tableName`. */
export const createDatabase = (
  getRecords: (tableName: TableName) => readonly AnyRecord[],
): Database =>
  mapTables<Table<AnyRecord>>(tableName =>
    createTable(getRecords(tableName)),
  ) as Database;

/** Compares tables by reference. */
export const isSameDatabase = (left: Database, right: Database): boolean =>
  TABLE_NAMES.every(tableName => left[tableName] === right[tableName]);

export const omitBoat = (database: Database, boatId: Id): Database =>
  createDatabase(tableName => {
    if (tableName === 'settings') {
      return listRecords(database, tableName).map(settings =>
        settings.currentBoatId === boatId
          ? {...settings, currentBoatId: undefined}
          : settings,
      );
    }
    return listRecords(database, tableName).filter(
      (record: AnyRecord) =>
        (tableName === 'boats' ? record.id : record.boatId) !== boatId,
    );
  });

export const collectPhotoFileNames = (database: Database): Set<string> =>
  new Set(Object.values(database.photos).flatMap(listPhotoFileNames));

/** False when there are only settings, which are not worth a local copy. */
export const hasOwnerRecords = (database: Database): boolean =>
  [
    database.boats,
    database.parts,
    database.insurerForms,
    database.gaugeCalibrations,
  ].some(table => Object.keys(table).length > 0);
