import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {compareTimestamps, toTimestamp} from '../../domain/dates';
import {
  BOAT_DETAIL_FIELDS,
  type Boat,
  type BoatDetailField,
} from '../../domain/records/boat';
import type {Id, Table} from '../../domain/records/common';
import {buildRig} from '../../domain/rig/buildRig';
import type {BoatPlan} from '../../domain/rig/plan';
import {componentsSaved} from './components';
import {transactionCommitted} from '../databaseActions';
import {mastsSaved} from './masts';
import {settingsChanged} from '../settings';
import type {AppThunk, RootState} from '../types';

const initialState: Table<Boat> = {};

export const boatsSlice = createSlice({
  name: 'boats',
  initialState,
  reducers: {
    boatSaved: (table, {payload}: PayloadAction<Boat>) => {
      table[payload.id] = payload;
    },
  },
});

export const {boatSaved} = boatsSlice.actions;

export const selectBoat = (state: RootState, boatId: Id): Boat | undefined =>
  state.boats[boatId];

/** Oldest first, including archived boats. */
export const selectBoats = createSelector(
  [(state: RootState) => state.boats],
  (boats): Boat[] =>
    Object.values(boats).sort(
      (left, right) =>
        compareTimestamps(left.createdAt, right.createdAt) ||
        left.id.localeCompare(right.id),
    ),
);

export const setBoatArchived =
  (boatId: Id, archived: boolean): AppThunk =>
  (dispatch, getState) => {
    const boat = selectBoat(getState(), boatId);
    if (boat) {
      dispatch(boatSaved({...boat, archived}));
    }
  };

/** Saves the boat with its generated rig and makes it the current boat. */
export const createBoat =
  (plan: BoatPlan): AppThunk<Id> =>
  (dispatch, _getState, {device}) => {
    const {boat, masts, components} = buildRig(plan, {
      createId: () => device.ids.createId(),
      createdAt: toTimestamp(device.clock.getNow()),
    });
    dispatch(
      transactionCommitted([
        boatSaved(boat),
        mastsSaved(masts),
        componentsSaved(components),
        settingsChanged({currentBoatId: boat.id}),
      ]),
    );
    return boat.id;
  };

/** A blank value removes its detail. An unchanged one keeps its `updatedAt`. */
export const saveBoatDetails =
  (
    boatId: Id,
    values: Record<BoatDetailField, string>,
    insurerAgeLimitYears?: number,
  ): AppThunk =>
  (dispatch, getState, {device}) => {
    const boat = selectBoat(getState(), boatId);
    if (!boat) {
      return;
    }
    const updatedAt = toTimestamp(device.clock.getNow());
    const details: Boat['details'] = {};
    for (const field of BOAT_DETAIL_FIELDS) {
      const value = values[field].trim();
      const previous = boat.details[field];
      if (value !== '') {
        details[field] =
          previous?.value === value ? previous : {value, updatedAt};
      }
    }
    dispatch(boatSaved({...boat, details, insurerAgeLimitYears}));
  };
