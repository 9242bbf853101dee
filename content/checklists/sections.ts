import type {ChecklistItem} from '../../domain/records/checklist';
import type {ItemDefinition} from './itemDefinition';
import {ITEM_DEFINITIONS, type ItemId} from './items';

export interface Section {
  title: string;
  /** Displayed on the section's first item. */
  safetyNote?: string;
  itemIds: ItemId[];
}

type DefectLabels = Pick<ItemDefinition, 'fair' | 'poor'>;

export const buildSection = (
  {title, safetyNote, itemIds}: Section,
  labels: DefectLabels = {fair: 'Fair', poor: 'Poor'},
): ChecklistItem[] =>
  itemIds.map((id, index) => {
    const {fair, poor, ...wording}: ItemDefinition = ITEM_DEFINITIONS[id];
    return {
      ...wording,
      ...(index === 0 && safetyNote ? {safetyNote} : {}),
      id,
      section: title,
      failure: `${labels.fair}: ${fair}\n${labels.poor}: ${poor}`,
    };
  });
