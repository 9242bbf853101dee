import type {
  InsurerFormDetails,
  InsurerItemDraft,
} from '../../../domain/insurerForms/insurerForm';
import type {ItemEdit} from '../../../domain/insurerForms/itemEdits';
import type {PastedChecklist} from '../../../domain/insurerForms/parsePastedChecklist';
import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface ContentScreenParams {
  Learn: NoParams;
  Article: {articleId: string};
  InsurerForm: {formId?: Id};
  // These two edit the unsaved draft that the InsurerForm screen holds.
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
}
