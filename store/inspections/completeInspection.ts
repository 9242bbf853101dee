import {listFinalAnswers} from '../../domain/inspections/completion';
import type {Id} from '../../domain/records/common';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {transactionCommitted} from '../databaseActions';
import {selectDraftAnswers, selectOpenItemCounts} from './draftAnswers';
import {inspectionClosed, selectOpenInspection} from './openInspections';
import {selectSetting, settingsChanged} from '../settings';
import {
  measurementDraftsCleared,
  selectInvalidMeasurementItemIds,
} from '../tension/tensionDrafts';
import {selectReadingComparisons} from '../tension/tensionSeries';
import type {AppThunk} from '../types';
import {createRatingContext, listCompletionActions} from './ratingContext';

interface CompletionOptions {
  /** Records every unanswered item as not checked. */
  skipRemaining?: boolean;
}

type CompletionError =
  'inspectionNotOpen' | 'itemsUnanswered' | 'measurementInvalid';

/** The completed inspection keeps `inspectionId`. */
export const completeInspection =
  (
    inspectionId: Id,
    {skipRemaining = false}: CompletionOptions = {},
  ): AppThunk<Result<void, CompletionError>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const open = selectOpenInspection(state, inspectionId);
    const checklist =
      open && state.checklistSnapshots[open.checklistSnapshotId];
    const context = open && createRatingContext(state, device, open.boatId);
    if (!open || !checklist || !context) {
      return createFailure('inspectionNotOpen');
    }
    const {unanswered} = selectOpenItemCounts(state, inspectionId);
    if (unanswered > 0 && !skipRemaining) {
      return createFailure('itemsUnanswered');
    }
    if (selectInvalidMeasurementItemIds(state, inspectionId).length > 0) {
      return createFailure('measurementInvalid');
    }
    const inspectorName = open.inspectorName?.trim() || undefined;
    const actions = listCompletionActions(context, checklist, {
      id: inspectionId,
      startedAt: open.startedAt,
      notes: open.notes.trim(),
      method: open.method,
      inspectorName,
      readingComparisons: selectReadingComparisons(state, inspectionId),
      answers: listFinalAnswers(
        checklist.template,
        selectDraftAnswers(state, inspectionId),
        {
          sequence: context.sequence,
          answeredAt: context.now,
          rigSnapshotId: context.rigSnapshot.id,
        },
      ),
    });
    if (
      inspectorName &&
      inspectorName !== selectSetting(state, 'inspectorName')
    ) {
      actions.push(settingsChanged({inspectorName}));
    }
    dispatch(
      transactionCommitted([
        ...actions,
        measurementDraftsCleared(inspectionId),
        inspectionClosed(inspectionId),
      ]),
    );
    return createSuccess(undefined);
  };
