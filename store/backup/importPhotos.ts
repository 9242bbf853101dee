import type {Device} from '../../device/ports/device';
import {indexById} from '../../domain/collections';
import type {Database} from '../../domain/records/database';
import type {StoredImage} from '../../domain/records/photo';
import {collectPhotoFileNames} from '../../domain/tables';
import {BackupError} from './backupError';
import {getPhotoDirectory, getPhotoPath} from '../directories';
import {throwIfAborted, type TaskOptions} from './timeSlices';
import {indexExtractedFiles} from './archiveContents';
import {listLocalPhotoFiles} from './photoDirectories';
import type {StagedArchive, StagedImport} from './stageImport';
import {withStagingDirectory} from './staging';

/** Maps the name of a file in the archive to its new name on the phone. */
type TargetNames = Map<string, string>;

/**
 * Chooses the files to take from the archive. A file that has the name of one on
 * the phone but another size gets a new name, so that neither is overwritten.
 */
export const planPhotoImport = async (
  {files, ids}: Device,
  {database, archive}: StagedImport,
): Promise<TargetNames> => {
  const localFiles = await listLocalPhotoFiles(files);
  const targetNames: TargetNames = new Map();
  for (const name of collectPhotoFileNames(database)) {
    const byteCount = archive?.fileSizes.get(name);
    if (byteCount !== undefined && byteCount !== localFiles.get(name)) {
      targetNames.set(
        name,
        localFiles.has(name) ? `${ids.createId()}.jpg` : name,
      );
    }
  }
  return targetNames;
};

/** Extracting is the first half of the progress, and moving files the second. */
export const extractPhotos = (
  device: Device,
  archive: StagedArchive,
  targetNames: TargetNames,
  {onProgress, signal}: TaskOptions,
): Promise<void> =>
  withStagingDirectory(device, async directory => {
    const {files} = device;
    await device.archive
      .extractArchive(archive.path, directory, {
        signal,
        onProgress: fraction => onProgress?.(fraction / 2),
      })
      .catch(() => {
        throw new BackupError('damagedFile');
      });
    const extractedPaths = await indexExtractedFiles(files, directory);
    await files.createDirectory(getPhotoDirectory(files));
    for (const [index, [name, targetName]] of [...targetNames].entries()) {
      throwIfAborted(signal);
      onProgress?.((1 + index / targetNames.size) / 2);
      const sourcePath = extractedPaths.get(name);
      if (!sourcePath) {
        throw new BackupError('damagedFile');
      }
      await files.moveFile(sourcePath, getPhotoPath(files, targetName));
    }
  });

export const renamePhotoFiles = (
  database: Database,
  targetNames: TargetNames,
): Database => {
  const getTargetName = (name: string): string => targetNames.get(name) ?? name;
  const renameImage = <TImage extends StoredImage>(image: TImage): TImage => ({
    ...image,
    fileName: getTargetName(image.fileName),
    thumbnailFileName: getTargetName(image.thumbnailFileName),
  });
  const photos = Object.values(database.photos).map(photo => ({
    ...photo,
    original: renameImage(photo.original),
    markedCopies: photo.markedCopies.map(renameImage),
  }));
  return {...database, photos: Object.freeze(indexById(photos))};
};
