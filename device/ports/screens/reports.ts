import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface OptionPickerParams {
  title: string;
  options: readonly {value: string; label: string; description?: string}[];
  value: string;
  onSelect: (value: string) => void;
}

export interface ReportsScreenParams {
  History: NoParams;
  Report: {inspectionId: Id};
  Correction: {inspectionId: Id};
  OptionPicker: OptionPickerParams;
  RigSummary: {boatId: Id};
  /** `inspectionId` is the report that the form was opened from. */
  BoatDetails: {boatId: Id; inspectionId?: Id};
}
