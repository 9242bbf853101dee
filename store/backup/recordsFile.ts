import type {FilesPort} from '../../device/ports/files';
import type {Timestamp} from '../../domain/records/common';
import type {Database} from '../../domain/records/database';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {listRecords, mapTables} from '../../domain/tables';
import {FORMAT_VERSION, migrateTables} from '../persistence/formatVersion';
import {isJsonObject, isVersionNumber, parseJson} from '../persistence/json';
import type {RawTables} from '../persistence/migrations';

const FORMAT_NAME = 'stayward-records';

/** Characters serialized between file calls, which let the interface run. */
const CHUNK_LENGTH = 200_000;

export interface RecordsFile {
  version: number;
  createdAt: Timestamp;
  tables: RawTables;
  /** The expected length of each table, which reveals records that were lost. */
  recordCounts: unknown;
  /** Only in a salvaged file: the stored text that could not be parsed. */
  damagedRows?: Record<string, string>;
}

interface ParsedRecordsFile extends Pick<RecordsFile, 'createdAt' | 'tables'> {
  /** False when a table's length differs from `recordCounts`. */
  isComplete: boolean;
}

type ParseProblem = 'emptyFile' | 'foreignFile' | 'damagedFile' | 'newerFormat';

export const createRecordsFile = (
  database: Database,
  createdAt: Timestamp,
): RecordsFile => {
  const tables = mapTables(tableName => listRecords(database, tableName));
  const recordCounts = mapTables(tableName => tables[tableName].length);
  return {version: FORMAT_VERSION, createdAt, recordCounts, tables};
};

/** Yields JSON text with one record per line. */
function* serializeRecordsFile({
  tables,
  ...header
}: RecordsFile): Generator<string> {
  const headerText = JSON.stringify({format: FORMAT_NAME, ...header});
  yield `${headerText.slice(0, -1)},"tables":{`;
  let tableSeparator = '';
  for (const [tableName, records] of Object.entries(tables)) {
    yield `${tableSeparator}\n${JSON.stringify(tableName)}:[`;
    let recordSeparator = '';
    for (const record of records) {
      yield `${recordSeparator}\n${JSON.stringify(record)}`;
      recordSeparator = ',';
    }
    yield ']';
    tableSeparator = ',';
  }
  yield '}}\n';
}

/** A failure leaves a partial file at `path`. */
export const writeRecordsFile = async (
  files: FilesPort,
  path: string,
  recordsFile: RecordsFile,
): Promise<void> => {
  await files.writeText(path, '');
  let chunk = '';
  for (const text of serializeRecordsFile(recordsFile)) {
    if (chunk.length >= CHUNK_LENGTH) {
      await files.appendText(path, chunk);
      chunk = '';
    }
    chunk += text;
  }
  await files.appendText(path, chunk);
};

const isRawTables = (value: unknown): value is RawTables =>
  isJsonObject(value) && Object.values(value).every(Array.isArray);

/** Checks the envelope and migrates the tables. It does not check records. */
export const parseRecordsFile = (
  text: string,
): Result<ParsedRecordsFile, ParseProblem> => {
  // `trim` also removes the byte order mark that Windows editors add.
  const jsonText = text.trim();
  if (jsonText === '') {
    return createFailure('emptyFile');
  }
  const json = parseJson(jsonText);
  if (!isJsonObject(json) || json.format !== FORMAT_NAME) {
    const isDamaged = json === undefined && jsonText.includes(FORMAT_NAME);
    return createFailure(isDamaged ? 'damagedFile' : 'foreignFile');
  }
  const {version, createdAt, recordCounts, tables} = json;
  if (isVersionNumber(version) && version > FORMAT_VERSION) {
    return createFailure('newerFormat');
  }
  if (
    !isVersionNumber(version) ||
    typeof createdAt !== 'string' ||
    !isRawTables(tables)
  ) {
    return createFailure('damagedFile');
  }
  const isComplete =
    isJsonObject(recordCounts) &&
    Object.keys(tables).every(
      name => tables[name]?.length === recordCounts[name],
    );
  try {
    return createSuccess({
      createdAt,
      isComplete,
      tables: migrateTables(tables, version),
    });
  } catch {
    return createFailure('damagedFile');
  }
};
