import type {
  PhotoSource,
  PickPhotoResult,
  TemporaryImage,
} from '../../device/ports/photos';
import {toTimestamp} from '../../domain/dates';
import {TEXT_LIMITS, type Id} from '../../domain/records/common';
import type {Photo, PhotoTarget, StoredImage} from '../../domain/records/photo';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {ignoreFailure} from '../ignoreFailure';
import {
  listImagePaths,
  removePaths,
  storeImage,
  type ImageError,
} from './photoFiles';
import {photosSaved, selectIsPhotoPermanent, selectPhoto} from './photos';
import type {AppThunk, RootState} from '../types';

type SaveImageError = ImageError | 'targetMissing';

type AddPhotoError =
  SaveImageError | Exclude<PickPhotoResult['status'], 'picked'>;

const isValidTarget = (
  state: RootState,
  {boatId, componentId, inspectionId}: PhotoTarget,
): boolean =>
  boatId in state.boats &&
  (!componentId || state.components[componentId]?.boatId === boatId) &&
  (!inspectionId || state.openInspections[inspectionId]?.boatId === boatId);

/**
 * Stores the files, then commits the record. The state can change during the
 * copy, so `buildPhoto` runs after it and returns undefined to refuse.
 */
const saveImage =
  (
    source: TemporaryImage,
    buildPhoto: (image: StoredImage, state: RootState) => Photo | undefined,
  ): AppThunk<Promise<Result<Id, SaveImageError>>> =>
  (dispatch, getState, {device, enqueueFileTask}) =>
    // Queued, so that `setAsideOrphanFiles` cannot run between the two steps.
    enqueueFileTask(async () => {
      const result = await storeImage(device, source);
      if (!result.ok) {
        return result;
      }
      const photo = buildPhoto(result.value, getState());
      if (!photo) {
        await removePaths(
          device.files,
          listImagePaths(device.files, result.value),
        );
        return createFailure('targetMissing');
      }
      dispatch(photosSaved([photo]));
      return createSuccess(photo.id);
    });

/** Opens the camera or the library, and resolves to the new photo's id. */
export const addPhoto =
  (
    target: PhotoTarget,
    source: PhotoSource,
  ): AppThunk<Promise<Result<Id, AddPhotoError>>> =>
  async (dispatch, getState, {device, saveChanges}) => {
    if (!isValidTarget(getState(), target)) {
      return createFailure('targetMissing');
    }
    // Android can kill the app while the camera is open.
    await ignoreFailure(saveChanges());
    const picked = await device.photos
      .pickPhoto(source)
      .catch((): PickPhotoResult => ({status: 'unreadable'}));
    if (picked.status !== 'picked') {
      return createFailure(picked.status);
    }
    return dispatch(
      saveImage(picked.image, (original, state) =>
        isValidTarget(state, target)
          ? {
              ...target,
              id: device.ids.createId(),
              caption: '',
              takenAt: toTimestamp(device.clock.getNow()),
              original,
              markedCopies: [],
            }
          : undefined,
      ),
    );
  };

/** Appends `flattenedImage` to the photo's copies. No file is overwritten. */
export const addMarkedCopy =
  (
    photoId: Id,
    flattenedImage: TemporaryImage,
  ): AppThunk<Promise<Result<Id, SaveImageError>>> =>
  (dispatch, _getState, {device}) =>
    dispatch(
      saveImage(flattenedImage, (image, state) => {
        const photo = selectPhoto(state, photoId);
        const copy = {
          ...image,
          createdAt: toTimestamp(device.clock.getNow()),
          isAfterCompletion: selectIsPhotoPermanent(state, photoId),
        };
        return photo && {...photo, markedCopies: [...photo.markedCopies, copy]};
      }),
    );

export const savePhotoCaption =
  (
    photoId: Id,
    text: string,
  ): AppThunk<Result<void, 'targetMissing' | 'permanent' | 'textTooLong'>> =>
  (dispatch, getState) => {
    const photo = selectPhoto(getState(), photoId);
    const caption = text.trim();
    if (!photo) {
      return createFailure('targetMissing');
    }
    if (selectIsPhotoPermanent(getState(), photoId)) {
      return createFailure('permanent');
    }
    if (caption.length > TEXT_LIMITS.title) {
      return createFailure('textTooLong');
    }
    dispatch(photosSaved([{...photo, caption}]));
    return createSuccess(undefined);
  };
