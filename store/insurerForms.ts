import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {InsurerForm} from '../domain/records/checklist';

const initialState: Table<InsurerForm> = {};

export const insurerFormsSlice = createSlice({
  name: 'insurerForms',
  initialState,
  reducers: {},
});
