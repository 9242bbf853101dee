import type {BoatRecord, Id, Timestamp} from './common';

/** File names are relative to the photo directory, which iOS moves on update. */
export interface StoredImage {
  fileName: string;
  thumbnailFileName: string;
  width: number;
  height: number;
}

/** A flattened markup copy. The strokes exist only in its pixels. */
export interface MarkedCopy extends StoredImage {
  createdAt: Timestamp;
  /** True when made after the photo's inspection was completed. */
  isAfterCompletion: boolean;
}

export interface Photo extends BoatRecord {
  /** Without it, the photo belongs to the components that its item names. */
  componentId?: Id;
  /** An open or completed inspection. Completion makes the photo permanent. */
  inspectionId?: Id;
  itemId?: string;
  caption: string;
  /** When the photo was added, also for one picked from the library. */
  takenAt: Timestamp;
  original: StoredImage;
  /** Oldest first. New markup appends a copy and never overwrites one. */
  markedCopies: MarkedCopy[];
}

/** What a photo is attached to. */
export type PhotoTarget = Pick<
  Photo,
  'boatId' | 'componentId' | 'inspectionId' | 'itemId'
>;

/** The original, then its marked copies. */
export const listPhotoImages = (photo: Photo): StoredImage[] => [
  photo.original,
  ...photo.markedCopies,
];

export const listPhotoFileNames = (photo: Photo): string[] =>
  listPhotoImages(photo).flatMap(image => [
    image.fileName,
    image.thumbnailFileName,
  ]);

export const getThumbnailFileName = (fileName: string): string =>
  fileName.replace(/\.jpg$/, '.thumb.jpg');
