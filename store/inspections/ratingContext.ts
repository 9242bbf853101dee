import type {UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../../device/ports/device';
import {toTimestamp} from '../../domain/dates';
import {createBoatFindings} from '../../domain/inspections/completion';
import {listLatestRatingUpdates} from '../../domain/inspections/latestRatings';
import {createQuickRateTemplate} from '../../domain/inspections/quickRating';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Id, Timestamp} from '../../domain/records/common';
import type {
  Answer,
  ChecklistSnapshot,
  Inspection,
  RigSnapshot,
} from '../../domain/records/inspection';
import {boatFindingOpened} from './boatFindings';
import {
  checklistSnapshotAdded,
  selectMatchingChecklistSnapshot,
} from './checklistSnapshots';
import {selectNextSequence, sequenceAllocated} from './counters';
import {inspectionCompleted} from './inspections';
import {latestRatingsUpdated} from './latestRatings';
import {selectRig} from '../rig/rig';
import {rigSnapshotAdded, selectCurrentRigSnapshot} from './rigSnapshots';
import {selectSetting} from '../settings';
import type {RootState} from '../types';

/** The order, time and rig that one new rating or completion is recorded with. */
interface RatingContext {
  state: RootState;
  device: Device;
  sequence: number;
  now: Timestamp;
  rigSnapshot: RigSnapshot;
}

/** Undefined when the boat does not exist. */
export const createRatingContext = (
  state: RootState,
  device: Device,
  boatId: Id,
): RatingContext | undefined => {
  const rig = selectRig(state, boatId);
  if (!rig) {
    return undefined;
  }
  const sequence = selectNextSequence(state);
  const rigSnapshot = selectCurrentRigSnapshot(state, boatId) ?? {
    id: device.ids.createId(),
    boatId,
    sequence,
    ...rig,
  };
  const now = toTimestamp(device.clock.getNow());
  return {state, device, sequence, now, rigSnapshot};
};

/** Adding a snapshot that is already stored changes nothing. */
export const listContextActions = ({
  sequence,
  rigSnapshot,
}: RatingContext): UnknownAction[] => [
  sequenceAllocated(sequence),
  rigSnapshotAdded(rigSnapshot),
];

export const findOrCreateChecklistSnapshot = (
  {state, device}: Pick<RatingContext, 'state' | 'device'>,
  boatId: Id,
  template: ChecklistTemplate,
): ChecklistSnapshot =>
  selectMatchingChecklistSnapshot(state, boatId, template) ?? {
    id: device.ids.createId(),
    boatId,
    template,
  };

type InspectionContent = Pick<
  Inspection,
  | 'id'
  | 'startedAt'
  | 'notes'
  | 'method'
  | 'inspectorName'
  | 'readingComparisons'
  | 'answers'
>;

/** Stores a completed inspection, its boat findings and its index entries. */
export const listCompletionActions = (
  context: RatingContext,
  checklist: ChecklistSnapshot,
  content: InspectionContent,
): UnknownAction[] => {
  const {state, device, sequence, now, rigSnapshot} = context;
  const inspection: Inspection = {
    ...content,
    boatId: rigSnapshot.boatId,
    templateId: checklist.template.id,
    checklistSnapshotId: checklist.id,
    completedAt: now,
    sequence,
    rigSnapshotId: rigSnapshot.id,
    warningYears: selectSetting(state, 'warningYears'),
  };
  const updates = listLatestRatingUpdates(inspection, state.latestRatings, {
    rigSnapshots: state.rigSnapshots,
    checklistSnapshots: {[checklist.id]: checklist},
  });
  const findings = createBoatFindings(
    inspection,
    checklist.template.name,
    device.ids.createId,
  );
  return [
    ...listContextActions(context),
    checklistSnapshotAdded(checklist),
    inspectionCompleted(inspection),
    latestRatingsUpdated(updates),
    ...findings.map(finding => boatFindingOpened(finding)),
  ];
};

/** Stores `answer` as the completed one-item inspection `inspectionId`. */
export const listQuickRatingActions = (
  context: RatingContext,
  inspectionId: Id,
  answer: Answer,
): UnknownAction[] =>
  listCompletionActions(
    context,
    findOrCreateChecklistSnapshot(
      context,
      context.rigSnapshot.boatId,
      createQuickRateTemplate(answer.itemId),
    ),
    {
      id: inspectionId,
      startedAt: answer.answeredAt,
      notes: '',
      readingComparisons: [],
      answers: [answer],
    },
  );
