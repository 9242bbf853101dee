import type {ComponentResult} from '../inspections/results';
import type {Boat} from '../records/boat';
import type {ChecklistTemplate} from '../records/checklist';
import type {CalendarDate, Dimension} from '../records/common';
import type {
  Correction,
  DiameterMeasurement,
  Inspection,
  Rig,
} from '../records/inspection';
import type {Photo, StoredImage} from '../records/photo';
import type {ReadingComparison, TensionReading} from '../records/tension';
import type {ComponentStatus} from '../rigStatus';
import type {ComponentSeries} from '../tension/series';
import type {LaterEvent} from './laterEvents';
import type {ReportFinding} from './reportFindings';

/** A photo with the one image of it that a report prints. */
export interface ReportPhoto {
  photo: Photo;
  image: StoredImage;
}

export interface ListedFinding extends ReportFinding {
  photos: ReportPhoto[];
  /** `current` is a defect that the reported inspection itself recorded. */
  origin: 'current' | 'otherInspection' | 'unfinishedInspection';
}

export interface ReportReading extends ReadingComparison {
  reading: TensionReading;
}

export interface ReportDiameter extends DiameterMeasurement {
  previous?: Dimension;
}

/** The state of a rig on `date`, which every kind of report shows. */
export interface RigReport {
  rig: Rig;
  /** A component takes its name from the first of these that contains it. */
  namingRigs: Rig[];
  date: CalendarDate;
  statuses: ComponentStatus[];
  /** Red before amber. A finding's number is its index plus one. */
  findings: ListedFinding[];
  readings: ReportReading[];
}

/** Built only from records that cannot change after completion. */
export interface InspectionReport extends RigReport {
  inspection: Inspection;
  template: ChecklistTemplate;
  results: ComponentResult[];
  diameters: ReportDiameter[];
  photos: ReportPhoto[];
}

/** What was recorded after an inspection was completed. */
export interface Addendum {
  today: CalendarDate;
  boat: Boat;
  corrections: Correction[];
  events: LaterEvent[];
}

export interface ListedInspection {
  inspection: Inspection;
  template: ChecklistTemplate;
  isCorrected: boolean;
}

export interface RigSummaryReport extends RigReport {
  /** The latest inspection of each checklist, newest first. */
  latestInspections: ListedInspection[];
  series: ComponentSeries[];
}
