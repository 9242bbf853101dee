import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Id, Table} from '../../domain/records/common';
import type {ChecklistSnapshot} from '../../domain/records/inspection';
import type {RootState} from '../types';

const initialState: Table<ChecklistSnapshot> = {};

export const checklistSnapshotsSlice = createSlice({
  name: 'checklistSnapshots',
  initialState,
  reducers: {
    checklistSnapshotAdded: (
      table,
      {payload}: PayloadAction<ChecklistSnapshot>,
    ) => {
      table[payload.id] ??= payload;
    },
  },
});

export const {checklistSnapshotAdded} = checklistSnapshotsSlice.actions;

/** The boat's snapshot that has exactly the wording of `template`. */
export const selectMatchingChecklistSnapshot = (
  state: RootState,
  boatId: Id,
  template: ChecklistTemplate,
): ChecklistSnapshot | undefined => {
  const wording = JSON.stringify(template);
  return Object.values(state.checklistSnapshots).find(
    snapshot =>
      snapshot.boatId === boatId &&
      snapshot.template.id === template.id &&
      JSON.stringify(snapshot.template) === wording,
  );
};

/** The checklist of an open or completed inspection, as worded at its start. */
export const selectInspectionTemplate = (
  state: RootState,
  inspectionId: Id,
): ChecklistTemplate | undefined => {
  const inspection =
    state.openInspections[inspectionId] ?? state.inspections[inspectionId];
  return (
    inspection &&
    state.checklistSnapshots[inspection.checklistSnapshotId]?.template
  );
};
