import {getRatingCondition, isDefect} from '../condition';
import {
  QUICK_RATE_TEMPLATE_ID,
  type ChecklistItem,
  type ChecklistTemplate,
} from '../records/checklist';
import type {Id, Table} from '../records/common';
import type {Answer, LatestRating, Rating} from '../records/inspection';
import {isNewerThan} from './latestRatings';
import {findWorstResult, groupByComponent, listNamedResults} from './results';

export const QUICK_RATE_ITEM: ChecklistItem = {
  id: 'quickRate',
  section: '',
  title: 'Quick rate',
  lookFor: '',
  howTo: '',
  failure: '',
  appliesTo: [],
};

export const QUICK_RATE_TEMPLATE: ChecklistTemplate = {
  id: QUICK_RATE_TEMPLATE_ID,
  name: 'Quick rate',
  ratingScheme: 'fourState',
  purpose: '',
  tools: [],
  items: [QUICK_RATE_ITEM],
};

/** A defect of a discarded inspection, as the answer of a quick rating. */
export interface KeptDefect {
  answer: Answer;
  /** Absent for a defect on the boat. */
  componentId?: Id;
  /** The items of the discarded inspection that recorded the defect. */
  sourceItemIds: string[];
}

const EMPTY_ANSWER = {
  itemId: QUICK_RATE_ITEM.id,
  componentRatings: [],
  coversRemaining: false,
  excludedComponentIds: [],
};

const toFourStateDefect = (rating: Rating): Rating =>
  getRatingCondition(rating) === 'poor' ? 'poor' : 'fair';

const listKeptComponentDefects = (
  answers: readonly Answer[],
  latestRatings: Table<LatestRating>,
): KeptDefect[] => {
  const defects = answers
    .flatMap(listNamedResults)
    .filter(({rating}) => isDefect(rating));
  return [...groupByComponent(defects)].flatMap(([componentId, results]) => {
    const pendingResults = results.filter(result =>
      isNewerThan(result, latestRatings[componentId]),
    );
    const worst = findWorstResult(pendingResults) ?? findWorstResult(results);
    if (!worst) {
      return [];
    }
    const {location, reason, sequence, ratedAt, rigSnapshotId, note} = worst;
    const shared = {
      rating: toFourStateDefect(worst.rating),
      sequence,
      rigSnapshotId,
    };
    return {
      componentId,
      sourceItemIds: results.map(({itemId}) => itemId),
      answer: {
        ...EMPTY_ANSWER,
        ...shared,
        answeredAt: ratedAt,
        note,
        componentRatings: [{...shared, componentId, location, reason, ratedAt}],
      },
    };
  });
};

const listKeptBoatDefects = (answers: readonly Answer[]): KeptDefect[] =>
  answers.flatMap(
    ({boatDefect, itemId, sequence, answeredAt, rigSnapshotId, note}) => {
      if (!boatDefect) {
        return [];
      }
      const rating = toFourStateDefect(boatDefect.rating);
      return {
        sourceItemIds: [itemId],
        answer: {
          ...EMPTY_ANSWER,
          rating,
          sequence,
          answeredAt,
          rigSnapshotId,
          note,
          boatDefect: {...boatDefect, rating},
        },
      };
    },
  );

/** Each keeps its `sequence`, so it never displaces a rating given after it. */
export const listKeptDefects = (
  answers: readonly Answer[],
  latestRatings: Table<LatestRating>,
): KeptDefect[] => [
  ...listKeptComponentDefects(answers, latestRatings),
  ...listKeptBoatDefects(answers),
];
