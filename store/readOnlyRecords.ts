import type {UnknownAction} from '@reduxjs/toolkit';
import type {Id} from '../domain/records/common';
import type {Database} from '../domain/records/database';
import type {Photo} from '../domain/records/photo';
import {photosDeleted, photosSaved} from './photos/photos';
import {readingsDeleted, readingsSaved} from './tension/tensionReadings';

/** Omits later markup, which is all that can change after completion. */
const serializeAtCompletion = (photo: Photo | undefined): string | undefined =>
  photo &&
  JSON.stringify({
    ...photo,
    markedCopies: photo.markedCopies.filter(copy => !copy.isAfterCompletion),
  });

/** True when `action` would alter a completed inspection's readings or photos. */
export const isReadOnlyViolation = (
  {inspections, tensionReadings, photos}: Database,
  action: UnknownAction,
): boolean => {
  const isReadOnly = (record?: {inspectionId?: Id}): boolean =>
    record?.inspectionId !== undefined && record.inspectionId in inspections;

  if (readingsSaved.match(action)) {
    return action.payload.some(
      reading => isReadOnly(reading) || isReadOnly(tensionReadings[reading.id]),
    );
  }
  if (readingsDeleted.match(action)) {
    return action.payload.some(id => isReadOnly(tensionReadings[id]));
  }
  if (photosSaved.match(action)) {
    return action.payload.some(
      photo =>
        (isReadOnly(photo) || isReadOnly(photos[photo.id])) &&
        serializeAtCompletion(photo) !==
          serializeAtCompletion(photos[photo.id]),
    );
  }
  if (photosDeleted.match(action)) {
    return action.payload.some(id => isReadOnly(photos[id]));
  }
  return false;
};
