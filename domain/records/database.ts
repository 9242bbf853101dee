import type {Boat, Mast} from './boat';
import type {InsurerForm} from './checklist';
import type {Table} from './common';
import type {Component} from './component';
import type {
  BoatFinding,
  ChecklistSnapshot,
  Correction,
  DraftAnswer,
  Inspection,
  LatestRating,
  OpenInspection,
  RigSnapshot,
} from './inspection';
import type {Photo} from './photo';
import type {Part, Quote} from './quote';
import type {Counter, Settings} from './settings';
import type {GaugeCalibration, TensionDraft, TensionReading} from './tension';

/** Everything that is persisted and backed up. */
export interface Database {
  boats: Table<Boat>;
  masts: Table<Mast>;
  components: Table<Component>;
  openInspections: Table<OpenInspection>;
  draftAnswers: Table<DraftAnswer>;
  inspections: Table<Inspection>;
  rigSnapshots: Table<RigSnapshot>;
  checklistSnapshots: Table<ChecklistSnapshot>;
  corrections: Table<Correction>;
  latestRatings: Table<LatestRating>;
  boatFindings: Table<BoatFinding>;
  insurerForms: Table<InsurerForm>;
  tensionReadings: Table<TensionReading>;
  tensionDrafts: Table<TensionDraft>;
  gaugeCalibrations: Table<GaugeCalibration>;
  photos: Table<Photo>;
  parts: Table<Part>;
  quotes: Table<Quote>;
  settings: Table<Settings>;
  counters: Table<Counter>;
}

export type TableName = keyof Database;
