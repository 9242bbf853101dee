import type {FilesPort} from '../../device/ports/files';
import type {Id} from '../../domain/records/common';
import type {Database} from '../../domain/records/database';
import {listPhotoFileNames} from '../../domain/records/photo';
import {
  collectPhotoFileNames,
  createDatabase,
  omitBoat,
} from '../../domain/tables';
import {
  getDeletionLogDirectory,
  getOrphanDirectory,
  getPdfDirectory,
  getPhotoDirectory,
  getShareCacheDirectory,
} from '../directories';
import {isRecordList} from '../persistence/readRows';
import {
  getLocalCopyPath,
  listLocalCopies,
  removeLocalCopies,
  removePartialCopy,
  rewriteLocalCopy,
} from './localCopies';
import {createRecordsFile, parseRecordsFile} from './recordsFile';

export interface BoatDeletion {
  boatId: Id;
  photoFileNames: string[];
}

export const listBoatPhotoFileNames = (
  database: Database,
  boatId: Id,
): string[] =>
  Object.values(database.photos)
    .filter(photo => photo.boatId === boatId)
    .flatMap(listPhotoFileNames);

const getLogPath = (files: FilesPort, boatId: Id): string =>
  `${getDeletionLogDirectory(files)}/${boatId}`;

/** Call before the records are deleted, so that a killed app can resume. */
export const logBoatDeletion = async (
  files: FilesPort,
  {boatId, photoFileNames}: BoatDeletion,
): Promise<void> => {
  await files.createDirectory(getDeletionLogDirectory(files));
  await files.writeText(getLogPath(files, boatId), photoFileNames.join('\n'));
};

/** Keeps every file that `database` refers to. */
const removePhotoFiles = async (
  files: FilesPort,
  fileNames: string[],
  database: Database,
): Promise<void> => {
  const deletedNames = new Set(fileNames);
  const referencedNames = collectPhotoFileNames(database);
  for (const directory of [
    getPhotoDirectory(files),
    getOrphanDirectory(files),
  ]) {
    for (const {name} of await files.listDirectory(directory)) {
      if (deletedNames.has(name) && !referencedNames.has(name)) {
        await files.removePath(`${directory}/${name}`);
      }
    }
  }
};

const removeBoatFromLocalCopies = async (
  files: FilesPort,
  boatId: Id,
  database: Database,
): Promise<void> => {
  await removePartialCopy(files);
  for (const copy of await listLocalCopies(files)) {
    const text = await files.readText(getLocalCopyPath(files, copy.fileName));
    if (!text.includes(boatId)) {
      continue;
    }
    const parsed = parseRecordsFile(text);
    if (!parsed.ok) {
      await removeLocalCopies(files, [copy]);
      continue;
    }
    const copyDatabase = createDatabase(tableName => {
      const records = parsed.value.tables[tableName];
      return isRecordList(records) ? records : [];
    });
    // The copy can refer to photos that an import has since orphaned.
    await removePhotoFiles(
      files,
      listBoatPhotoFileNames(copyDatabase, boatId),
      database,
    );
    const recordsFile = createRecordsFile(
      omitBoat(copyDatabase, boatId),
      copy.createdAt,
    );
    await rewriteLocalCopy(files, copy, {
      ...recordsFile,
      // An incomplete salvage must not pass for a complete copy.
      recordCounts: parsed.value.isComplete ? recordsFile.recordCounts : null,
    });
  }
};

/** Idempotent. `database` must be stored already. */
export const finishBoatDeletion = async (
  files: FilesPort,
  {boatId, photoFileNames}: BoatDeletion,
  database: Database,
): Promise<void> => {
  if (!database.boats[boatId]) {
    await removePhotoFiles(files, photoFileNames, database);
    await files.removePath(getPdfDirectory(files, boatId));
    await files.removePath(getShareCacheDirectory(files));
    await removeBoatFromLocalCopies(files, boatId, database);
  }
  await files.removePath(getLogPath(files, boatId));
};

export const resumeBoatDeletions = async (
  files: FilesPort,
  database: Database,
): Promise<void> => {
  const logEntries = await files.listDirectory(getDeletionLogDirectory(files));
  for (const {name: boatId} of logEntries) {
    const logText = await files.readText(getLogPath(files, boatId));
    const photoFileNames = logText.split('\n');
    await finishBoatDeletion(files, {boatId, photoFileNames}, database);
  }
};
