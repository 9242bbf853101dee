import type {ChecklistItem, ItemTarget} from '../../domain/records/checklist';
import {STAY_KINDS} from '../../domain/records/component';
import type {ArticleId} from '../articles/article';

/** An item's wording, independent of any checklist's order and rating scheme. */
export interface ItemDefinition extends Omit<
  ChecklistItem,
  'id' | 'section' | 'number' | 'failure'
> {
  /** Criteria for Fair or Attention. */
  fair: string;
  /** Criteria for Poor or Fail. */
  poor: string;
  articleId: ArticleId;
}

export type ItemDefinitions = Record<string, ItemDefinition>;

export const ALL_STAYS: ItemTarget[] = [
  ...STAY_KINDS,
  'triatic',
  'bobstay',
  'customStay',
];
