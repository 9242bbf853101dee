import type {Device} from '../../device/ports/device';
import {toTimestamp} from '../../domain/dates';
import {EMPTY_DATABASE, hasOwnerRecords} from '../../domain/tables';
import {BackupError, toBackupResult, type BackupResult} from './backupError';
import {getPhotoPath} from '../directories';
import {ignoreFailure} from '../ignoreFailure';
import {selectIsDatabaseLoaded} from '../runtime';
import {throwIfAborted, type TaskOptions} from './timeSlices';
import type {AppThunk, RootState} from '../types';
import {extractPhotos, planPhotoImport, renamePhotoFiles} from './importPhotos';
import {
  addLocalCopy,
  convertToUndoCopy,
  getLocalCopyPath,
  isSnapshot,
  listLocalCopies,
  removeLocalCopies,
  type LocalCopy,
} from './localCopies';
import {restoreOrphanFiles, setAsideOrphanFiles} from './photoDirectories';
import {createRecordsFile} from './recordsFile';
import {keepSalvageCopy} from './salvage';
import type {StagedImport} from './stageImport';

const KEPT_UNDO_COPY_COUNT = 3;

/** Resolves to undefined when there is nothing to keep. */
const keepCurrentRecords = async (
  device: Device,
  state: RootState,
  {localCopy}: StagedImport,
): Promise<LocalCopy | undefined> => {
  if (!selectIsDatabaseLoaded(state)) {
    return keepSalvageCopy(device);
  }
  if (!hasOwnerRecords(state)) {
    return undefined;
  }
  return addLocalCopy(
    device.files,
    localCopy ? 'beforeRestore' : 'beforeImport',
    createRecordsFile(state, toTimestamp(device.clock.getNow())),
  );
};

/** Writes every file, then replaces the records in one write. */
const applyImport =
  (staged: StagedImport, options: TaskOptions): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {device, replaceDatabase}) => {
    const {files} = device;
    const targetNames = await planPhotoImport(device, staged);
    const database = renamePhotoFiles(staged.database, targetNames);
    const newPaths = [...targetNames.values()].map(name =>
      getPhotoPath(files, name),
    );
    try {
      if (staged.archive && targetNames.size > 0) {
        await extractPhotos(device, staged.archive, targetNames, options);
      }
      const keptCopy = await keepCurrentRecords(device, getState(), staged);
      if (keptCopy) {
        newPaths.push(getLocalCopyPath(files, keptCopy.fileName));
      }
      throwIfAborted(options.signal);
      await restoreOrphanFiles(files, database);
      await replaceDatabase(database);
    } catch (error) {
      for (const path of newPaths) {
        await ignoreFailure(files.removePath(path));
      }
      // `writeRows` throws a RangeError for a row that Android could not read.
      throw error instanceof RangeError ? new BackupError('tooLarge') : error;
    }
  };

const cleanUpAfterImport =
  ({localCopy}: StagedImport, isRecovery: boolean): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {device: {files}}) => {
    const snapshot = (await listLocalCopies(files)).find(isSnapshot);
    if (isRecovery && snapshot && snapshot.fileName !== localCopy?.fileName) {
      await convertToUndoCopy(files, snapshot);
    }
    await setAsideOrphanFiles(files, getState);
    if (localCopy && !isSnapshot(localCopy)) {
      await removeLocalCopies(files, [localCopy]);
    }
    const undoCopies = (await listLocalCopies(files)).filter(
      copy => !isSnapshot(copy),
    );
    await removeLocalCopies(files, undoCopies.slice(KEPT_UNDO_COPY_COUNT));
  };

/** Replaces all records, and keeps the previous ones and their photos. */
export const commitImport =
  (
    staged: StagedImport,
    options: TaskOptions = {},
  ): AppThunk<Promise<BackupResult<void>>> =>
  (dispatch, getState, {enqueueFileTask}) =>
    toBackupResult(
      enqueueFileTask(async () => {
        const isRecovery = !selectIsDatabaseLoaded(getState());
        await dispatch(applyImport(staged, options));
        await ignoreFailure(dispatch(cleanUpAfterImport(staged, isRecovery)));
      }),
      options.signal,
    );

/** The last resort of recovery. It keeps what is readable, like any import. */
export const startWithNoRecords =
  (): AppThunk<Promise<BackupResult<void>>> =>
  (dispatch, _getState, {device}) =>
    dispatch(
      commitImport({
        database: EMPTY_DATABASE,
        createdAt: toTimestamp(device.clock.getNow()),
        missingPhotoCount: 0,
      }),
    );
