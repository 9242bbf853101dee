import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {listAnswers} from '../../domain/inspections/completion';
import {countItems, type ItemCounts} from '../../domain/inspections/itemCounts';
import type {Id, Table} from '../../domain/records/common';
import {
  getDraftId,
  type Answer,
  type DraftAnswer,
} from '../../domain/records/inspection';
import {selectInspectionTemplate} from './checklistSnapshots';
import {inspectionClosed} from './openInspections';
import type {RootState} from '../types';

const initialState: Table<DraftAnswer> = {};

export const draftAnswersSlice = createSlice({
  name: 'draftAnswers',
  initialState,
  reducers: {
    draftAnswerSaved: (table, {payload}: PayloadAction<DraftAnswer>) => {
      table[payload.id] = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(inspectionClosed, (table, {payload}) => {
      for (const {id, inspectionId} of Object.values(table)) {
        if (inspectionId === payload) {
          delete table[id];
        }
      }
    }),
});

export const {draftAnswerSaved} = draftAnswersSlice.actions;

export const selectDraftAnswer = (
  state: RootState,
  inspectionId: Id,
  itemId: string,
): DraftAnswer | undefined =>
  state.draftAnswers[getDraftId(inspectionId, itemId)];

/** Unordered. Includes pages that have only a note or a measurement. */
export const selectDraftAnswers = createSelector(
  [
    (state: RootState) => state.draftAnswers,
    (_state: RootState, inspectionId: Id) => inspectionId,
  ],
  (drafts, inspectionId): DraftAnswer[] =>
    Object.values(drafts).filter(draft => draft.inspectionId === inspectionId),
);

/** The answered pages of an open inspection, in checklist order. */
export const selectOpenAnswers = createSelector(
  [selectDraftAnswers, selectInspectionTemplate],
  (drafts, template): Answer[] =>
    template ? listAnswers(template, drafts) : [],
);

export const selectOpenItemCounts = createSelector(
  [selectOpenAnswers, selectInspectionTemplate],
  (answers, template): ItemCounts =>
    countItems(answers, template?.items.length),
);
