import {getTableRecords} from '../../domain/collections';
import type {Table} from '../../domain/records/common';
import type {Database, TableName} from '../../domain/records/database';
import {
  EMPTY_DATABASE,
  mapTables,
  TABLE_NAMES,
  type AnyRecord,
} from '../../domain/tables';

/**
 * Storage rows per table. The total must stay below 999, the limit of one atomic
 * write. A count can grow without a migration, but must never shrink.
 */
const ROW_COUNTS: Record<TableName, number> = {
  boats: 4,
  masts: 4,
  components: 32,
  openInspections: 8,
  draftAnswers: 96,
  inspections: 224,
  rigSnapshots: 96,
  checklistSnapshots: 48,
  corrections: 16,
  latestRatings: 8,
  boatFindings: 8,
  insurerForms: 16,
  tensionReadings: 64,
  tensionDrafts: 4,
  gaugeCalibrations: 2,
  photos: 64,
  parts: 8,
  quotes: 128,
  settings: 1,
  counters: 1,
};

export const HEAD_KEY = 'head';

export const ROW_KEYS = mapTables(tableName =>
  Array.from(
    {length: ROW_COUNTS[tableName]},
    (_, rowIndex) => `${tableName}/${rowIndex}`,
  ),
);

export interface Row {
  key: string;
  records: readonly AnyRecord[];
}

/** A database, and the storage row that holds each of its records. */
export interface RowLayout {
  database: Database;
  rows: Record<TableName, Row[]>;
}

export const EMPTY_LAYOUT: RowLayout = {
  database: EMPTY_DATABASE,
  rows: mapTables(tableName =>
    ROW_KEYS[tableName].map(key => ({key, records: []})),
  ),
};

export const countRecords = (rows: Row[]): number =>
  rows.reduce((recordCount, row) => recordCount + row.records.length, 0);

/** Applies updates and deletions. Returns `row` itself when it has none. */
const refreshRow = (row: Row, table: Table<AnyRecord>): Row =>
  row.records.every(record => table[record.id] === record)
    ? row
    : {key: row.key, records: row.records.flatMap(({id}) => table[id] ?? [])};

/** Puts each record in the shortest row, which bounds the size of every row. */
const insertRecords = (rows: Row[], records: AnyRecord[]): Row[] => {
  const rowLengths = rows.map(row => row.records.length);
  const insertions = rows.map((): AnyRecord[] => []);
  for (const record of records) {
    const minLength = Math.min(...rowLengths);
    const rowIndex = rowLengths.indexOf(minLength);
    rowLengths[rowIndex] = minLength + 1;
    insertions[rowIndex]?.push(record);
  }
  return rows.map((row, rowIndex) => {
    const inserted = insertions[rowIndex];
    return inserted?.length
      ? {key: row.key, records: [...row.records, ...inserted]}
      : row;
  });
};

const updateRows = (
  rows: Row[],
  previousTable: Table<AnyRecord>,
  table: Table<AnyRecord>,
): Row[] => {
  if (table === previousTable) {
    return rows;
  }
  const records = getTableRecords(table);
  const changed = records.filter(record => record !== previousTable[record.id]);
  const isInsertOnly = records.length - changed.length === countRecords(rows);
  return insertRecords(
    isInsertOnly ? rows : rows.map(row => refreshRow(row, table)),
    changed.filter(({id}) => !previousTable[id]),
  );
};

/** Rows that do not change keep their identity, for `listChangedRows`. */
export const updateLayout = (
  layout: RowLayout,
  database: Database,
): RowLayout => ({
  database,
  rows: mapTables(name =>
    updateRows(layout.rows[name], layout.database[name], database[name]),
  ),
});

export const listAllRows = (layout: RowLayout): Row[] =>
  Object.values(layout.rows).flat();

export const listChangedRows = (previous: RowLayout, next: RowLayout): Row[] =>
  TABLE_NAMES.filter(name => next.rows[name] !== previous.rows[name]).flatMap(
    name =>
      next.rows[name].filter(
        (row, index) => row !== previous.rows[name][index],
      ),
  );
