import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../device/ports/device';
import type {CalendarDate} from '../domain/records/common';
import type {Database} from '../domain/records/database';
import type {Result} from '../domain/result';
import type {EnqueueTask} from '../domain/taskQueue';
import type {ReadProblem} from './persistence/readRows';

/** `vanished` means that storage is empty although it once held records. */
export type LoadProblem = ReadProblem | 'vanished';

/** State that is not persisted. */
export interface RuntimeState {
  /** Refreshed when the app returns to the foreground. */
  today: CalendarDate;
  /** True from a failed write until a write succeeds. */
  hasUnsavedChanges: boolean;
  isDatabaseLoaded: boolean;
  /** Set from a failed load until a load or a restore succeeds. */
  loadProblem?: LoadProblem;
}

export interface RootState extends Database {
  runtime: RuntimeState;
}

export interface ThunkExtra {
  device: Device;
  /** Resolves once every change so far is stored. Rejects if the write fails. */
  saveChanges: () => Promise<void>;
  /** Unlocks writes on success. It can be called again after a failure. */
  loadDatabase: () => Promise<Result<void, LoadProblem>>;
  /** Stores `database`, then puts it in the state. A rejection changes nothing. */
  replaceDatabase: (database: Database) => Promise<void>;
  /** Serializes snapshots, exports, imports and the cleanup of deleted boats. */
  enqueueFileTask: EnqueueTask;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<TResult = void> = ThunkAction<
  TResult,
  RootState,
  ThunkExtra,
  UnknownAction
>;
