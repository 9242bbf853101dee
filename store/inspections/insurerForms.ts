import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {findBundledTemplate} from '../../content/checklists';
import {
  buildInsurerForm,
  findItemsError,
  type InsurerFormDraft,
  type InsurerFormError,
} from '../../domain/insurerForms/insurerForm';
import type {
  ChecklistTemplate,
  InsurerForm,
} from '../../domain/records/checklist';
import type {Id, Table} from '../../domain/records/common';
import {toTimestamp} from '../../domain/dates';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import type {AppThunk, RootState} from '../types';

const initialState: Table<InsurerForm> = {};

export const insurerFormsSlice = createSlice({
  name: 'insurerForms',
  initialState,
  reducers: {
    insurerFormSaved: (state, {payload}: PayloadAction<InsurerForm>) => {
      state[payload.id] = payload;
    },
    /** Inspections keep their own snapshot of the form, so none is affected. */
    insurerFormDeleted: (state, {payload}: PayloadAction<Id>) => {
      delete state[payload];
    },
  },
});

const {insurerFormSaved} = insurerFormsSlice.actions;
export const {insurerFormDeleted} = insurerFormsSlice.actions;

/** Creates a form, or replaces the form that has `formId`. */
export const saveInsurerForm =
  (
    draft: InsurerFormDraft,
    formId?: Id,
  ): AppThunk<Result<Id, InsurerFormError>> =>
  (dispatch, _getState, {device}) => {
    const error = findItemsError(draft.items);
    if (error) {
      return createFailure(error);
    }
    const id = formId ?? device.ids.createId();
    dispatch(
      insurerFormSaved(
        buildInsurerForm(draft, id, toTimestamp(device.clock.getNow())),
      ),
    );
    return createSuccess(id);
  };

export const selectInsurerForms = createSelector(
  [(state: RootState) => state.insurerForms],
  (forms): InsurerForm[] =>
    Object.values(forms).sort(
      (left, right) =>
        left.name.localeCompare(right.name) || left.id.localeCompare(right.id),
    ),
);

export const selectInsurerForm = (
  state: RootState,
  formId: Id,
): InsurerForm | undefined => state.insurerForms[formId];

/** A bundled checklist or one of the owner's insurer forms. */
export const selectTemplate = (
  state: RootState,
  templateId: string,
): ChecklistTemplate | undefined =>
  findBundledTemplate(templateId) ?? selectInsurerForm(state, templateId);
