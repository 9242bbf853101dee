import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {Id} from '../domain/records/common';
import type {Database} from '../domain/records/database';

/** Applies several slices' actions as one state change and one atomic write. */
export const transactionCommitted = createAction<UnknownAction[]>(
  'database/transactionCommitted',
);

/** Removes the boat and every record that has its `boatId`. */
export const boatDeleted = createAction<Id>('database/boatDeleted');

export const databaseReplaced = createAction<Database>('database/replaced');
