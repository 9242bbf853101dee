import type {Id, Timestamp} from './common';
import {COMPONENT_KINDS, type Material} from './component';

export const BUNDLED_TEMPLATE_IDS = [
  'preSail',
  'seasonal',
  'annual',
  'postStorm',
  'insurance',
] as const;
export type BundledTemplateId = (typeof BUNDLED_TEMPLATE_IDS)[number];

export const QUICK_RATE_TEMPLATE_ID = 'quickRate';

export const RATING_SCHEMES = ['fourState', 'threeState'] as const;
export type RatingScheme = (typeof RATING_SCHEMES)[number];

/**
 * Component kinds, with kind `other` subdivided so that a Good on the mast step
 * does not also rate a bobstay.
 */
export const ITEM_TARGETS = [
  ...COMPONENT_KINDS,
  'triatic',
  'bobstay',
  'customStay',
  'mastheadFitting',
  'mastStep',
  'mastPartners',
] as const;
export type ItemTarget = (typeof ITEM_TARGETS)[number];

export const MEASUREMENT_TYPES = ['tension', 'diameter'] as const;
type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

export interface ChecklistItem {
  id: string;
  /** The heading that consecutive items share: `On deck`, `B. Deck level`. */
  section: string;
  /** The number on an insurer's form: `B3`, `2.1`. */
  number?: string;
  title: string;
  lookFor: string;
  howTo: string;
  failure: string;
  /** What a Good or Pass rates. Empty when the item rates no component. */
  appliesTo: ItemTarget[];
  /** Restricts `appliesTo` to components of these materials. */
  materials?: Material[];
  measurement?: MeasurementType;
  safetyNote?: string;
  articleId?: string;
}

export interface InsurerWording {
  /** Absent on the bundled form. */
  insurerName?: string;
  ratingLabels: {pass: string; attention: string; fail: string};
  declaration: string;
}

export interface ChecklistTemplate {
  /** A `BundledTemplateId`, `QUICK_RATE_TEMPLATE_ID` or an `InsurerForm` id. */
  id: string;
  name: string;
  ratingScheme: RatingScheme;
  purpose: string;
  tools: string[];
  items: ChecklistItem[];
  /** Set when `ratingScheme` is `threeState`. */
  insurerWording?: InsurerWording;
}

/** A three-state checklist that the owner entered from their insurer's form. */
export interface InsurerForm extends ChecklistTemplate {
  id: Id;
  insurerWording: InsurerWording;
  updatedAt: Timestamp;
}
