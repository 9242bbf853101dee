import type {UnknownAction} from '@reduxjs/toolkit';
import {
  listKeptDefects,
  listKeptPhotos,
} from '../../domain/inspections/keptDefects';
import type {Id} from '../../domain/records/common';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {transactionCommitted} from '../databaseActions';
import {selectOpenAnswers} from './draftAnswers';
import {inspectionClosed, selectOpenInspection} from './openInspections';
import {removePhotoFiles} from '../photos/photoDeletion';
import {
  photosDeleted,
  photosSaved,
  selectInspectionPhotos,
} from '../photos/photos';
import {measurementDraftsCleared} from '../tension/tensionDrafts';
import {
  readingsDeleted,
  readingsSaved,
  selectInspectionReadings,
} from '../tension/tensionReadings';
import type {AppThunk, RootState} from '../types';
import {createRatingContext, listQuickRatingActions} from './ratingContext';

const createReadingsAction = (
  state: RootState,
  inspectionId: Id,
  keepRecords: boolean,
): UnknownAction => {
  const readings = selectInspectionReadings(state, inspectionId);
  return keepRecords
    ? readingsSaved(
        readings.map(reading => ({
          ...reading,
          inspectionId: undefined,
          itemId: undefined,
        })),
      )
    : readingsDeleted(readings.map(({id}) => id));
};

interface DiscardOptions {
  /** Keeps the readings, and the defects with their photos as quick ratings. */
  keepRecords: boolean;
}

export const discardInspection =
  (
    inspectionId: Id,
    {keepRecords}: DiscardOptions,
  ): AppThunk<Promise<Result<void, 'inspectionNotOpen'>>> =>
  async (dispatch, getState, {device}) => {
    const state = getState();
    const boatId = selectOpenInspection(state, inspectionId)?.boatId;
    const context = boatId && createRatingContext(state, device, boatId);
    if (!context) {
      return createFailure('inspectionNotOpen');
    }
    const keptAnswers = keepRecords
      ? selectOpenAnswers(state, inspectionId)
      : [];
    const defects = listKeptDefects(keptAnswers, state.latestRatings).map(
      defect => ({...defect, quickRatingId: device.ids.createId()}),
    );
    const quickRatingActions = defects.flatMap(
      ({quickRatingId, answer}, index) =>
        listQuickRatingActions(
          {...context, sequence: context.sequence + index},
          quickRatingId,
          answer,
        ),
    );
    const photos = selectInspectionPhotos(state, inspectionId);
    const keptPhotos = listKeptPhotos(photos, defects);
    const deletedPhotos = photos.filter(
      photo => !keptPhotos.some(({id}) => id === photo.id),
    );
    dispatch(
      transactionCommitted([
        // The photos come first, because a completed inspection accepts none.
        photosSaved(keptPhotos),
        ...quickRatingActions,
        createReadingsAction(state, inspectionId, keepRecords),
        photosDeleted(deletedPhotos.map(({id}) => id)),
        measurementDraftsCleared(inspectionId),
        inspectionClosed(inspectionId),
      ]),
    );
    await dispatch(removePhotoFiles(deletedPhotos));
    return createSuccess(undefined);
  };
