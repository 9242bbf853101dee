import {createOptions, type Option} from '../../components/forms/option';
import {
  BUNDLED_TEMPLATE_IDS,
  QUICK_RATE_TEMPLATE_ID,
} from '../../domain/records/checklist';
import type {Table} from '../../domain/records/common';
import type {
  ChecklistSnapshot,
  Inspection,
} from '../../domain/records/inspection';
import type {Formatter} from '../../i18n/formatter';
import {filterMessages} from './messages';

export const ALL_TEMPLATES = 'all';

const BUILT_IN_FILTERS = [
  ALL_TEMPLATES,
  ...BUNDLED_TEMPLATE_IDS,
  QUICK_RATE_TEMPLATE_ID,
] as const;

/** One per template in use. An insurer's form has its most recent name. */
export const listFilterOptions = (
  formatter: Formatter,
  inspections: readonly Inspection[],
  checklistSnapshots: Table<ChecklistSnapshot>,
): Option<string>[] => {
  const namesByTemplateId = new Map<string, string>();
  for (const {templateId, checklistSnapshotId} of inspections) {
    if (!namesByTemplateId.has(templateId)) {
      const name = checklistSnapshots[checklistSnapshotId]?.template.name ?? '';
      namesByTemplateId.set(templateId, name);
    }
  }
  const builtInFilters = BUILT_IN_FILTERS.filter(
    filter => filter === ALL_TEMPLATES || namesByTemplateId.has(filter),
  );
  const formOptions = [...namesByTemplateId]
    .filter(([templateId]) => !builtInFilters.some(id => id === templateId))
    .map(([value, label]) => ({value, label}));
  return [
    ...createOptions(formatter, builtInFilters, filterMessages),
    ...formOptions,
  ];
};
