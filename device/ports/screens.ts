import type {
  InsurerFormDetails,
  InsurerItemDraft,
} from '../../domain/insurerForms/insurerForm';
import type {ItemEdit} from '../../domain/insurerForms/itemEdits';
import type {PastedChecklist} from '../../domain/insurerForms/parsePastedChecklist';
import type {CalendarDate, Id} from '../../domain/records/common';
import type {Rig} from '../../domain/records/inspection';
import type {LineReference} from '../../domain/records/quote';
import type {PlannedComponentEdit} from '../../domain/rig/planEdits';
import type {PlannedComponent} from '../../domain/rig/preview';
import type {Slot} from '../../domain/rig/slots';
import type {PickedDocument} from './documentPicker';

export const TAB_NAMES = [
  'Rig',
  'Inspect',
  'History',
  'Learn',
  'Parts',
] as const;
export type TabName = (typeof TAB_NAMES)[number];

type NoParams = Record<string, never>;

interface ChoiceOption<TValue extends string = string> {
  value: TValue;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface ChoiceRequest<TValue extends string = string> {
  title: string;
  message?: string;
  options: ChoiceOption<TValue>[];
  cancelLabel?: string;
}

export interface ChoiceSheetParams extends ChoiceRequest {
  /** Called after the sheet closes, with undefined when it was dismissed. */
  onResult: (optionIndex: number | undefined) => void;
}

export interface OptionPickerParams {
  title: string;
  options: readonly {value: string; label: string; description?: string}[];
  value: string;
  onSelect: (value: string) => void;
}

interface PhotoImageParams {
  photoId: Id;
  /** One of the photo's images. The default is the original. */
  fileName?: string;
}

export type ImportSource =
  {document: PickedDocument} | {localCopyFileName: string};

/** A screen that edits its opener's unsaved draft reports through a callback. */
export interface ScreenParams {
  ChoiceSheet: ChoiceSheetParams;
  Rig: NoParams;
  Settings: NoParams;
  About: NoParams;
  ComponentDetail: {componentId: Id};
  ComponentForm: {componentId: Id};
  InstallDates: {boatId: Id};
  Replace: {boatId: Id; componentId?: Id};

  BoatSetup: {boatId?: Id};
  PlannedComponentForm: {
    planned: PlannedComponent;
    rig: Rig;
    hasCounterpart: boolean;
    onSave: (edit: PlannedComponentEdit) => void;
  };
  CustomComponentForm: {
    stays: PlannedComponent[];
    rig: Rig;
    onSave: (slot: Omit<Slot, 'key'>) => void;
  };
  BoatSwitcher: NoParams;
  BoatDeletion: {boatId: Id};
  RetiredComponents: {boatId: Id};

  Inspect: NoParams;
  Runner: {inspectionId: Id};
  RunnerItems: {inspectionId: Id};
  QuickRate: {componentId: Id};
  BoatFinding: {findingId: Id};

  History: NoParams;
  Report: {inspectionId: Id};
  Correction: {inspectionId: Id};
  OptionPicker: OptionPickerParams;
  RigSummary: {boatId: Id};
  /** `inspectionId` is the report that the form was opened from. */
  BoatDetails: {boatId: Id; inspectionId?: Id};

  Learn: NoParams;
  Article: {articleId: string};
  InsurerForm: {formId?: Id};
  InsurerFormDetails: {
    details: InsurerFormDetails;
    itemCount: number;
    onSubmit: (details: InsurerFormDetails, pasted: PastedChecklist) => void;
  };
  InsurerFormItem: {
    item: InsurerItemDraft;
    /** Equal to `itemCount` for a new item. */
    index: number;
    itemCount: number;
    canBecomeHeading: boolean;
    onEdit: (edit: ItemEdit) => void;
  };

  TensionForm: {componentId: Id; readingId?: Id};
  TensionReadings: {componentId: Id};
  TensionSheet: {boatId: Id};
  /** Compares the haul-out on `date`, or the latest, with the one before it. */
  HaulOutComparison: {boatId: Id; date?: CalendarDate};
  GaugePoints: {boatId: Id};
  GaugePointsForm: {boatId: Id; calibrationId?: Id};

  PhotoViewer: PhotoImageParams;
  PhotoMarkup: PhotoImageParams;
  PhotoCaption: {photoId: Id};
  PhotoGallery: {photoIds: Id[]};
  ThenAndNow: {componentId: Id};

  Parts: NoParams;
  /** Edits `partId`, or adds a part that starts from one of the sources. */
  PartForm: {partId?: Id; sourcePartId?: Id; sourceLine?: LineReference};
  /** The chosen part prices the line `lineId`, or else becomes a new line. */
  PartPicker: {quoteId: Id; lineId?: Id};
  QuoteEditor: {quoteId: Id};
  QuoteLineForm: {quoteId: Id; isByLength: boolean};
  QuoteCurrency: {quoteId: Id};
  Estimate: {quoteId: Id};
  Due: {boatId: Id};
  /** `recordIds` are ids of components and of findings on the boat. */
  DueList: {boatId: Id; title: string; recordIds: Id[]};
  QuoteReplacements: {boatId: Id};

  Recovery: NoParams;
  BackupExport: NoParams;
  BackupImport: {source: ImportSource};
  DataExport: NoParams;
  OrphanPhotos: NoParams;
}

export type ScreenName = keyof ScreenParams;
