import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {OpenInspection} from '../domain/records/inspection';

const initialState: Table<OpenInspection> = {};

export const openInspectionsSlice = createSlice({
  name: 'openInspections',
  initialState,
  reducers: {},
});
