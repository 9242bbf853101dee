import {groupByKey} from '../collections';
import {listApplicableComponents} from '../componentKinds';
import type {RatingScheme} from '../records/checklist';
import type {Id} from '../records/common';
import type {Database} from '../records/database';
import type {Answer, ComponentRating} from '../records/inspection';
import {compareRatings, RATINGS_BY_SCHEME} from './ratings';

export type Snapshots = Pick<Database, 'rigSnapshots' | 'checklistSnapshots'>;

/** One item's rating of one component. Derived from an `Answer`, never stored. */
export interface ComponentResult extends ComponentRating {
  itemId: string;
  note: string;
  /** False when the component was covered by a Good for the whole item. */
  isNamed: boolean;
}

/** A completed inspection, or an open one with its answers so far. */
interface AnsweredChecklist {
  checklistSnapshotId: Id;
  answers: readonly Answer[];
}

export const hasNamedRatings = (answer: Answer): boolean =>
  answer.componentRatings.length > 0;

export const listNamedResults = ({
  itemId,
  note,
  componentRatings,
}: Answer): ComponentResult[] =>
  componentRatings.map(named => ({...named, itemId, note, isNamed: true}));

/** Whether `answer` rates an applicable component without naming it. */
export const isCovered = (answer: Answer, componentId: Id): boolean =>
  answer.coversRemaining &&
  !answer.excludedComponentIds.includes(componentId) &&
  !answer.componentRatings.some(named => named.componentId === componentId);

export const createCoveredResult = (
  answer: Answer,
  componentId: Id,
  scheme: RatingScheme,
): ComponentResult => {
  const rating = RATINGS_BY_SCHEME[scheme].good;
  return {
    componentId,
    rating,
    sequence: answer.sequence,
    ratedAt: answer.answeredAt,
    rigSnapshotId: answer.rigSnapshotId,
    itemId: answer.itemId,
    // The note of a page with a defect is about the defect.
    note: answer.rating === rating ? answer.note : '',
    isNamed: false,
  };
};

/** Every result of every item, in answer order. */
export const listComponentResults = (
  {checklistSnapshotId, answers}: AnsweredChecklist,
  {checklistSnapshots, rigSnapshots}: Snapshots,
): ComponentResult[] => {
  const template = checklistSnapshots[checklistSnapshotId]?.template;
  return answers.flatMap(answer => {
    const item = template?.items.find(({id}) => id === answer.itemId);
    const rig = rigSnapshots[answer.rigSnapshotId];
    if (!template || !item || !rig || !answer.coversRemaining) {
      return listNamedResults(answer);
    }
    const coveredResults = listApplicableComponents(item, rig.components)
      .filter(({id}) => isCovered(answer, id))
      .map(({id}) => createCoveredResult(answer, id, template.ratingScheme));
    return [...listNamedResults(answer), ...coveredResults];
  });
};

/** Worst first, then named before covered, then latest first. */
const compareResults = (
  left: ComponentResult,
  right: ComponentResult,
): number =>
  compareRatings(left.rating, right.rating) ||
  Number(right.isNamed) - Number(left.isNamed) ||
  right.sequence - left.sequence;

/** One component's worst result. A missing note comes from its next worst. */
export const findWorstResult = (
  results: readonly ComponentResult[],
): ComponentResult | undefined => {
  const sorted = [...results].sort(compareResults);
  const worst = sorted[0];
  const noted = sorted.find(({isNamed, note}) => isNamed && note !== '');
  return worst && noted ? {...worst, note: noted.note} : worst;
};

export const groupByComponent = (
  results: readonly ComponentResult[],
): Map<Id, ComponentResult[]> =>
  groupByKey(results, ({componentId}) => componentId);

/** One result per component: within an inspection, the worst one wins. */
export const listWorstResults = (
  results: readonly ComponentResult[],
): ComponentResult[] =>
  [...groupByComponent(results).values()].flatMap(
    group => findWorstResult(group) ?? [],
  );
