import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Table} from '../../domain/records/common';
import type {Rig, RigSnapshot} from '../../domain/records/inspection';
import {selectBoatIdArgument, selectRig} from '../rig/rig';
import type {RootState} from '../types';

const initialState: Table<RigSnapshot> = {};

export const rigSnapshotsSlice = createSlice({
  name: 'rigSnapshots',
  initialState,
  reducers: {
    rigSnapshotAdded: (table, {payload}: PayloadAction<RigSnapshot>) => {
      table[payload.id] ??= payload;
    },
  },
});

export const {rigSnapshotAdded} = rigSnapshotsSlice.actions;

const selectLatestRigSnapshot = createSelector(
  [(state: RootState) => state.rigSnapshots, selectBoatIdArgument],
  (snapshots, boatId): RigSnapshot | undefined =>
    Object.values(snapshots)
      .filter(snapshot => snapshot.boatId === boatId)
      .sort((left, right) => right.sequence - left.sequence)[0],
);

// JSON omits undefined fields, as storage does, so a restart changes nothing.
const serializeRig = ({boat, masts, components}: Rig): string =>
  JSON.stringify([boat, masts, components]);

/** The boat's latest snapshot, unless the rig has changed since. */
export const selectCurrentRigSnapshot = createSelector(
  [selectRig, selectLatestRigSnapshot],
  (rig, snapshot): RigSnapshot | undefined =>
    rig && snapshot && serializeRig(rig) === serializeRig(snapshot)
      ? snapshot
      : undefined,
);
