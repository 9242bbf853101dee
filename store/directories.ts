import type {FilesPort} from '../device/ports/files';
import type {Id} from '../domain/records/common';

/** Flat: originals, marked copies and thumbnails of every boat. */
export const getPhotoDirectory = (files: FilesPort): string =>
  `${files.documentDirectory}/media/photos`;

export const getPhotoPath = (files: FilesPort, fileName: string): string =>
  `${getPhotoDirectory(files)}/${fileName}`;

export const getPdfDirectory = (files: FilesPort, boatId: Id): string =>
  `${files.documentDirectory}/pdf/${boatId}`;
