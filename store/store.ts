import {configureStore, type Store} from '@reduxjs/toolkit';
import type {Device} from '../device/ports/device';
import {createSuccess, type Result} from '../domain/result';
import {rootReducer} from './rootReducer';
import {refreshToday} from './runtime';
import type {AppDispatch, RootState} from './types';

export interface AppStore {
  store: Store<RootState> & {dispatch: AppDispatch};
  /** Unlocks writes on success. It can be called again after a failure. */
  loadDatabase: () => Promise<Result<void, string>>;
  saveChanges: () => Promise<void>;
}

export const createAppStore = (device: Device): AppStore => {
  const saveChanges = async (): Promise<void> => {};
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {device, saveChanges}},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshToday());
  return {
    store,
    saveChanges,
    loadDatabase: async () => createSuccess(undefined),
  };
};
