import {getCalendarDate, toTimestamp} from '../../domain/dates';
import {hasOwnerRecords} from '../../domain/tables';
import {getShareCacheDirectory, getStagingDirectory} from '../directories';
import {ignoreFailure} from '../ignoreFailure';
import type {AppThunk} from '../types';
import {resumeBoatDeletions} from './deletionLog';
import {
  addLocalCopy,
  isSnapshot,
  listLocalCopies,
  removeLocalCopies,
  type LocalCopy,
} from './localCopies';
import {restoreOrphanFiles, setAsideOrphanFiles} from './photoDirectories';
import {createRecordsFile} from './recordsFile';

const KEPT_SNAPSHOT_COUNT = 3;

/** All but the newest snapshot of each of the last days that have one. */
const listExpiredSnapshots = (snapshots: LocalCopy[]): LocalCopy[] => {
  const days = snapshots.map(({createdAt}) => getCalendarDate(createdAt));
  const keptIndexes = [...new Set(days)]
    .slice(0, KEPT_SNAPSHOT_COUNT)
    .map(day => days.indexOf(day));
  return snapshots.filter((_, index) => !keptIndexes.includes(index));
};

/** Never rejects. Resolves to false when the snapshot could not be written. */
export const saveSnapshot =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, getState, {device: {files, clock}, enqueueFileTask}) =>
    enqueueFileTask(async () => {
      if (hasOwnerRecords(getState())) {
        const createdAt = toTimestamp(clock.getNow());
        await addLocalCopy(
          files,
          'snapshot',
          createRecordsFile(getState(), createdAt),
        );
        const snapshots = (await listLocalCopies(files)).filter(isSnapshot);
        await removeLocalCopies(files, listExpiredSnapshots(snapshots));
      }
      return true;
    }).catch(() => false);

/** Finishes what a killed app left. Requires a loaded database. Never rejects. */
export const repairFiles =
  (): AppThunk<Promise<void>> =>
  (_dispatch, getState, {device: {files}, enqueueFileTask}) =>
    enqueueFileTask(async () => {
      await ignoreFailure(files.removePath(getStagingDirectory(files)));
      await ignoreFailure(files.removePath(getShareCacheDirectory(files)));
      await ignoreFailure(restoreOrphanFiles(files, getState()));
      await ignoreFailure(resumeBoatDeletions(files, getState()));
      await ignoreFailure(setAsideOrphanFiles(files, getState));
    });
