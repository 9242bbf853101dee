import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {TEXT_LIMITS, type Id, type Table} from '../../domain/records/common';
import {getDraftId} from '../../domain/records/inspection';
import type {
  MeasurementDraft,
  SheetDraft,
  TensionDraft,
} from '../../domain/records/tension';
import type {RootState} from '../types';

const initialState: Table<TensionDraft> = {};

// A pasted page must not overflow a storage row. Its field keeps the whole text
// and reports it as invalid, which the stored prefix still is.
const limitText = (text: string): string => text.slice(0, TEXT_LIMITS.note);

const limitTexts = (textById: Record<Id, string>): Record<Id, string> =>
  Object.fromEntries(
    Object.entries(textById).map(([id, text]) => [id, limitText(text)]),
  );

const isMeasurementDraft = (draft: TensionDraft): draft is MeasurementDraft =>
  'inspectionId' in draft;

const listMeasurementDrafts = (
  table: Table<TensionDraft>,
  inspectionId: Id,
): MeasurementDraft[] =>
  Object.values(table)
    .filter(isMeasurementDraft)
    .filter(draft => draft.inspectionId === inspectionId);

export const tensionDraftsSlice = createSlice({
  name: 'tensionDrafts',
  initialState,
  reducers: {
    sheetDraftChanged: (
      table,
      {payload}: PayloadAction<Omit<SheetDraft, 'id'>>,
    ) => {
      table[payload.boatId] = {
        ...payload,
        id: payload.boatId,
        dateText: limitText(payload.dateText),
        gaugeName: limitText(payload.gaugeName),
        textByComponentId: limitTexts(payload.textByComponentId),
      };
    },
    sheetDraftCleared: (table, {payload: boatId}: PayloadAction<Id>) => {
      delete table[boatId];
    },
    measurementDraftChanged: (
      table,
      {payload}: PayloadAction<Omit<MeasurementDraft, 'id'>>,
    ) => {
      const id = getDraftId(payload.inspectionId, payload.itemId);
      if (Object.keys(payload.textByComponentId).length > 0) {
        table[id] = {
          ...payload,
          id,
          textByComponentId: limitTexts(payload.textByComponentId),
        };
      } else {
        delete table[id];
      }
    },
    measurementDraftsCleared: (
      table,
      {payload: inspectionId}: PayloadAction<Id>,
    ) => {
      for (const draft of listMeasurementDrafts(table, inspectionId)) {
        delete table[draft.id];
      }
    },
  },
});

export const {
  sheetDraftChanged,
  sheetDraftCleared,
  measurementDraftChanged,
  measurementDraftsCleared,
} = tensionDraftsSlice.actions;

export const selectSheetDraft = (
  state: RootState,
  boatId: Id,
): SheetDraft | undefined => {
  const draft = state.tensionDrafts[boatId];
  return draft && !isMeasurementDraft(draft) ? draft : undefined;
};

export const selectMeasurementDraft = (
  state: RootState,
  inspectionId: Id,
  itemId: string,
): MeasurementDraft | undefined => {
  const draft = state.tensionDrafts[getDraftId(inspectionId, itemId)];
  return draft && isMeasurementDraft(draft) ? draft : undefined;
};

/** The measuring items where an active component has text that does not parse. */
export const selectInvalidMeasurementItemIds = createSelector(
  [
    (state: RootState) => state.tensionDrafts,
    (state: RootState) => state.components,
    (_state: RootState, inspectionId: Id) => inspectionId,
  ],
  (drafts, components, inspectionId): string[] =>
    listMeasurementDrafts(drafts, inspectionId)
      .filter(({textByComponentId}) =>
        Object.keys(textByComponentId).some(
          id => components[id]?.status === 'active',
        ),
      )
      .map(({itemId}) => itemId),
);
