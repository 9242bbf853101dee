import {toTimestamp} from '../../domain/dates';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Id, Timestamp} from '../../domain/records/common';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {checklistSnapshotAdded} from './checklistSnapshots';
import {transactionCommitted} from '../databaseActions';
import {selectTemplate} from './insurerForms';
import {openInspectionSaved, selectBoatOpenInspection} from './openInspections';
import {selectSetting} from '../settings';
import type {AppThunk} from '../types';
import {findOrCreateChecklistSnapshot} from './ratingContext';

interface StartInput {
  boatId: Id;
  templateId: string;
}

type StartError = 'boatNotFound' | 'templateNotFound' | 'inspectionAlreadyOpen';

/** Leaves out an insurer form's `updatedAt`, which is not part of its wording. */
const getWording = (
  template: ChecklistTemplate & {updatedAt?: Timestamp},
): ChecklistTemplate => {
  const wording = {...template};
  delete wording.updatedAt;
  return wording;
};

export const startInspection =
  ({boatId, templateId}: StartInput): AppThunk<Result<Id, StartError>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const template = selectTemplate(state, templateId);
    if (!state.boats[boatId]) {
      return createFailure('boatNotFound');
    }
    if (!template) {
      return createFailure('templateNotFound');
    }
    if (selectBoatOpenInspection(state, boatId)) {
      return createFailure('inspectionAlreadyOpen');
    }
    const checklist = findOrCreateChecklistSnapshot(
      {state, device},
      boatId,
      getWording(template),
    );
    const id = device.ids.createId();
    dispatch(
      transactionCommitted([
        checklistSnapshotAdded(checklist),
        openInspectionSaved({
          id,
          boatId,
          templateId,
          checklistSnapshotId: checklist.id,
          startedAt: toTimestamp(device.clock.getNow()),
          notes: '',
          inspectorName: selectSetting(state, 'inspectorName'),
          currentItemIndex: 0,
        }),
      ]),
    );
    return createSuccess(id);
  };
