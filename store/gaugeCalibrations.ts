import {createSlice} from '@reduxjs/toolkit';
import type {Table} from '../domain/records/common';
import type {GaugeCalibration} from '../domain/records/tension';

const initialState: Table<GaugeCalibration> = {};

export const gaugeCalibrationsSlice = createSlice({
  name: 'gaugeCalibrations',
  initialState,
  reducers: {},
});
