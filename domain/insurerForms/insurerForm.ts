import type {
  InsurerForm,
  InsurerWording,
  ItemTarget,
} from '../records/checklist';
import {TEXT_LIMITS, type Id, type Timestamp} from '../records/common';

/** `itemCount` counts items. The other limits count characters. */
export const INSURER_FORM_LIMITS = {
  itemCount: 300,
  pastedText: 100_000,
  ratingLabel: 20,
  itemNumber: 20,
  itemTitle: 1000,
  section: TEXT_LIMITS.title,
} as const;

/** `section` and `number` are empty when the insurer's form has none. */
export interface InsurerItemText {
  section: string;
  number: string;
  title: string;
}

export interface InsurerItemDraft extends InsurerItemText {
  id: string;
  appliesTo: ItemTarget[];
}

export interface InsurerFormDetails extends Required<InsurerWording> {
  name: string;
}

export interface InsurerFormDraft extends InsurerFormDetails {
  items: InsurerItemDraft[];
}

export type InsurerFormError = 'noItems' | 'tooManyItems' | 'itemTooLong';

export const isItemTooLong = ({title, section}: InsurerItemText): boolean =>
  title.length > INSURER_FORM_LIMITS.itemTitle ||
  section.length > INSURER_FORM_LIMITS.section;

export const findItemsError = (
  items: readonly InsurerItemText[],
): InsurerFormError | undefined => {
  if (items.length === 0) {
    return 'noItems';
  }
  if (items.length > INSURER_FORM_LIMITS.itemCount) {
    return 'tooManyItems';
  }
  return items.some(isItemTooLong) ? 'itemTooLong' : undefined;
};

export const buildInsurerForm = (
  {name, items, insurerName, ratingLabels, declaration}: InsurerFormDraft,
  id: Id,
  updatedAt: Timestamp,
): InsurerForm => ({
  id,
  name,
  ratingScheme: 'threeState',
  purpose: '',
  tools: [],
  items: items.map(({number, ...item}) => ({
    ...item,
    ...(number ? {number} : {}),
    lookFor: '',
    howTo: '',
    failure: '',
  })),
  insurerWording: {insurerName, ratingLabels, declaration},
  updatedAt,
});

export const toInsurerFormDraft = (form: InsurerForm): InsurerFormDraft => ({
  insurerName: '',
  ...form.insurerWording,
  name: form.name,
  items: form.items.map(({id, section, number = '', title, appliesTo}) => ({
    id,
    section,
    number,
    title,
    appliesTo,
  })),
});
