import type {UnknownAction} from '@reduxjs/toolkit';
import {
  listKeptDefects,
  QUICK_RATE_TEMPLATE,
} from '../../domain/inspections/quickRating';
import type {Id} from '../../domain/records/common';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {transactionCommitted} from '../databaseActions';
import {selectOpenAnswers} from '../draftAnswers';
import {inspectionClosed, selectOpenInspection} from '../openInspections';
import {measurementDraftsCleared} from '../tensionDrafts';
import {
  readingsDeleted,
  readingsSaved,
  selectInspectionReadings,
} from '../tensionReadings';
import type {AppThunk, RootState} from '../types';
import {
  createRatingContext,
  findOrCreateChecklistSnapshot,
  listCompletionActions,
} from './ratingContext';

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
  /** Keeps the readings, and each defect with its photos as a quick rating. */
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
    const checklist = findOrCreateChecklistSnapshot(
      context,
      boatId,
      QUICK_RATE_TEMPLATE,
    );
    const quickRatingActions = defects.flatMap(
      ({quickRatingId, answer}, index) =>
        listCompletionActions(
          {...context, sequence: context.sequence + index},
          checklist,
          {
            id: quickRatingId,
            startedAt: answer.answeredAt,
            notes: '',
            readingComparisons: [],
            answers: [answer],
          },
        ),
    );
    dispatch(
      transactionCommitted([
        ...quickRatingActions,
        createReadingsAction(state, inspectionId, keepRecords),
        measurementDraftsCleared(inspectionId),
        inspectionClosed(inspectionId),
      ]),
    );
    return createSuccess(undefined);
  };
