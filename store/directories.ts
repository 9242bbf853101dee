import type {FilesPort} from '../device/ports/files';
import {SHARE_CACHE_DIRECTORY_NAME} from '../device/ports/share';
import type {Id} from '../domain/records/common';

/** Flat: originals, marked copies and thumbnails of every boat. */
export const getPhotoDirectory = (files: FilesPort): string =>
  `${files.documentDirectory}/photos`;

export const getPhotoPath = (files: FilesPort, fileName: string): string =>
  `${getPhotoDirectory(files)}/${fileName}`;

export const getPdfDirectory = (files: FilesPort, boatId: Id): string =>
  `${files.documentDirectory}/pdf/${boatId}`;

/** Photo files that no record refers to. */
export const getOrphanDirectory = (files: FilesPort): string =>
  `${files.documentDirectory}/orphans`;

export const getLocalCopyDirectory = (files: FilesPort): string =>
  `${files.documentDirectory}/copies`;

/** One file for each boat deletion whose cleanup has not finished. */
export const getDeletionLogDirectory = (files: FilesPort): string =>
  `${files.documentDirectory}/deletions`;

/** Unfinished snapshots, exports and imports. It is cleared at launch. */
export const getStagingDirectory = (files: FilesPort): string =>
  `${files.documentDirectory}/staging`;

export const getShareCacheDirectory = (files: FilesPort): string =>
  `${files.cacheDirectory}/${SHARE_CACHE_DIRECTORY_NAME}`;
