import {addMarkedCopy, addPhoto} from '../store/photos/photoEditing';
import {unwrapResult} from './inspections';

/** Adds a camera photo to `target`, and resolves to its record. */
export const takePhoto = async ({dispatch, getState}, target) => {
  const photoId = unwrapResult(await dispatch(addPhoto(target, 'camera')));
  return getState().photos[photoId];
};

/** Adds a marked copy, and resolves to the updated record. */
export const markPhoto = async ({dispatch, getState, device}, photoId) => {
  const image = await device.photos.captureView(
    {},
    {width: 2000, height: 1500},
  );
  unwrapResult(await dispatch(addMarkedCopy(photoId, image)));
  return getState().photos[photoId];
};
