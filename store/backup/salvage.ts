import type {Device} from '../../device/ports/device';
import type {StoragePort} from '../../device/ports/storage';
import {toTimestamp} from '../../domain/dates';
import {mapTables, type AnyRecord} from '../../domain/tables';
import {BackupError} from './backupError';
import {FORMAT_VERSION} from '../persistence/formatVersion';
import {isJsonObject, isVersionNumber, parseJson} from '../persistence/json';
import {isRecordList, STORAGE_KEYS} from '../persistence/readRows';
import {HEAD_KEY, ROW_KEYS} from '../persistence/rowLayout';
import {exportFile, type ExportOptions, type ExportThunk} from './exportFile';
import {addLocalCopy, getLocalCopyPath, type LocalCopy} from './localCopies';
import {writeRecordsFile, type RecordsFile} from './recordsFile';

type RowTexts = Awaited<ReturnType<StoragePort['getMany']>>;

/** One unreadable row fails a whole call, so each row gets a call of its own. */
const readRowsSeparately = async (storage: StoragePort): Promise<RowTexts> => {
  const rowTexts: RowTexts = {};
  for (const key of STORAGE_KEYS) {
    Object.assign(rowTexts, await storage.getMany([key]).catch(() => ({})));
  }
  return rowTexts;
};

/** Resolves to undefined when no row can be read. */
const salvageRecords = async ({
  storage,
  clock,
}: Device): Promise<RecordsFile | undefined> => {
  const rowTexts = await storage
    .getMany(STORAGE_KEYS)
    .catch(() => readRowsSeparately(storage));
  if (!Object.values(rowTexts).some(Boolean)) {
    return undefined;
  }
  const damagedRows: Record<string, string> = {};
  const parseRow = (key: string): AnyRecord[] => {
    const text = rowTexts[key] ?? '[]';
    const records = parseJson(text);
    if (isRecordList(records)) {
      return records;
    }
    damagedRows[key] = text;
    return [];
  };
  const head = parseJson(rowTexts[HEAD_KEY] ?? '');
  return {
    version:
      isJsonObject(head) && isVersionNumber(head.version)
        ? head.version
        : FORMAT_VERSION,
    createdAt: toTimestamp(clock.getNow()),
    tables: mapTables(tableName => ROW_KEYS[tableName].flatMap(parseRow)),
    recordCounts: isJsonObject(head) ? head.recordCounts : undefined,
    damagedRows,
  };
};

/** Call before overwriting a database that did not load. */
export const keepSalvageCopy = async (
  device: Device,
): Promise<LocalCopy | undefined> => {
  const recordsFile = await salvageRecords(device);
  return recordsFile && addLocalCopy(device.files, 'salvage', recordsFile);
};

const SALVAGE_FILE = {baseName: 'readable-records', extension: 'json'} as const;

/** Exports what can be read from a database that did not load. */
export const exportReadableRecords =
  (options: ExportOptions): ExportThunk =>
  (dispatch, _getState, {device}) => {
    const writeFile = async (path: string): Promise<void> => {
      const recordsFile = await salvageRecords(device);
      if (!recordsFile) {
        throw new BackupError('nothingReadable');
      }
      await writeRecordsFile(device.files, path, recordsFile);
    };
    return dispatch(exportFile({...SALVAGE_FILE, writeFile}, options));
  };

export const exportSalvageCopy =
  ({fileName}: LocalCopy, options: ExportOptions): ExportThunk =>
  (dispatch, _getState, {device: {files}}) => {
    const writeFile = (path: string): Promise<void> =>
      files.copyFile(getLocalCopyPath(files, fileName), path);
    return dispatch(exportFile({...SALVAGE_FILE, writeFile}, options));
  };
