import {createAnswer, type AnswerInput} from '../../domain/inspections/answers';
import {
  findAnswerError,
  type AnswerError,
} from '../../domain/inspections/answerValidation';
import type {
  ChecklistItem,
  ChecklistTemplate,
} from '../../domain/records/checklist';
import {
  TEXT_LIMITS,
  type Dimension,
  type Id,
} from '../../domain/records/common';
import {
  getDraftId,
  type DraftAnswer,
  type OpenInspection,
} from '../../domain/records/inspection';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {selectInspectionTemplate} from './checklistSnapshots';
import {transactionCommitted} from '../databaseActions';
import {draftAnswerSaved, selectDraftAnswer} from './draftAnswers';
import {openInspectionSaved, selectOpenInspection} from './openInspections';
import type {AppThunk, RootState} from '../types';
import {createRatingContext, listContextActions} from './ratingContext';

interface ItemKey {
  inspectionId: Id;
  itemId: string;
}

/** A completed inspection fails with `inspectionNotOpen` or `itemNotOpen`. */
type EditResult<TError = never> = Result<
  void,
  'inspectionNotOpen' | 'itemNotOpen' | TError
>;

interface OpenItem {
  inspection: OpenInspection;
  template: ChecklistTemplate;
  item: ChecklistItem;
  draft: DraftAnswer;
}

const findOpenItem = (
  state: RootState,
  {inspectionId, itemId}: ItemKey,
): OpenItem | undefined => {
  const inspection = selectOpenInspection(state, inspectionId);
  const template = selectInspectionTemplate(state, inspectionId);
  const item = template?.items.find(({id}) => id === itemId);
  if (!inspection || !template || !item) {
    return undefined;
  }
  const draft = selectDraftAnswer(state, inspectionId, itemId) ?? {
    id: getDraftId(inspectionId, itemId),
    boatId: inspection.boatId,
    inspectionId,
    itemId,
    note: '',
  };
  return {inspection, template, item, draft};
};

interface ItemAnswerInput extends ItemKey, AnswerInput {
  /** Moves to the next page in the same write. */
  shouldAdvance?: boolean;
}

export const answerItem =
  (input: ItemAnswerInput): AppThunk<EditResult<AnswerError>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const openItem = findOpenItem(state, input);
    const ratingContext =
      openItem && createRatingContext(state, device, openItem.draft.boatId);
    if (!openItem || !ratingContext) {
      return createFailure('itemNotOpen');
    }
    const {inspection, template, item, draft} = openItem;
    const context = {
      ...ratingContext,
      item,
      currentRatings: state.latestRatings,
      previous: draft.answer,
    };
    const error = findAnswerError(input, context, template.ratingScheme);
    if (error) {
      return createFailure(error);
    }
    const actions = [
      ...listContextActions(context),
      draftAnswerSaved({...draft, answer: createAnswer(input, context)}),
    ];
    if (input.shouldAdvance) {
      const currentItemIndex = template.items.indexOf(item) + 1;
      actions.push(openInspectionSaved({...inspection, currentItemIndex}));
    }
    dispatch(transactionCommitted(actions));
    return createSuccess(undefined);
  };

export const saveItemNote =
  (input: ItemKey & {note: string}): AppThunk<EditResult<'textTooLong'>> =>
  (dispatch, getState) => {
    const draft = findOpenItem(getState(), input)?.draft;
    if (!draft) {
      return createFailure('itemNotOpen');
    }
    if (input.note.length > TEXT_LIMITS.note) {
      return createFailure('textTooLong');
    }
    dispatch(draftAnswerSaved({...draft, note: input.note}));
    return createSuccess(undefined);
  };

interface DiameterInput extends ItemKey {
  componentId: Id;
  /** Undefined clears the measurement. */
  diameter: Dimension | undefined;
}

export const saveItemDiameter =
  ({
    componentId,
    diameter,
    ...key
  }: DiameterInput): AppThunk<EditResult<'componentNotActive'>> =>
  (dispatch, getState) => {
    const draft = findOpenItem(getState(), key)?.draft;
    if (!draft) {
      return createFailure('itemNotOpen');
    }
    const component = getState().components[componentId];
    if (component?.boatId !== draft.boatId || component.status !== 'active') {
      return createFailure('componentNotActive');
    }
    const others = (draft.diameters ?? []).filter(
      measurement => measurement.componentId !== componentId,
    );
    const diameters = diameter ? [...others, {componentId, diameter}] : others;
    dispatch(draftAnswerSaved({...draft, diameters}));
    return createSuccess(undefined);
  };

/** An `itemIndex` equal to the item count is the summary page. */
export const goToItem =
  (inspectionId: Id, itemIndex: number): AppThunk<EditResult> =>
  (dispatch, getState) => {
    const inspection = selectOpenInspection(getState(), inspectionId);
    const template = selectInspectionTemplate(getState(), inspectionId);
    if (!inspection || !template) {
      return createFailure('inspectionNotOpen');
    }
    if (!template.items[itemIndex] && itemIndex !== template.items.length) {
      return createFailure('itemNotOpen');
    }
    dispatch(openInspectionSaved({...inspection, currentItemIndex: itemIndex}));
    return createSuccess(undefined);
  };

type InspectionDetails = Partial<
  Pick<OpenInspection, 'notes' | 'method' | 'inspectorName'>
>;

export const saveInspectionDetails =
  (
    inspectionId: Id,
    details: InspectionDetails,
  ): AppThunk<EditResult<'textTooLong'>> =>
  (dispatch, getState) => {
    const inspection = selectOpenInspection(getState(), inspectionId);
    if (!inspection) {
      return createFailure('inspectionNotOpen');
    }
    const {notes = '', inspectorName = ''} = details;
    if (
      notes.length > TEXT_LIMITS.note ||
      inspectorName.length > TEXT_LIMITS.name
    ) {
      return createFailure('textTooLong');
    }
    dispatch(openInspectionSaved({...inspection, ...details}));
    return createSuccess(undefined);
  };
