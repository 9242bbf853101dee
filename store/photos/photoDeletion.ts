import type {Id} from '../../domain/records/common';
import {
  listPhotoImages,
  type Photo,
  type StoredImage,
} from '../../domain/records/photo';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {ignoreFailure} from '../ignoreFailure';
import {listImagePaths, removePaths} from './photoFiles';
import {
  photosDeleted,
  photosSaved,
  selectIsPhotoPermanent,
  selectPhoto,
} from './photos';
import type {AppThunk, RootState} from '../types';

/** A failed save keeps the files, because the stored records still list them. */
const removeImagesAfterSave =
  (images: readonly StoredImage[]): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {device: {files}, saveChanges, enqueueFileTask}) =>
    ignoreFailure(
      enqueueFileTask(async () => {
        await saveChanges();
        await removePaths(
          files,
          images.flatMap(image => listImagePaths(files, image)),
        );
      }),
    );

/** Dispatch it after `photosDeleted`. Never rejects. */
export const removePhotoFiles = (
  photos: readonly Photo[],
): AppThunk<Promise<void>> =>
  removeImagesAfterSave(photos.flatMap(listPhotoImages));

/** A completed inspection keeps every image that it had at completion. */
export const selectCanDeleteImage = (
  state: RootState,
  photoId: Id,
  fileName: string,
): boolean =>
  !selectIsPhotoPermanent(state, photoId) ||
  (selectPhoto(state, photoId)?.markedCopies ?? []).some(
    copy => copy.fileName === fileName && copy.isAfterCompletion,
  );

/** Deletes one marked copy, or, given the original's name, the whole photo. */
export const deletePhotoImage =
  (
    photoId: Id,
    fileName: string,
  ): AppThunk<Promise<Result<void, 'targetMissing' | 'permanent'>>> =>
  async (dispatch, getState) => {
    const photo = selectPhoto(getState(), photoId);
    const image =
      photo &&
      listPhotoImages(photo).find(candidate => candidate.fileName === fileName);
    if (!photo || !image) {
      return createFailure('targetMissing');
    }
    if (!selectCanDeleteImage(getState(), photoId, fileName)) {
      return createFailure('permanent');
    }
    if (image === photo.original) {
      dispatch(photosDeleted([photoId]));
      await dispatch(removePhotoFiles([photo]));
    } else {
      const markedCopies = photo.markedCopies.filter(copy => copy !== image);
      dispatch(photosSaved([{...photo, markedCopies}]));
      await dispatch(removeImagesAfterSave([image]));
    }
    return createSuccess(undefined);
  };
