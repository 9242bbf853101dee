import {getRatingCondition} from '../condition';
import type {ItemRating} from '../records/inspection';

/** `good`, `fair` and `poor` also count Pass, Attention and Fail. */
export interface ItemCounts {
  total: number;
  /** Items that were rated. N/A and skipped items are not. */
  checked: number;
  good: number;
  fair: number;
  poor: number;
  na: number;
  notChecked: number;
  /** Always 0 for a completed inspection. */
  unanswered: number;
}

/** An open inspection passes its checklist's item count as `total`. */
export const countItems = (
  answers: readonly {rating: ItemRating}[],
  total: number = answers.length,
): ItemCounts => {
  const counts = {good: 0, fair: 0, poor: 0, unrated: 0};
  for (const {rating} of answers) {
    counts[getRatingCondition(rating)] += 1;
  }
  const {good, fair, poor, unrated} = counts;
  const na = answers.filter(({rating}) => rating === 'na').length;
  return {
    total,
    checked: good + fair + poor,
    good,
    fair,
    poor,
    na,
    notChecked: unrated - na,
    unanswered: total - answers.length,
  };
};
