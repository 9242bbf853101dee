import type {BoatRecord, Dimension, Id, Timestamp} from './common';

export const FORCE_UNITS = ['kg', 'lbf'] as const;
export type ForceUnit = (typeof FORCE_UNITS)[number];

export const TENSION_UNITS = ['gauge', ...FORCE_UNITS] as const;
export type TensionUnit = (typeof TENSION_UNITS)[number];

export interface Tension {
  /** As entered, in `unit`. */
  value: number;
  unit: TensionUnit;
}

export interface TensionReading extends BoatRecord, Tension {
  componentId: Id;
  takenAt: Timestamp;
  /** When absent, the reading uses the component's previous gauge. */
  gaugeName?: string;
  /** Starts a new baseline for drift. */
  retuned: boolean;
  /** An open or completed inspection. Completion makes the reading immutable. */
  inspectionId?: Id;
  itemId?: string;
}

export interface ReadingChange {
  /** A copy of the earlier reading, which may later be edited or deleted. */
  from: Pick<TensionReading, 'value' | 'unit' | 'takenAt' | 'retuned'>;
  /** Signed and unrounded. Absent for a rise from 0. */
  percent?: number;
  /** Present when gauge points give a load for both readings. */
  loadPercent?: number;
  isFlagged: boolean;
}

/** Derived from a series. A completed inspection stores a copy for its report. */
export interface ReadingComparison {
  readingId: Id;
  /** The reading's own gauge name, or the one that it inherits. */
  gaugeName?: string;
  /** Interpolated from gauge points. */
  load?: Tension;
  sincePrevious?: ReadingChange;
  /** Since the first or last retuned reading, unless that is the previous one. */
  sinceBaseline?: ReadingChange;
}

/** What the readings that are entered together have in common. */
export interface ReadingOptions {
  /** The unit of a number typed without one. */
  unit: TensionUnit;
  /** Empty when no gauge is named. */
  gaugeName: string;
  retuned: boolean;
}

/** A partly filled tension sheet, as typed. `id` is the boat's id. */
export interface SheetDraft extends BoatRecord, ReadingOptions {
  dateText: string;
  textByComponentId: Record<Id, string>;
}

/** The text on an open inspection's measuring page that does not parse. */
export interface MeasurementDraft extends BoatRecord {
  inspectionId: Id;
  itemId: string;
  /** Absent on a diameter page. */
  unit?: TensionUnit;
  textByComponentId: Record<Id, string>;
}

export type TensionDraft = SheetDraft | MeasurementDraft;

export interface GaugePoint {
  reading: number;
  load: number;
}

/** Points that the owner copied from a gauge's label, for one wire size. */
export interface GaugeCalibration {
  id: Id;
  /** Empty for readings that name no gauge. */
  gaugeName: string;
  wireDiameter: Dimension;
  loadUnit: ForceUnit;
  /** At least two, ascending in both reading and load. */
  points: GaugePoint[];
}
