import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../device/ports/device';
import type {CalendarDate} from '../domain/records/common';
import type {Database} from '../domain/records/database';

/** State that is not persisted. */
export interface RuntimeState {
  /** Refreshed when the app returns to the foreground. */
  today: CalendarDate;
  /** True from a failed write until a write succeeds. */
  hasUnsavedChanges: boolean;
}

export interface RootState extends Database {
  runtime: RuntimeState;
}

export interface ThunkExtra {
  device: Device;
  /** Resolves once every change so far is stored. Rejects if the write fails. */
  saveChanges: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<TResult = void> = ThunkAction<
  TResult,
  RootState,
  ThunkExtra,
  UnknownAction
>;
