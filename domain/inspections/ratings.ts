import {compareConditions, getRatingCondition, isDefect} from '../condition';
import type {RatingScheme} from '../records/checklist';
import type {ItemRating, Rating} from '../records/inspection';

export const RATINGS_BY_SCHEME: Record<
  RatingScheme,
  Record<'good' | 'fair' | 'poor', Rating>
> = {
  fourState: {good: 'good', fair: 'fair', poor: 'poor'},
  threeState: {good: 'pass', fair: 'attention', poor: 'fail'},
};

export const isGood = (rating: ItemRating | undefined): boolean =>
  getRatingCondition(rating) === 'good';

/** Negative when `left` is worse than `right`. Works across rating schemes. */
export const compareRatings = (
  left: ItemRating | undefined,
  right: ItemRating | undefined,
): number =>
  compareConditions(getRatingCondition(left), getRatingCondition(right));

/** True when `previous` is a defect and `next` is better or absent. */
export const isImprovement = (
  previous: ItemRating | undefined,
  next: ItemRating | undefined,
): boolean => isDefect(previous) && compareRatings(previous, next) < 0;

/** Undefined when `ratings` has no amber or red rating. */
export const findWorstDefect = (
  ratings: readonly Rating[],
): Rating | undefined => ratings.filter(isDefect).sort(compareRatings)[0];
