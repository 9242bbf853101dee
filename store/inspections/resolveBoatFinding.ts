import type {UnknownAction} from '@reduxjs/toolkit';
import {createAnswer} from '../../domain/inspections/answers';
import {QUICK_RATE_ITEM} from '../../domain/inspections/quickRating';
import {TEXT_LIMITS, type Id} from '../../domain/records/common';
import {
  RERATE_REASONS,
  type RerateReason,
} from '../../domain/records/inspection';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {
  boatFindingsResolved,
  selectBoatFinding,
  selectDefectRecords,
} from './boatFindings';
import {sequenceAllocated} from './counters';
import {transactionCommitted} from '../databaseActions';
import type {AppThunk} from '../types';
import {createRatingContext, listQuickRatingActions} from './ratingContext';

interface ResolutionInput {
  findingId: Id;
  reason: RerateReason;
  note?: string;
  /** Also records the same defect as Fair, in a quick rating. */
  isStillFair?: boolean;
}

type ResolutionError = 'findingNotOpen' | 'reasonRequired' | 'textTooLong';

/** Closes a finding on the boat together with its repeats. */
export const resolveBoatFinding =
  ({
    findingId,
    reason,
    note = '',
    isStillFair = false,
  }: ResolutionInput): AppThunk<Result<void, ResolutionError>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const finding = selectBoatFinding(state, findingId);
    const context =
      finding && createRatingContext(state, device, finding.boatId);
    if (!finding || !context || finding.resolution) {
      return createFailure('findingNotOpen');
    }
    if (!RERATE_REASONS.includes(reason)) {
      return createFailure('reasonRequired');
    }
    if (note.length > TEXT_LIMITS.note) {
      return createFailure('textTooLong');
    }
    const {sequence, now} = context;
    const resolution = {reason, note: note.trim(), resolvedAt: now, sequence};
    const actions: UnknownAction[] = [
      sequenceAllocated(sequence),
      boatFindingsResolved({
        ids: selectDefectRecords(state, findingId).map(({id}) => id),
        resolution,
      }),
    ];
    if (isStillFair) {
      const {description, itemId} = finding;
      const nextContext = {...context, sequence: sequence + 1};
      const ratings = createAnswer(
        {rating: 'fair', boatDefect: {rating: 'fair', description}},
        {...nextContext, item: QUICK_RATE_ITEM, currentRatings: {}},
      );
      const answer = {...ratings, itemId, note: resolution.note};
      actions.push(
        ...listQuickRatingActions(nextContext, device.ids.createId(), answer),
      );
    }
    dispatch(transactionCommitted(actions));
    return createSuccess(undefined);
  };
