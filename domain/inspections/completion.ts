import type {ChecklistTemplate} from '../records/checklist';
import type {Id} from '../records/common';
import type {
  Answer,
  BoatFinding,
  DraftAnswer,
  Inspection,
} from '../records/inspection';
import {findUnassignedDefect} from './answers';

/** A defect that was never assigned to a component is kept on the boat. */
const toAnswer = ({
  itemId,
  note,
  diameters,
  answer,
}: DraftAnswer): Answer | undefined => {
  if (!answer) {
    return undefined;
  }
  const rating = findUnassignedDefect(answer) ?? answer.boatDefect?.rating;
  const description = answer.boatDefect?.description.trim() ?? '';
  return {
    ...answer,
    itemId,
    note: note.trim(),
    diameters,
    boatDefect: rating && {rating, description},
  };
};

/** The answered pages as completion would store them, in checklist order. */
export const listAnswers = (
  template: ChecklistTemplate,
  drafts: readonly DraftAnswer[],
): Answer[] => {
  const draftsByItemId = new Map(drafts.map(draft => [draft.itemId, draft]));
  return template.items.flatMap(item => {
    const draft = draftsByItemId.get(item.id);
    const answer = draft && toAnswer(draft);
    if (answer?.boatDefect?.description === '') {
      const boatDefect = {...answer.boatDefect, description: item.title};
      return {...answer, boatDefect};
    }
    return answer ?? [];
  });
};

/** One answer per item. An unanswered item keeps its note and measurements. */
export const listFinalAnswers = (
  template: ChecklistTemplate,
  drafts: readonly DraftAnswer[],
  completion: Pick<Answer, 'sequence' | 'answeredAt' | 'rigSnapshotId'>,
): Answer[] => {
  const answers = listAnswers(template, drafts);
  return template.items.map(({id}): Answer => {
    const answer = answers.find(({itemId}) => itemId === id);
    if (answer) {
      return answer;
    }
    const draft = drafts.find(({itemId}) => itemId === id);
    return {
      ...completion,
      itemId: id,
      rating: 'notChecked',
      note: draft?.note.trim() ?? '',
      diameters: draft?.diameters,
      componentRatings: [],
      coversRemaining: false,
      excludedComponentIds: [],
    };
  });
};

export const createBoatFindings = (
  inspection: Inspection,
  sourceName: string,
  createId: () => Id,
): BoatFinding[] =>
  inspection.answers.flatMap(({boatDefect, itemId, answeredAt}) =>
    boatDefect
      ? {
          ...boatDefect,
          id: createId(),
          boatId: inspection.boatId,
          inspectionId: inspection.id,
          itemId,
          sourceName,
          openedAt: answeredAt,
        }
      : [],
  );
