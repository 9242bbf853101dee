import type {DefectAnswer} from '../../domain/inspections/answerEdits';
import type {
  ChecklistItem,
  ChecklistTemplate,
} from '../../domain/records/checklist';
import type {OpenInspection, Rig} from '../../domain/records/inspection';

/** What every page of the runner works on. */
export interface InspectionRun {
  inspection: OpenInspection;
  template: ChecklistTemplate;
  rig: Rig;
}

export interface ItemProps {
  run: InspectionRun;
  item: ChecklistItem;
}

export interface DefectEditorProps {
  run: InspectionRun;
  answer: DefectAnswer;
  onChange: (answer: DefectAnswer) => void;
}
