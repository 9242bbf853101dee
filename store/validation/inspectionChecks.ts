import type {BoatRecord, Id} from '../../domain/records/common';
import type {Database} from '../../domain/records/database';
import {
  getDraftId,
  type AnswerRatings,
  type DiameterMeasurement,
} from '../../domain/records/inspection';
import {isOwned, type ReferenceChecks} from './references';

export const createInspectionChecks = (database: Database): ReferenceChecks => {
  const {components, inspections, rigSnapshots, checklistSnapshots} = database;
  const openIdsByBoatId = new Map(
    Object.values(database.openInspections).map(({boatId, id}) => [boatId, id]),
  );
  const findingKeys = new Set(
    Object.values(database.boatFindings).map(
      ({inspectionId, itemId}) => `${inspectionId} ${itemId}`,
    ),
  );

  // A sequence above the counter would outrank ratings given after the import.
  const isAllocated = ({sequence}: {sequence: number}): boolean =>
    sequence <= (database.counters.ratings?.value ?? 0);

  const listItemIds = (checklistSnapshotId: Id): string[] =>
    checklistSnapshots[checklistSnapshotId]?.template.items.map(({id}) => id) ??
    [];

  const isValidAnswer = (owner: BoatRecord, answer: AnswerRatings): boolean =>
    [answer, ...answer.componentRatings].every(
      rating =>
        isAllocated(rating) &&
        isOwned(owner, rigSnapshots, rating.rigSnapshotId),
    ) &&
    answer.excludedComponentIds.every(id => isOwned(owner, components, id)) &&
    answer.componentRatings.every(({rigSnapshotId, componentId}) =>
      rigSnapshots[rigSnapshotId]?.components.some(
        ({id}) => id === componentId,
      ),
    );

  const hasValidDiameters = (
    owner: BoatRecord,
    {diameters = []}: {diameters?: DiameterMeasurement[]},
  ): boolean =>
    diameters.every(({componentId}) => isOwned(owner, components, componentId));

  return {
    rigSnapshots: snapshot => ({
      sequence: isAllocated(snapshot),
      boat: snapshot.boat.id === snapshot.boatId,
      masts: snapshot.masts.every(({boatId}) => boatId === snapshot.boatId),
      components: snapshot.components.every(
        ({id, boatId}) =>
          boatId === snapshot.boatId && isOwned(snapshot, components, id),
      ),
    }),
    openInspections: open => ({
      boatId: openIdsByBoatId.get(open.boatId) === open.id,
      id: !inspections[open.id],
      checklistSnapshotId: isOwned(
        open,
        checklistSnapshots,
        open.checklistSnapshotId,
      ),
      currentItemIndex:
        open.currentItemIndex <= listItemIds(open.checklistSnapshotId).length,
    }),
    draftAnswers: draft => ({
      inspectionId: isOwned(
        draft,
        database.openInspections,
        draft.inspectionId,
      ),
      id: draft.id === getDraftId(draft.inspectionId, draft.itemId),
      answer: !draft.answer || isValidAnswer(draft, draft.answer),
      diameters: hasValidDiameters(draft, draft),
    }),
    inspections: inspection => {
      const {id, answers, checklistSnapshotId, rigSnapshotId} = inspection;
      const itemIds = listItemIds(checklistSnapshotId);
      return {
        sequence: isAllocated(inspection),
        rigSnapshotId: isOwned(inspection, rigSnapshots, rigSnapshotId),
        checklistSnapshotId: isOwned(
          inspection,
          checklistSnapshots,
          checklistSnapshotId,
        ),
        readingComparisons: inspection.readingComparisons.every(
          ({readingId}) =>
            database.tensionReadings[readingId]?.inspectionId === id,
        ),
        answers:
          answers.length === itemIds.length &&
          answers.every(
            (answer, index) =>
              answer.itemId === itemIds[index] &&
              isValidAnswer(inspection, answer) &&
              hasValidDiameters(inspection, answer) &&
              (!answer.boatDefect || findingKeys.has(`${id} ${answer.itemId}`)),
          ),
      };
    },
    corrections: correction => ({
      inspectionId: isOwned(correction, inspections, correction.inspectionId),
      mistakenReadingIds: correction.mistakenReadingIds.every(id =>
        isOwned(correction, database.tensionReadings, id),
      ),
    }),
    boatFindings: finding => {
      const answer = inspections[finding.inspectionId]?.answers.find(
        ({itemId}) => itemId === finding.itemId,
      );
      return {
        inspectionId: isOwned(finding, inspections, finding.inspectionId),
        rating: finding.rating === answer?.boatDefect?.rating,
        resolution: !finding.resolution || isAllocated(finding.resolution),
      };
    },
  };
};
