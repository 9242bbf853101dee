import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Id, Table} from '../../domain/records/common';
import type {OpenInspection} from '../../domain/records/inspection';
import type {RootState} from '../types';

const initialState: Table<OpenInspection> = {};

export const openInspectionsSlice = createSlice({
  name: 'openInspections',
  initialState,
  reducers: {
    openInspectionSaved: (table, {payload}: PayloadAction<OpenInspection>) => {
      table[payload.id] = payload;
    },
    /** Completed or discarded. */
    inspectionClosed: (table, {payload}: PayloadAction<Id>) => {
      delete table[payload];
    },
  },
});

export const {openInspectionSaved, inspectionClosed} =
  openInspectionsSlice.actions;

export const selectOpenInspection = (
  state: RootState,
  inspectionId: Id,
): OpenInspection | undefined => state.openInspections[inspectionId];

export const selectBoatOpenInspection = (
  state: RootState,
  boatId: Id,
): OpenInspection | undefined =>
  Object.values(state.openInspections).find(
    inspection => inspection.boatId === boatId,
  );
