import type {StoragePort} from '../../device/ports/storage';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {
  createDatabase,
  mapTables,
  TABLE_NAMES,
  type AnyRecord,
} from '../../domain/tables';
import {FORMAT_VERSION, migrateTables} from './formatVersion';
import {isJsonObject, isVersionNumber, parseJson} from './json';
import {
  countRecords,
  EMPTY_LAYOUT,
  HEAD_KEY,
  ROW_KEYS,
  updateLayout,
  type RowLayout,
} from './rowLayout';

export type ReadProblem =
  | 'readFailed'
  | 'damagedRow'
  | 'missingRow'
  | 'migrationFailed'
  | 'newerFormat';

export interface StoredLayout {
  layout: RowLayout;
  /** `outdated` means that the rows in storage predate a migration. */
  status: 'empty' | 'outdated' | 'current';
}

type RowTexts = Record<string, string | null>;

export const STORAGE_KEYS = [HEAD_KEY, ...Object.values(ROW_KEYS).flat()];

export const isRecordList = (value: unknown): value is AnyRecord[] =>
  Array.isArray(value) && value.every(record => typeof record?.id === 'string');

const requireRecordList = (value: unknown): AnyRecord[] => {
  if (!isRecordList(value)) {
    throw new TypeError('Expected an array of records with string ids.');
  }
  return value;
};

const parseRows = (rowTexts: RowTexts): RowLayout['rows'] | undefined => {
  try {
    return mapTables(tableName =>
      ROW_KEYS[tableName].map(key => ({
        key,
        records: requireRecordList(JSON.parse(rowTexts[key] ?? '[]')),
      })),
    );
  } catch {
    return undefined;
  }
};

const buildLayout = (
  rows: RowLayout['rows'],
  version: number,
): Result<StoredLayout, ReadProblem> => {
  const tables = mapTables(name => rows[name].flatMap(row => row.records));
  if (version === FORMAT_VERSION) {
    const database = createDatabase(name => tables[name]);
    return createSuccess({layout: {database, rows}, status: 'current'});
  }
  try {
    const migrated = migrateTables(tables, version);
    const database = createDatabase(name => requireRecordList(migrated[name]));
    const layout = updateLayout(EMPTY_LAYOUT, database);
    return createSuccess({layout, status: 'outdated'});
  } catch {
    return createFailure('migrationFailed');
  }
};

const parseLayout = (rowTexts: RowTexts): Result<StoredLayout, ReadProblem> => {
  if (Object.values(rowTexts).every(text => text === null)) {
    return createSuccess({layout: EMPTY_LAYOUT, status: 'empty'});
  }
  const headText = rowTexts[HEAD_KEY];
  if (!headText) {
    return createFailure('missingRow');
  }
  const head = parseJson(headText);
  if (!isJsonObject(head) || !isVersionNumber(head.version)) {
    return createFailure('damagedRow');
  }
  if (head.version > FORMAT_VERSION) {
    return createFailure('newerFormat');
  }
  const {recordCounts} = head;
  const rows = parseRows(rowTexts);
  if (!rows || !isJsonObject(recordCounts)) {
    return createFailure('damagedRow');
  }
  const isComplete = TABLE_NAMES.every(
    name => countRecords(rows[name]) === (recordCounts[name] ?? 0),
  );
  return isComplete
    ? buildLayout(rows, head.version)
    : createFailure('missingRow');
};

export const readLayout = (
  storage: StoragePort,
): Promise<Result<StoredLayout, ReadProblem>> =>
  storage
    .getMany(STORAGE_KEYS)
    .then(parseLayout, () => createFailure('readFailed'));
