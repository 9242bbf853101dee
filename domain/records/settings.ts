import type {Id, Timestamp} from './common';
import type {TensionUnit} from './tension';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The settings table has one record, with this id. */
export const SETTINGS_ID = 'settings';

export const MAX_WARNING_YEARS = 10;

export interface Settings {
  id: typeof SETTINGS_ID;
  tensionUnit: TensionUnit;
  /** An integer from 0 to `MAX_WARNING_YEARS`. */
  warningYears: number;
  theme: ThemePreference;
  /** Absent until the owner overrides the region's system. */
  unitSystem?: UnitSystem;
  currentBoatId?: Id;
  inspectorName?: string;
  lastCurrency?: string;
  hasSeenInsuranceNotice?: boolean;
  lastBackup?: {savedAt: Timestamp; recordCount: number};
}

/** A monotonic counter. The `ratings` counter orders all ratings. */
export interface Counter {
  id: Id;
  value: number;
}
