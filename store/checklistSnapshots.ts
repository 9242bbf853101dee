import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {ChecklistSnapshot} from '../domain/records/inspection';

const initialState: Table<ChecklistSnapshot> = {};

export const checklistSnapshotsSlice = createSlice({
  name: 'checklistSnapshots',
  initialState,
  reducers: {},
});
