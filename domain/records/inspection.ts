import type {Boat, Mast} from './boat';
import type {ChecklistTemplate} from './checklist';
import type {BoatRecord, Dimension, Id, Timestamp} from './common';
import type {Component} from './component';
import type {ReadingComparison} from './tension';

export const RATINGS = [
  'good',
  'fair',
  'poor',
  'pass',
  'attention',
  'fail',
] as const;
export type Rating = (typeof RATINGS)[number];

/** `na` and `notChecked` answer an item without rating anything. */
export const ITEM_RATINGS = [...RATINGS, 'na', 'notChecked'] as const;
export type ItemRating = (typeof ITEM_RATINGS)[number];

export const DEFECT_LOCATIONS = ['upperEnd', 'middle', 'lowerEnd'] as const;
export type DefectLocation = (typeof DEFECT_LOCATIONS)[number];

export const RERATE_REASONS = ['repaired', 'lookedAgain', 'mistake'] as const;
export type RerateReason = (typeof RERATE_REASONS)[number];

export const INSPECTION_METHODS = ['fromDeck', 'aloft', 'mastDown'] as const;
export type InspectionMethod = (typeof INSPECTION_METHODS)[number];

/** A boat with its active masts and components, in display order. */
export interface Rig {
  boat: Boat;
  masts: Mast[];
  components: Component[];
}

/** Immutable. Inspections share one snapshot while the rig is unchanged. */
export interface RigSnapshot extends BoatRecord, Rig {
  /** Creation order, from the same counter as `Answer.sequence`. */
  sequence: number;
}

/** Immutable. Inspections share one snapshot while the wording is unchanged. */
export interface ChecklistSnapshot extends BoatRecord {
  template: ChecklistTemplate;
}

/**
 * A rating given to one component by name. It has its own `sequence`, so editing
 * the rest of its page does not move it after a newer rating.
 */
export interface ComponentRating {
  componentId: Id;
  rating: Rating;
  location?: DefectLocation;
  /** Required when the rating improves on an open finding. */
  reason?: RerateReason;
  sequence: number;
  ratedAt: Timestamp;
  /** The rig when the page first named the component, so it contains it. */
  rigSnapshotId: Id;
}

/** A defect with no component. Completion turns it into a `BoatFinding`. */
export interface BoatDefect {
  rating: Rating;
  /** Can be empty in a draft. Completion then uses the item's title. */
  description: string;
}

export interface DiameterMeasurement {
  componentId: Id;
  diameter: Dimension;
}

export interface Answer {
  itemId: string;
  rating: ItemRating;
  /** Index in the order of all ratings. Independent of the device clock. */
  sequence: number;
  answeredAt: Timestamp;
  note: string;
  /** The rig at `answeredAt`, which determines what a Good covered. */
  rigSnapshotId: Id;
  componentRatings: ComponentRating[];
  /** True when the applicable components that are not named were good. */
  coversRemaining: boolean;
  /** Components left out of `coversRemaining` for having an open finding. */
  excludedComponentIds: Id[];
  boatDefect?: BoatDefect;
  /** A defect withdrawn before completion, unless it was entered by mistake. */
  revision?: {previousRating: Rating; reason: RerateReason};
  diameters?: DiameterMeasurement[];
}

interface InspectionBase extends BoatRecord {
  templateId: string;
  checklistSnapshotId: Id;
  startedAt: Timestamp;
  notes: string;
  method?: InspectionMethod;
  inspectorName?: string;
}

/** At most one per boat. Its `id` carries over to the completed inspection. */
export interface OpenInspection extends InspectionBase {
  /** Equal to the item count on the summary page. */
  currentItemIndex: number;
}

/** The part of an `Answer` that the rating buttons record. */
export type AnswerRatings = Omit<Answer, 'itemId' | 'note' | 'diameters'>;

/** One page of an open inspection, in its own table so a tap writes little. */
export interface DraftAnswer extends BoatRecord {
  inspectionId: Id;
  itemId: string;
  note: string;
  diameters?: DiameterMeasurement[];
  answer?: AnswerRatings;
}

/** The id of an item's `DraftAnswer`, and of its `MeasurementDraft`. */
export const getDraftId = (inspectionId: Id, itemId: string): Id =>
  `${inspectionId}:${itemId}`;

/** Immutable. */
export interface Inspection extends InspectionBase {
  completedAt: Timestamp;
  /** Completion order, from the same counter as `Answer.sequence`. */
  sequence: number;
  /** The rig at `completedAt`. */
  rigSnapshotId: Id;
  /** The warning threshold at `completedAt`, so the report never changes. */
  warningYears: number;
  /** The changes of its tension readings, as they were at `completedAt`. */
  readingComparisons: ReadingComparison[];
  /** One per checklist item, in checklist order. */
  answers: Answer[];
}

/** Immutable. A dated note appended to a completed inspection. */
export interface Correction extends BoatRecord {
  inspectionId: Id;
  itemId?: string;
  note: string;
  createdAt: Timestamp;
  /** Tension readings that comparisons must ignore. */
  mistakenReadingIds: Id[];
}

/** Index entry with a component's latest rating. `id` is the component's id. */
export interface LatestRating extends BoatRecord {
  rating: Rating;
  sequence: number;
  ratedAt: Timestamp;
  inspectionId: Id;
  itemId: string;
  /** The checklist's name when the rating was given. */
  sourceName: string;
  location?: DefectLocation;
  /** When the current run of amber or red ratings began. */
  findingOpenedAt?: Timestamp;
  /** The latest note written during that run. */
  findingNote?: string;
}

/** A defect on something that has no component, such as a spreader. */
export interface BoatFinding extends BoatRecord {
  rating: Rating;
  description: string;
  inspectionId: Id;
  itemId: string;
  sourceName: string;
  openedAt: Timestamp;
  resolution?: {
    reason: RerateReason;
    note: string;
    resolvedAt: Timestamp;
    /** From the same counter as `Inspection.sequence`. */
    sequence: number;
  };
}
