import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {TensionReading} from '../domain/records/tension';

const initialState: Table<TensionReading> = {};

export const tensionReadingsSlice = createSlice({
  name: 'tensionReadings',
  initialState,
  reducers: {},
});
