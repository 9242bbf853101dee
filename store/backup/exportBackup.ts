import {toTimestamp} from '../../domain/dates';
import {BackupError} from './backupError';
import {getPhotoDirectory} from '../directories';
import {selectIsDatabaseLoaded} from '../runtime';
import {settingsChanged, settingsSlice} from '../settings';
import {RECORDS_FILE_NAME} from './archiveContents';
import {exportFile, type ExportOptions, type ExportThunk} from './exportFile';
import {selectWorkRecordCount} from './lastBackup';
import {
  listPhotoFiles,
  restoreOrphanFiles,
  setAsideOrphanFiles,
  sumByteCounts,
} from './photoDirectories';
import {createRecordsFile, writeRecordsFile} from './recordsFile';
import {requireFreeSpace} from './staging';

/** Exports one zip with every record and every photo. */
export const exportBackup =
  (options: ExportOptions): ExportThunk =>
  async (dispatch, getState, {device, enqueueFileTask}) => {
    const {files, archive, clock} = device;
    const savedAt = toTimestamp(clock.getNow());
    const backupSaved = settingsChanged({
      lastBackup: {savedAt, recordCount: selectWorkRecordCount(getState())},
    });

    const writeArchive = async (
      path: string,
      directory: string,
    ): Promise<void> => {
      if (!selectIsDatabaseLoaded(getState())) {
        throw new BackupError('nothingReadable');
      }
      await restoreOrphanFiles(files, getState());
      await setAsideOrphanFiles(files, getState);
      // The file records itself as the last backup, for whoever imports it.
      const settings = settingsSlice.reducer(getState().settings, backupSaved);
      const recordsFile = createRecordsFile({...getState(), settings}, savedAt);
      const recordsPath = `${directory}/${RECORDS_FILE_NAME}`;
      const photoFiles = await listPhotoFiles(files);
      await requireFreeSpace(files, sumByteCounts(photoFiles.values()));
      await writeRecordsFile(files, recordsPath, recordsFile);
      await files.createDirectory(getPhotoDirectory(files));
      // Android reports progress and cancels only between a directory's children.
      await archive.createArchive(
        [getPhotoDirectory(files), recordsPath],
        path,
        options,
      );
    };

    const result = await dispatch(
      exportFile(
        {
          baseName: 'backup',
          extension: 'zip',
          writeFile: (path, directory) =>
            enqueueFileTask(() => writeArchive(path, directory)),
        },
        options,
      ),
    );
    if (result.ok) {
      dispatch(backupSaved);
    }
    return result;
  };

/** Exports the records without photos. It does not count as a backup. */
export const exportRecords =
  (options: ExportOptions): ExportThunk =>
  (dispatch, getState, {device: {files, clock}}) => {
    const recordsFile = createRecordsFile(
      getState(),
      toTimestamp(clock.getNow()),
    );
    const writeFile = (path: string): Promise<void> =>
      writeRecordsFile(files, path, recordsFile);
    return dispatch(
      exportFile({baseName: 'records', extension: 'json', writeFile}, options),
    );
  };
