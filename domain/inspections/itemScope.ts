import type {ChecklistItem, ItemTarget} from '../records/checklist';
import type {Component} from '../records/component';

/** A mast can have these although its owner has not listed them. */
const MAST_TARGETS: ItemTarget[] = [
  'mastheadFitting',
  'mastStep',
  'mastPartners',
];

/** True when the item is about parts that the boat lacks, such as rod stays. */
export const isForAbsentParts = (
  {appliesTo}: Pick<ChecklistItem, 'appliesTo'>,
  applicableComponents: readonly Component[],
): boolean =>
  applicableComponents.length === 0 &&
  appliesTo.length > 0 &&
  !appliesTo.some(target => MAST_TARGETS.includes(target));
