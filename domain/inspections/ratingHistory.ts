import {listApplicableComponents} from '../componentKinds';
import type {ChecklistTemplate} from '../records/checklist';
import type {Id, Table} from '../records/common';
import type {Component} from '../records/component';
import type {Answer, Inspection} from '../records/inspection';
import {isGood} from './ratings';
import {
  createCoveredResult,
  findWorstResult,
  hasNamedRatings,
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

/** A component's state in the snapshots where the same items apply to it. */
interface ComponentVersion {
  component: Component;
  rigSnapshotIds: Id[];
}

/** An item, with the snapshots in which it applies to the component. */
interface ApplicableItem {
  itemIndex: number;
  rigSnapshotIds: ReadonlySet<Id>;
}

const listVersions = (
  componentId: Id,
  {rigSnapshots}: Snapshots,
): ComponentVersion[] => {
  const versions: Record<string, ComponentVersion> = {};
  for (const snapshot of Object.values(rigSnapshots)) {
    const component = snapshot.components.find(({id}) => id === componentId);
    if (component) {
      const key = `${component.kind}/${component.role}/${component.material}`;
      versions[key] ??= {component, rigSnapshotIds: []};
      versions[key].rigSnapshotIds.push(snapshot.id);
    }
  }
  return Object.values(versions);
};

const listApplicableItems = (
  template: ChecklistTemplate,
  versions: readonly ComponentVersion[],
): ApplicableItem[] =>
  template.items.flatMap((item, itemIndex) => {
    const ids = versions.flatMap(({component, rigSnapshotIds}) =>
      listApplicableComponents(item, [component]).length > 0
        ? rigSnapshotIds
        : [],
    );
    return ids.length > 0 ? {itemIndex, rigSnapshotIds: new Set(ids)} : [];
  });

const findNamedResult = (
  answers: readonly Answer[],
  componentId: Id,
): ComponentResult | undefined =>
  answers.some(hasNamedRatings)
    ? findWorstResult(
        answers
          .filter(hasNamedRatings)
          .flatMap(listNamedResults)
          .filter(result => result.componentId === componentId),
      )
    : undefined;

/** The first covering answer that has a note, or else the latest one. */
const findCoveringAnswer = (
  answers: readonly Answer[],
  componentId: Id,
  applicableItems: readonly ApplicableItem[],
): Answer | undefined => {
  let latest: Answer | undefined;
  for (const {itemIndex, rigSnapshotIds} of applicableItems) {
    const answer = answers[itemIndex];
    if (
      answer &&
      rigSnapshotIds.has(answer.rigSnapshotId) &&
      isCovered(answer, componentId)
    ) {
      if (answer.note !== '' && isGood(answer.rating)) {
        return answer;
      }
      if (!latest || answer.sequence > latest.sequence) {
        latest = answer;
      }
    }
  }
  return latest;
};

/**
 * Each inspection's worst result for the component, latest first. It derives no
 * other component's results, which would take far longer than a frame.
 */
export const listRatingHistory = (
  componentId: Id,
  inspections: readonly Inspection[],
  snapshots: Snapshots,
): RatingHistoryEntry[] => {
  const versions = listVersions(componentId, snapshots);
  const itemsByChecklistId: Table<ApplicableItem[]> = {};
  const entries: RatingHistoryEntry[] = [];
  for (const {id, checklistSnapshotId, answers} of inspections) {
    const template =
      snapshots.checklistSnapshots[checklistSnapshotId]?.template;
    if (!template) {
      continue;
    }
    const items = (itemsByChecklistId[checklistSnapshotId] ??=
      listApplicableItems(template, versions));
    const covering = findCoveringAnswer(answers, componentId, items);
    const result =
      findNamedResult(answers, componentId) ??
      (covering &&
        createCoveredResult(covering, componentId, template.ratingScheme));
    if (result) {
      entries.push({inspectionId: id, sourceName: template.name, ...result});
    }
  }
  return entries.sort((left, right) => right.sequence - left.sequence);
};
