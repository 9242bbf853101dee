import {createSelector} from '@reduxjs/toolkit';
import {sortComponents} from '../../domain/componentOrder';
import type {Boat} from '../../domain/records/boat';
import type {Id} from '../../domain/records/common';
import type {Rig} from '../../domain/records/inspection';
import {selectBoats} from './boats';
import {selectSetting} from '../settings';
import type {RootState} from '../types';

export const selectBoatIdArgument = (_state: RootState, boatId: Id): Id =>
  boatId;

/** Falls back to the oldest unarchived boat when the chosen one is gone. */
export const selectCurrentBoat = createSelector(
  [selectBoats, (state: RootState) => selectSetting(state, 'currentBoatId')],
  (boats, currentBoatId): Boat | undefined => {
    const candidates = boats.filter(boat => !boat.archived);
    return candidates.find(boat => boat.id === currentBoatId) ?? candidates[0];
  },
);

/** Includes replaced and retired records, for naming components in history. */
export const selectRigWithHistory = createSelector(
  [
    (state: RootState, boatId: Id) => state.boats[boatId],
    (state: RootState) => state.masts,
    (state: RootState) => state.components,
  ],
  (boat, mastTable, componentTable): Rig | undefined => {
    if (!boat) {
      return undefined;
    }
    const masts = Object.values(mastTable)
      .filter(mast => mast.boatId === boat.id)
      .sort((left, right) => left.sortIndex - right.sortIndex);
    const components = Object.values(componentTable).filter(
      component => component.boatId === boat.id,
    );
    return {boat, masts, components: sortComponents(components, masts)};
  },
);

export const selectRig = createSelector(
  [selectRigWithHistory],
  (rig): Rig | undefined =>
    rig && {
      boat: rig.boat,
      masts: rig.masts.filter(({status}) => status === 'active'),
      components: rig.components.filter(({status}) => status === 'active'),
    },
);
