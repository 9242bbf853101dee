import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {RigSnapshot} from '../domain/records/inspection';

const initialState: Table<RigSnapshot> = {};

export const rigSnapshotsSlice = createSlice({
  name: 'rigSnapshots',
  initialState,
  reducers: {},
});
