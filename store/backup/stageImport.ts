import * as v from 'valibot';
import type {Device} from '../../device/ports/device';
import type {PickedDocument} from '../../device/ports/documentPicker';
import type {FilesPort} from '../../device/ports/files';
import type {Timestamp} from '../../domain/records/common';
import type {Database} from '../../domain/records/database';
import {BackupError, toBackupResult, type BackupResult} from './backupError';
import {ignoreFailure} from '../ignoreFailure';
import {throwIfAborted} from './timeSlices';
import type {AppThunk} from '../types';
import {timestampSchema} from '../validation/commonSchemas';
import {validateTables} from '../validation/validateTables';
import {
  getArchiveContents,
  getBaseName,
  IMPORT_LIMITS,
  indexExtractedFiles,
  type ArchiveContents,
} from './archiveContents';
import {
  getLocalCopyPath,
  parseLocalCopyName,
  type LocalCopy,
} from './localCopies';
import {countIncompletePhotos, listLocalPhotoFiles} from './photoDirectories';
import {parseRecordsFile} from './recordsFile';
import {requireFreeSpace, withStagingDirectory} from './staging';

/** Space for the new rows, SQLite's journal of them, and the undo copy. */
const SPACE_PER_RECORDS_BYTE = 3;

const SIGNATURE_BYTE_COUNT = 64;
const ZIP_SIGNATURE = /^PK/;
/** An optional UTF-8 byte order mark, then the start of an object or nothing. */
const JSON_SIGNATURE = /^(\xEF\xBB\xBF)?\s*(\{|$)/;

export interface StagedArchive extends ArchiveContents {
  path: string;
}

/** A backup that passed every check. Nothing on the phone has changed yet. */
export interface StagedImport {
  database: Database;
  createdAt: Timestamp;
  /** Photos with a file that is neither in the backup nor on the phone. */
  missingPhotoCount: number;
  archive?: StagedArchive;
  localCopy?: LocalCopy;
}

type StageThunk = AppThunk<Promise<BackupResult<StagedImport>>>;

const requireRecordsWithinLimit = (byteCount: number): void => {
  if (byteCount > IMPORT_LIMITS.recordsByteCount) {
    throw new BackupError('tooLarge');
  }
};

const rejectAsDamaged = (): never => {
  throw new BackupError('damagedFile');
};

const stageRecords = async (
  files: FilesPort,
  path: string,
  {archive, signal}: {archive?: StagedArchive; signal?: AbortSignal},
): Promise<StagedImport> => {
  const byteCount = await files.getByteCount(path);
  requireRecordsWithinLimit(byteCount);
  // iOS refuses to read invalid UTF-8.
  const text = await files.readText(path).catch(rejectAsDamaged);
  const parsed = parseRecordsFile(text);
  if (!parsed.ok) {
    throw new BackupError(parsed.error);
  }
  const {createdAt, tables, isComplete} = parsed.value;
  if (!isComplete) {
    throw new BackupError('missingRecords');
  }
  if (!v.is(timestampSchema, createdAt)) {
    throw new BackupError('invalidRecord', 'createdAt');
  }
  await requireFreeSpace(
    files,
    byteCount * SPACE_PER_RECORDS_BYTE + (archive?.byteCount ?? 0),
  );
  const database = await validateTables(tables, signal);
  const availableFiles = new Map([
    ...(await listLocalPhotoFiles(files)),
    ...(archive?.fileSizes ?? []),
  ]);
  throwIfAborted(signal);
  const missingPhotoCount = countIncompletePhotos(database, availableFiles);
  return {database, createdAt, missingPhotoCount, archive};
};

/** Extracts only the records, so a large archive is refused quickly. */
const stageArchive = async (
  device: Device,
  path: string,
  signal?: AbortSignal,
): Promise<StagedImport> => {
  const {files, archive} = device;
  const contents = getArchiveContents(
    await archive.listEntries(path).catch(rejectAsDamaged),
  );
  const {recordsEntry} = contents;
  requireRecordsWithinLimit(recordsEntry.byteCount);
  await requireFreeSpace(files, contents.byteCount);
  return withStagingDirectory(device, async directory => {
    await archive
      .extractArchive(path, directory, {
        entryPaths: [recordsEntry.path],
        signal,
      })
      .catch(rejectAsDamaged);
    const extractedPaths = await indexExtractedFiles(files, directory);
    const recordsPath =
      extractedPaths.get(getBaseName(recordsEntry.path)) ?? rejectAsDamaged();
    return stageRecords(files, recordsPath, {
      archive: {...contents, path},
      signal,
    });
  });
};

/** The content decides the file's type, since its name may have changed. */
const stageFile = async (
  device: Device,
  path: string,
  signal?: AbortSignal,
): Promise<StagedImport> => {
  const leadingText = String.fromCharCode(
    ...(await device.files.readLeadingBytes(path, SIGNATURE_BYTE_COUNT)),
  );
  if (ZIP_SIGNATURE.test(leadingText)) {
    return stageArchive(device, path, signal);
  }
  if (JSON_SIGNATURE.test(leadingText)) {
    return stageRecords(device.files, path, {signal});
  }
  throw new BackupError('foreignFile');
};

const stageDocument = async (
  device: Device,
  document: PickedDocument,
  signal?: AbortSignal,
): Promise<StagedImport> => {
  // Android's picker fails to copy an empty file.
  if (document.byteCount === 0) {
    throw new BackupError('emptyFile');
  }
  const {byteCount = 0, copyToCache} = document;
  if (byteCount > IMPORT_LIMITS.archiveByteCount) {
    throw new BackupError('tooLarge');
  }
  await requireFreeSpace(device.files, byteCount);
  const path = await copyToCache();
  let staged: StagedImport | undefined;
  try {
    staged = await stageFile(device, path, signal);
    return staged;
  } finally {
    if (!staged?.archive) {
      await ignoreFailure(device.files.removePath(path));
    }
  }
};

/** Checks a picked file. The caller must pass the result to `discardImport`. */
export const stagePickedBackup =
  (document: PickedDocument, signal?: AbortSignal): StageThunk =>
  (_dispatch, _getState, {device}) =>
    toBackupResult(stageDocument(device, document, signal), signal);

export const stageLocalCopy =
  (fileName: string, signal?: AbortSignal): StageThunk =>
  (_dispatch, _getState, {device: {files}}) => {
    const localCopy = parseLocalCopyName(fileName);
    const staging = stageRecords(files, getLocalCopyPath(files, fileName), {
      signal,
    });
    return toBackupResult(
      staging.then(staged => ({...staged, localCopy})),
      signal,
    );
  };

/** Removes the app's copy of a picked archive, whether or not it was imported. */
export const discardImport =
  ({archive}: StagedImport): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {device}) => {
    if (archive) {
      await ignoreFailure(device.files.removePath(archive.path));
    }
  };
