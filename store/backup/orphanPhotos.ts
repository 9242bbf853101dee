import type {FilesPort} from '../../device/ports/files';
import {getThumbnailFileName} from '../../domain/records/photo';
import {toBackupResult, type BackupResult} from './backupError';
import {getOrphanDirectory} from '../directories';
import type {AppThunk} from '../types';
import {exportFile, type ExportOptions, type ExportThunk} from './exportFile';
import {listOrphanFiles, restoreOrphanFiles} from './photoDirectories';

export interface OrphanPhoto {
  path: string;
  thumbnailPath?: string;
}

export const listOrphanPhotos = async (
  files: FilesPort,
): Promise<OrphanPhoto[]> => {
  const orphanFiles = await listOrphanFiles(files);
  const getPath = (name: string): string =>
    `${getOrphanDirectory(files)}/${name}`;
  const thumbnailSuffix = getThumbnailFileName('.jpg');
  return [...orphanFiles.keys()]
    .filter(name => !name.endsWith(thumbnailSuffix))
    .sort()
    .map(name => {
      const thumbnailName = getThumbnailFileName(name);
      return {
        path: getPath(name),
        thumbnailPath: orphanFiles.has(thumbnailName)
          ? getPath(thumbnailName)
          : undefined,
      };
    });
};

export const exportOrphanPhotos =
  (options: ExportOptions): ExportThunk =>
  (dispatch, _getState, {device: {files, archive}}) => {
    const writeFile = async (archivePath: string): Promise<void> => {
      const paths = (await listOrphanPhotos(files)).map(({path}) => path);
      await archive.createArchive(paths, archivePath, options);
    };
    return dispatch(
      exportFile({baseName: 'photos', extension: 'zip', writeFile}, options),
    );
  };

export const deleteOrphanPhotos =
  (): AppThunk<Promise<BackupResult<void>>> =>
  (_dispatch, getState, {device: {files}, saveChanges, enqueueFileTask}) =>
    toBackupResult(
      enqueueFileTask(async () => {
        // No stored record may still refer to a file that is removed.
        await saveChanges();
        await restoreOrphanFiles(files, getState());
        await files.removePath(getOrphanDirectory(files));
      }),
    );
