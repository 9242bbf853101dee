import {createSelector, type UnknownAction} from '@reduxjs/toolkit';
import type {BoatRecord, Id, Table} from '../../domain/records/common';
import {omitBoat} from '../../domain/tables';
import {
  finishBoatDeletion,
  listBoatPhotoFileNames,
  logBoatDeletion,
} from '../backup/deletionLog';
import {selectWorkRecordCount} from '../backup/lastBackup';
import {boatDeleted, transactionCommitted} from '../databaseActions';
import {ignoreFailure} from '../ignoreFailure';
import {selectBoatIdArgument} from './rig';
import {selectSetting, settingsChanged} from '../settings';
import type {AppThunk, RootState} from '../types';

interface BoatRecordCounts {
  componentCount: number;
  inspectionCount: number;
  readingCount: number;
  photoCount: number;
  quoteCount: number;
}

/** What `deleteBoat` would remove. Quick ratings count as inspections. */
export const selectBoatRecordCounts = createSelector(
  [
    selectBoatIdArgument,
    (state: RootState) => state.components,
    (state: RootState) => state.inspections,
    (state: RootState) => state.tensionReadings,
    (state: RootState) => state.photos,
    (state: RootState) => state.quotes,
  ],
  (
    boatId,
    components,
    inspections,
    readings,
    photos,
    quotes,
  ): BoatRecordCounts => {
    const countOwned = (table: Table<BoatRecord>): number =>
      Object.values(table).filter(record => record.boatId === boatId).length;
    return {
      componentCount: countOwned(components),
      inspectionCount: countOwned(inspections),
      readingCount: countOwned(readings),
      photoCount: countOwned(photos),
      quoteCount: countOwned(quotes),
    };
  },
);

/** Keeps the amount of work since the last backup from shrinking. */
const listBackupCountUpdates = (
  state: RootState,
  boatId: Id,
): UnknownAction[] => {
  const lastBackup = selectSetting(state, 'lastBackup');
  if (!lastBackup) {
    return [];
  }
  const deletedCount =
    selectWorkRecordCount(state) -
    selectWorkRecordCount(omitBoat(state, boatId));
  const recordCount = Math.max(0, lastBackup.recordCount - deletedCount);
  return [settingsChanged({lastBackup: {...lastBackup, recordCount}})];
};

/**
 * Removes the boat's records, then its files and its records in local copies.
 * Never rejects: the next launch finishes a cleanup that failed.
 */
export const deleteBoat =
  (boatId: Id): AppThunk<Promise<void>> =>
  async (
    dispatch,
    getState,
    {device: {files}, saveChanges, enqueueFileTask},
  ) => {
    if (!getState().boats[boatId]) {
      return;
    }
    const photoFileNames = listBoatPhotoFileNames(getState(), boatId);
    const deletion = {boatId, photoFileNames};
    // A full disk must not prevent a deletion, which frees space.
    await ignoreFailure(logBoatDeletion(files, deletion));
    dispatch(
      transactionCommitted([
        boatDeleted(boatId),
        ...listBackupCountUpdates(getState(), boatId),
      ]),
    );
    await ignoreFailure(
      enqueueFileTask(async () => {
        await saveChanges();
        await finishBoatDeletion(files, deletion, getState());
      }),
    );
  };
