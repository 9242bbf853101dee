import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Inspection} from '../domain/records/inspection';

const initialState: Table<Inspection> = {};

export const inspectionsSlice = createSlice({
  name: 'inspections',
  initialState,
  reducers: {},
});
