import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {toCalendarDate} from '../domain/dates';
import type {CalendarDate} from '../domain/records/common';
import type {Result} from '../domain/result';
import {ignoreFailure} from './ignoreFailure';
import type {AppThunk, LoadProblem, RootState, RuntimeState} from './types';

// `createAppStore` sets `today` from the device clock before any selector runs.
const initialState: RuntimeState = {
  today: '',
  hasUnsavedChanges: false,
  isDatabaseLoaded: false,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    todayChanged: (runtime, {payload}: PayloadAction<CalendarDate>) => {
      runtime.today = payload;
    },
    loadFailed: (runtime, {payload}: PayloadAction<LoadProblem>) => {
      runtime.loadProblem = payload;
    },
    loadSucceeded: runtime => {
      runtime.isDatabaseLoaded = true;
      runtime.loadProblem = undefined;
    },
    writeFailed: runtime => {
      runtime.hasUnsavedChanges = true;
    },
    writeSucceeded: runtime => {
      runtime.hasUnsavedChanges = false;
    },
  },
});

export const {loadFailed, loadSucceeded, writeFailed, writeSucceeded} =
  runtimeSlice.actions;

export const refreshToday =
  (): AppThunk =>
  (dispatch, _getState, {device}) => {
    const today = toCalendarDate(device.clock.getNow());
    dispatch(runtimeSlice.actions.todayChanged(today));
  };

export const retryLoad =
  (): AppThunk<Promise<Result<void, LoadProblem>>> =>
  (_dispatch, _getState, {loadDatabase}) =>
    loadDatabase();

/** Never rejects: a failure shows as `runtime.hasUnsavedChanges`. */
export const retrySave =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {saveChanges}) =>
    ignoreFailure(saveChanges());

export const selectToday = (state: RootState): CalendarDate =>
  state.runtime.today;

export const selectHasUnsavedChanges = (state: RootState): boolean =>
  state.runtime.hasUnsavedChanges;

export const selectIsDatabaseLoaded = (state: RootState): boolean =>
  state.runtime.isDatabaseLoaded;

export const selectLoadProblem = (state: RootState): LoadProblem | undefined =>
  state.runtime.loadProblem;
