import type {ItemCounts} from '../domain/inspections/itemCounts';
import type {ChecklistTemplate} from '../domain/records/checklist';
import type {ItemRating} from '../domain/records/inspection';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';
import {ratingMessages} from './vocabulary';

export const inspectionMessages = createMessages('inspection', {
  rating: 'Rating',
  location: 'Where',
  note: 'Note',
  reason: 'Why is it no longer {rating}?',
  summary: 'Summary',
  progress: 'Items answered',
  checkedCount: '{checked} of {total} checked',
  complete:
    '{unanswered, plural, =0 {Complete inspection} other {Skip the remaining # and complete}}',
});

/** Uses the insurer's own word when `template` has one. */
export const formatRating = (
  {formatText}: Formatter,
  rating: ItemRating,
  template?: Pick<ChecklistTemplate, 'insurerWording'>,
): string => {
  const insurerLabels: Partial<Record<ItemRating, string>> =
    template?.insurerWording?.ratingLabels ?? {};
  return insurerLabels[rating] ?? formatText(ratingMessages[rating]);
};

export const formatCheckedCount = (
  {formatText}: Formatter,
  {checked, total}: ItemCounts,
): string => formatText(inspectionMessages.checkedCount, {checked, total});
