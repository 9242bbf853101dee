import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {TensionDraft} from '../domain/records/tension';

const initialState: Table<TensionDraft> = {};

export const tensionDraftsSlice = createSlice({
  name: 'tensionDrafts',
  initialState,
  reducers: {},
});
