import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {Counter} from '../domain/records/settings';

const initialState: Table<Counter> = {};

export const countersSlice = createSlice({
  name: 'counters',
  initialState,
  reducers: {},
});
