import type {Life} from './age';
import type {ItemRating, Rating} from './records/inspection';

/** Worst first. Unrated ranks below good: nobody has looked at it. */
export const CONDITIONS = ['poor', 'fair', 'unrated', 'good'] as const;

/** Displayed as red, amber, grey and green. */
export type Condition = (typeof CONDITIONS)[number];

const CONDITION_BY_RATING: Record<ItemRating, Condition> = {
  good: 'good',
  pass: 'good',
  fair: 'fair',
  attention: 'fair',
  poor: 'poor',
  fail: 'poor',
  na: 'unrated',
  notChecked: 'unrated',
};

export const getRatingCondition = (
  rating: ItemRating | undefined,
): Condition => (rating ? CONDITION_BY_RATING[rating] : 'unrated');

export const isRating = (rating: ItemRating): rating is Rating =>
  getRatingCondition(rating) !== 'unrated';

export const isDefect = (rating: ItemRating | undefined): boolean =>
  ['fair', 'poor'].includes(getRatingCondition(rating));

/** Negative when `left` is worse than `right`. */
export const compareConditions = (left: Condition, right: Condition): number =>
  CONDITIONS.indexOf(left) - CONDITIONS.indexOf(right);

export const getWorstCondition = (
  conditions: readonly Condition[],
): Condition =>
  CONDITIONS.find(condition => conditions.includes(condition)) ?? 'unrated';

export const getComponentCondition = (
  rating: Rating | undefined,
  life: Life,
): Condition =>
  life.state === 'overdue' ? 'poor' : getRatingCondition(rating);
