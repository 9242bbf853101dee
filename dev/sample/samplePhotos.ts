import {toTimestamp} from '../../domain/dates';
import {
  getThumbnailFileName,
  type PhotoTarget,
  type StoredImage,
} from '../../domain/records/photo';
import {photosSaved} from '../../store/photos/photos';
import type {Simulation} from './simulation';

export const SAMPLE_PHOTO_SIZE = {width: 1200, height: 900};

const createImage = (id: string): StoredImage => ({
  fileName: `${id}.jpg`,
  thumbnailFileName: getThumbnailFileName(`${id}.jpg`),
  ...SAMPLE_PHOTO_SIZE,
});

/** Adds the record only. A photo on an inspection item also gets a marked copy. */
export const addSamplePhoto = (
  {dispatch, createId, now}: Simulation,
  target: PhotoTarget,
  caption: string,
): void => {
  const id = createId();
  const takenAt = toTimestamp(now);
  const markedCopies = target.inspectionId
    ? [
        {
          ...createImage(createId()),
          createdAt: takenAt,
          isAfterCompletion: false,
        },
      ]
    : [];
  dispatch(
    photosSaved([
      {
        ...target,
        id,
        caption,
        takenAt,
        original: createImage(id),
        markedCopies,
      },
    ]),
  );
};
