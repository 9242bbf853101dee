import {
  createAnswer,
  type ComponentRatingInput,
} from '../../domain/inspections/answers';
import {
  findAnswerError,
  type AnswerError,
} from '../../domain/inspections/answerValidation';
import {QUICK_RATE_ITEM} from '../../domain/inspections/quickRating';
import {findWorstDefect} from '../../domain/inspections/ratings';
import {TEXT_LIMITS, type Id} from '../../domain/records/common';
import type {Rating} from '../../domain/records/inspection';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {transactionCommitted} from '../databaseActions';
import {selectPendingDefect} from './findings';
import {photosSaved} from '../photos/photos';
import type {AppThunk, RootState} from '../types';
import {createRatingContext, listQuickRatingActions} from './ratingContext';

/**
 * The worse of the component's open finding and its defect in an unfinished
 * inspection. A better quick rating than this needs a reason.
 */
export const selectOutstandingDefect = (
  state: RootState,
  componentId: Id,
): Rating | undefined => {
  const pending = selectPendingDefect(state, componentId);
  return findWorstDefect(
    [pending, state.latestRatings[componentId]].flatMap(
      source => source?.rating ?? [],
    ),
  );
};

interface QuickRatingInput extends ComponentRatingInput {
  note?: string;
  /** Photos of the component that belong to no inspection yet. */
  photoIds?: Id[];
}

/** Stores a completed one-item inspection and returns its id. */
export const saveQuickRating =
  ({
    componentId,
    rating,
    location,
    reason,
    note = '',
    photoIds = [],
  }: QuickRatingInput): AppThunk<Result<Id, AnswerError>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const boatId = state.components[componentId]?.boatId;
    const ratingContext = boatId && createRatingContext(state, device, boatId);
    if (!ratingContext) {
      return createFailure('componentNotActive');
    }
    if (note.length > TEXT_LIMITS.note) {
      return createFailure('textTooLong');
    }
    const defect = selectOutstandingDefect(state, componentId);
    const context = {
      ...ratingContext,
      item: QUICK_RATE_ITEM,
      currentRatings: defect ? {[componentId]: {rating: defect}} : {},
    };
    const input = {
      rating,
      componentRatings: [{componentId, rating, location, reason}],
    };
    const error = findAnswerError(input, context, 'fourState');
    if (error) {
      return createFailure(error);
    }
    const id = device.ids.createId();
    const answer = {
      ...createAnswer(input, context),
      itemId: QUICK_RATE_ITEM.id,
      note: note.trim(),
    };
    const actions = listQuickRatingActions(context, id, answer);
    const photos = photoIds
      .flatMap(photoId => state.photos[photoId] ?? [])
      .filter(photo => photo.componentId === componentId && !photo.inspectionId)
      .map(photo => ({...photo, inspectionId: id, itemId: answer.itemId}));
    // The photos come first, because a completed inspection accepts none.
    dispatch(transactionCommitted([photosSaved(photos), ...actions]));
    return createSuccess(id);
  };
