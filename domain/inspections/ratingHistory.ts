import {listApplicableComponents} from '../componentKinds';
import type {ChecklistTemplate} from '../records/checklist';
import type {Id} from '../records/common';
import type {Inspection} from '../records/inspection';
import {
  createCoveredResult,
  findWorstResult,
  isCovered,
  listNamedResults,
  type ComponentResult,
  type Snapshots,
} from './results';

export interface RatingHistoryEntry extends ComponentResult {
  inspectionId: Id;
  /** The checklist's name when the rating was given. */
  sourceName: string;
}

/** For each item of a checklist, whether it applies to one component. */
type GetApplicability = (
  template: ChecklistTemplate,
  rigSnapshotId: Id,
) => boolean[];

// Many inspections share few snapshots, so each pair is evaluated once.
const createApplicabilityCache = (
  componentId: Id,
  {rigSnapshots}: Snapshots,
): GetApplicability => {
  const cache = new Map<ChecklistTemplate, Record<Id, boolean[]>>();
  return (template, rigSnapshotId) => {
    const byRigSnapshotId = cache.get(template) ?? {};
    const cached = byRigSnapshotId[rigSnapshotId];
    if (cached) {
      return cached;
    }
    const components = (rigSnapshots[rigSnapshotId]?.components ?? []).filter(
      ({id}) => id === componentId,
    );
    const applicability = template.items.map(
      item => listApplicableComponents(item, components).length > 0,
    );
    byRigSnapshotId[rigSnapshotId] = applicability;
    cache.set(template, byRigSnapshotId);
    return applicability;
  };
};

const findNamedResult = (
  {answers}: Inspection,
  componentId: Id,
): ComponentResult | undefined => {
  const namingAnswers = answers.filter(
    answer => answer.componentRatings.length > 0,
  );
  return namingAnswers.length === 0
    ? undefined
    : findWorstResult(
        namingAnswers
          .flatMap(listNamedResults)
          .filter(result => result.componentId === componentId),
      );
};

/**
 * One entry per inspection that rated the component, latest rating first. Equal
 * to filtering `listWorstResults`, without deriving other components' results.
 */
export const listRatingHistory = (
  componentId: Id,
  inspections: readonly Inspection[],
  snapshots: Snapshots,
): RatingHistoryEntry[] => {
  const getApplicability = createApplicabilityCache(componentId, snapshots);

  const findCoveredResult = (
    {answers}: Inspection,
    template: ChecklistTemplate,
  ): ComponentResult | undefined => {
    const [latest] = answers
      .filter(
        (answer, index) =>
          getApplicability(template, answer.rigSnapshotId)[index] &&
          isCovered(answer, componentId),
      )
      .sort((left, right) => right.sequence - left.sequence);
    return (
      latest && createCoveredResult(latest, componentId, template.ratingScheme)
    );
  };

  return inspections
    .flatMap(inspection => {
      const template =
        snapshots.checklistSnapshots[inspection.checklistSnapshotId]?.template;
      const result =
        template &&
        (findNamedResult(inspection, componentId) ??
          findCoveredResult(inspection, template));
      return result
        ? {...result, inspectionId: inspection.id, sourceName: template.name}
        : [];
    })
    .sort((left, right) => right.sequence - left.sequence);
};
