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
  componentId?: Id;
  /** An open or completed inspection. Completion makes the photo permanent. */
  inspectionId?: Id;
  itemId?: string;
  caption: string;
  takenAt: Timestamp;
  original: StoredImage;
  /** Oldest first. New markup appends a copy and never overwrites one. */
  markedCopies: MarkedCopy[];
}

export const listPhotoFileNames = (photo: Photo): string[] =>
  [photo.original, ...photo.markedCopies].flatMap(image => [
    image.fileName,
    image.thumbnailFileName,
  ]);
