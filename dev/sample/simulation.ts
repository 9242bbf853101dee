import {configureStore} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {Device} from '../../device/ports/device';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Result} from '../../domain/result';
import {selectRig} from '../../store/rig/rig';
import {rootReducer} from '../../store/rootReducer';
import type {AppDispatch, RootState} from '../../store/types';

/** The app's real reducers and thunks, on a settable clock and seeded ids. */
export interface Simulation {
  dispatch: AppDispatch;
  getState: () => RootState;
  now: Date;
  createId: () => Id;
  /** At least 0 and less than 1. */
  getRandom: () => number;
  pickRandom: <TItem>(items: readonly TItem[]) => TItem;
  listComponents: (boatId: Id) => Component[];
}

// The Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export const createSimulation = (seed: number, start: Date): Simulation => {
  let randomState = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const getRandom = (): number => {
    randomState = (randomState * MULTIPLIER) % MODULUS;
    return randomState / MODULUS;
  };
  const createId = (): Id =>
    createUuid({
      random: Uint8Array.from({length: 16}, () => getRandom() * 256),
    });
  // The thunks that a simulation runs use no other port.
  const device: Pick<Device, 'clock' | 'ids'> = {
    clock: {getNow: () => simulation.now},
    ids: {createId},
  };
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {device}},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const simulation: Simulation = {
    dispatch: store.dispatch as AppDispatch,
    getState: store.getState,
    now: start,
    createId,
    getRandom,
    pickRandom: items => {
      const item = items[Math.floor(getRandom() * items.length)];
      if (item === undefined) {
        throw new RangeError('pickRandom received an empty array.');
      }
      return item;
    },
    listComponents: boatId =>
      selectRig(store.getState(), boatId)?.components ?? [],
  };
  return simulation;
};

export const requireSuccess = <TValue>(
  result: Result<TValue, unknown>,
): TValue => {
  if (!result.ok) {
    throw new Error(`A sample thunk failed with error ${result.error}.`);
  }
  return result.value;
};
