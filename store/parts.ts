import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Part} from '../domain/records/quote';

const initialState: Table<Part> = {};

export const partsSlice = createSlice({
  name: 'parts',
  initialState,
  reducers: {},
});
