import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {TEXT_LIMITS, type Id, type Table} from '../../domain/records/common';
import type {GaugeCalibration} from '../../domain/records/tension';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {
  findCalibration,
  findGaugePointsError,
  sortGaugePoints,
  type GaugePointsError,
} from '../../domain/tension/calibration';
import {componentsSaved} from '../rig/components';
import {transactionCommitted} from '../databaseActions';
import type {AppThunk, RootState} from '../types';

interface CalibrationInput extends Omit<GaugeCalibration, 'id'> {
  /** Absent for a new calibration. */
  id?: Id;
  /** Stays with no diameter, which take `wireDiameter` as theirs. */
  stayIds: Id[];
}

export type CalibrationError =
  GaugePointsError | 'gaugeNameTooLong' | 'duplicate';

const initialState: Table<GaugeCalibration> = {};

export const gaugeCalibrationsSlice = createSlice({
  name: 'gaugeCalibrations',
  initialState,
  reducers: {
    calibrationSaved: (table, {payload}: PayloadAction<GaugeCalibration>) => {
      table[payload.id] = payload;
    },
    calibrationDeleted: (table, {payload}: PayloadAction<Id>) => {
      delete table[payload];
    },
  },
});

export const {calibrationDeleted} = gaugeCalibrationsSlice.actions;

export const selectCalibrations = createSelector(
  [(state: RootState) => state.gaugeCalibrations],
  (table): GaugeCalibration[] =>
    Object.values(table).sort(
      (left, right) =>
        left.gaugeName.localeCompare(right.gaugeName) ||
        left.wireDiameter.millimeters - right.wireDiameter.millimeters,
    ),
);

export const saveCalibration =
  ({
    id,
    stayIds,
    ...input
  }: CalibrationInput): AppThunk<Result<Id, CalibrationError>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const gaugeName = input.gaugeName.trim();
    const pointsError = findGaugePointsError(input.points);
    if (pointsError) {
      return createFailure(pointsError);
    }
    if (gaugeName.length > TEXT_LIMITS.name) {
      return createFailure('gaugeNameTooLong');
    }
    const others = selectCalibrations(state).filter(item => item.id !== id);
    if (findCalibration(others, gaugeName, input.wireDiameter)) {
      return createFailure('duplicate');
    }
    const calibration = {
      ...input,
      id: id ?? device.ids.createId(),
      gaugeName,
      points: sortGaugePoints(input.points),
    };
    const sizedStays = stayIds.flatMap(stayId => {
      const stay = state.components[stayId];
      return stay && !stay.diameter
        ? [{...stay, diameter: input.wireDiameter}]
        : [];
    });
    dispatch(
      transactionCommitted([
        gaugeCalibrationsSlice.actions.calibrationSaved(calibration),
        componentsSaved(sizedStays),
      ]),
    );
    return createSuccess(calibration.id);
  };
