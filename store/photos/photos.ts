import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {getTableRecords, groupByKey} from '../../domain/collections';
import {compareTimestamps} from '../../domain/dates';
import type {Id, Table} from '../../domain/records/common';
import type {Photo} from '../../domain/records/photo';
import type {RootState} from '../types';

const initialState: Table<Photo> = {};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photosSaved: (table, {payload}: PayloadAction<Photo[]>) => {
      for (const photo of payload) {
        table[photo.id] = photo;
      }
    },
    photosDeleted: (table, {payload}: PayloadAction<Id[]>) => {
      for (const photoId of payload) {
        delete table[photoId];
      }
    },
  },
});

export const {photosSaved, photosDeleted} = photosSlice.actions;

/** Returns a copy, oldest first. */
export const sortPhotos = (photos: readonly Photo[]): Photo[] =>
  [...photos].sort(
    (left, right) =>
      compareTimestamps(left.takenAt, right.takenAt) ||
      (left.id < right.id ? -1 : 1),
  );

export const selectPhoto = (state: RootState, photoId: Id): Photo | undefined =>
  state.photos[photoId];

/** True for a photo of a completed inspection. */
export const selectIsPhotoPermanent = (
  state: RootState,
  photoId: Id,
): boolean => {
  const inspectionId = selectPhoto(state, photoId)?.inspectionId;
  return inspectionId !== undefined && inspectionId in state.inspections;
};

export const selectAllPhotos = (state: RootState): readonly Photo[] =>
  getTableRecords(state.photos);

const selectPhotosByInspectionId = createSelector([selectAllPhotos], photos =>
  groupByKey(photos, ({inspectionId}) => inspectionId),
);

/** Oldest first. */
export const selectInspectionPhotos = createSelector(
  [
    (state: RootState, inspectionId: Id) =>
      selectPhotosByInspectionId(state).get(inspectionId),
  ],
  (photos): Photo[] => sortPhotos(photos ?? []),
);

/** Oldest first. */
export const selectItemPhotos = createSelector(
  [
    (state: RootState, inspectionId: Id) =>
      selectInspectionPhotos(state, inspectionId),
    (_state: RootState, _inspectionId: Id, itemId: string) => itemId,
  ],
  (photos, itemId): Photo[] => photos.filter(photo => photo.itemId === itemId),
);
