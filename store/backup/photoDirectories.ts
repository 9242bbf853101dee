import type {FilesPort} from '../../device/ports/files';
import type {Database} from '../../domain/records/database';
import {listPhotoFileNames} from '../../domain/records/photo';
import {collectPhotoFileNames} from '../../domain/tables';
import {getOrphanDirectory, getPhotoDirectory} from '../directories';

/** Maps a file name to its size in bytes. */
export type FileSizes = Map<string, number>;

const listFileSizes = async (
  files: FilesPort,
  directory: string,
): Promise<FileSizes> =>
  new Map(
    (await files.listDirectory(directory))
      .filter(entry => !entry.isDirectory)
      .map(entry => [entry.name, entry.byteCount]),
  );

export const listPhotoFiles = (files: FilesPort): Promise<FileSizes> =>
  listFileSizes(files, getPhotoDirectory(files));

export const listOrphanFiles = (files: FilesPort): Promise<FileSizes> =>
  listFileSizes(files, getOrphanDirectory(files));

export const sumByteCounts = (byteCounts: Iterable<number>): number =>
  [...byteCounts].reduce((total, byteCount) => total + byteCount, 0);

/** Every photo file on the phone, with or without a record. */
export const listLocalPhotoFiles = async (
  files: FilesPort,
): Promise<FileSizes> =>
  new Map([
    ...(await listOrphanFiles(files)),
    ...(await listPhotoFiles(files)),
  ]);

/** Counts the photos that lack at least one of their files. */
export const countIncompletePhotos = (
  database: Pick<Database, 'photos'>,
  availableFiles: FileSizes,
): number =>
  Object.values(database.photos).filter(photo =>
    listPhotoFileNames(photo).some(name => !availableFiles.has(name)),
  ).length;

/** Leaves a file where it is when `targetDirectory` has one of that name. */
const moveFiles = async (
  files: FilesPort,
  fileNames: string[],
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> => {
  if (fileNames.length === 0) {
    return;
  }
  await files.createDirectory(targetDirectory);
  const targetFiles = await listFileSizes(files, targetDirectory);
  for (const name of fileNames) {
    if (!targetFiles.has(name)) {
      await files.moveFile(
        `${sourceDirectory}/${name}`,
        `${targetDirectory}/${name}`,
      );
    }
  }
};

/** Moves back the orphan files that `database` refers to. */
export const restoreOrphanFiles = async (
  files: FilesPort,
  database: Database,
): Promise<void> => {
  const orphanFiles = await listOrphanFiles(files);
  await moveFiles(
    files,
    [...collectPhotoFileNames(database)].filter(name => orphanFiles.has(name)),
    getOrphanDirectory(files),
    getPhotoDirectory(files),
  );
};

/**
 * Sets aside files with no record, which may be newer than restored records. The
 * records are read after the directory, so a photo added meanwhile stays.
 */
export const setAsideOrphanFiles = async (
  files: FilesPort,
  getDatabase: () => Database,
): Promise<void> => {
  const photoFiles = await listPhotoFiles(files);
  const referencedNames = collectPhotoFileNames(getDatabase());
  await moveFiles(
    files,
    [...photoFiles.keys()].filter(name => !referencedNames.has(name)),
    getPhotoDirectory(files),
    getOrphanDirectory(files),
  );
};
