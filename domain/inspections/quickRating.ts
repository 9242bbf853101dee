import {
  QUICK_RATE_TEMPLATE_ID,
  type ChecklistItem,
  type ChecklistTemplate,
} from '../records/checklist';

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

/** For a defect from a checklist's page, which carries it forward by `itemId`. */
export const createQuickRateTemplate = (itemId: string): ChecklistTemplate => ({
  ...QUICK_RATE_TEMPLATE,
  items: [{...QUICK_RATE_ITEM, id: itemId}],
});
