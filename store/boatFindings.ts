import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {BoatFinding} from '../domain/records/inspection';

const initialState: Table<BoatFinding> = {};

export const boatFindingsSlice = createSlice({
  name: 'boatFindings',
  initialState,
  reducers: {},
});
