import type {Condition} from '../domain/condition';
import type {CalendarDate, Id, Table} from '../domain/records/common';
import type {Rig} from '../domain/records/inspection';
import type {StoredImage} from '../domain/records/photo';
import type {TensionChartData} from '../domain/tension/chartData';

/** Every string in the model is plain text. The HTML renderer escapes it. */
export interface Cell {
  text: string;
  /** Smaller text under `text`. */
  detail?: string;
  /** Draws the condition's symbol before `text`. */
  condition?: Condition;
  isStrong?: boolean;
}

export interface Column {
  title: string;
  /** Width relative to the other columns. The PDF sizes `options` to fit. */
  weight: number;
  align?: 'right';
  /** A narrow preview moves this column under the row, as `title: text`. */
  isSecondary?: boolean;
  /** The PDF prints a tick box per option and ticks the cell's `optionIndex`. */
  options?: string[];
}

export interface TableCell extends Cell {
  optionIndex?: number;
}

export interface TableBlock {
  type: 'table';
  columns: Column[];
  /** One cell per column. */
  rows: TableCell[][];
  total?: Fact;
}

export interface Fact extends Cell {
  label: string;
}

export interface DocumentChart {
  title: string;
  data: TensionChartData;
}

export interface DocumentPhoto {
  photoId: Id;
  image: StoredImage;
  caption: string;
}

export interface FindingBlock {
  type: 'finding';
  title: string;
  rating: Cell;
  /** Where and when it was recorded. */
  source: string;
  note: string;
  photos: DocumentPhoto[];
}

export interface DiagramBlock {
  type: 'diagram';
  rig: Rig;
  conditionsById: Table<Condition>;
  pendingDefectIds: Id[];
}

export type Block =
  | {type: 'heading'; text: string}
  | {type: 'subheading'; text: string}
  | {type: 'paragraph'; text: string}
  | {type: 'footnote'; text: string}
  | {type: 'facts'; facts: Fact[]}
  | {type: 'counts'; counts: Fact[]}
  | {type: 'notice'; title: string; lines: Cell[]}
  | {type: 'photos'; photos: DocumentPhoto[]}
  | {type: 'charts'; charts: DocumentChart[]}
  | {type: 'declaration'; text: string; signatureLabels: string[]}
  | TableBlock
  | FindingBlock
  | DiagramBlock;

/** What both the preview and the PDF draw. */
export interface PrintableDocument {
  /** A new export replaces the saved PDF that has the same `id`. */
  id: Id;
  boatId: Id;
  boatName: string;
  title: string;
  /** A line under the title that states `date` in words. */
  subtitle: string;
  date: CalendarDate;
  blocks: Block[];
}
