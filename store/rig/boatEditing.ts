import {createSelector} from '@reduxjs/toolkit';
import {toTimestamp} from '../../domain/dates';
import {isBlank} from '../../domain/input/text';
import type {Mast} from '../../domain/records/boat';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import {buildRig} from '../../domain/rig/buildRig';
import type {BoatPlan} from '../../domain/rig/plan';
import {compareComponents} from '../../domain/rig/rigChanges';
import {boatSaved} from './boats';
import {selectComponentIdsWithHistory} from './componentReferences';
import {componentsDeleted, componentsSaved} from './components';
import {transactionCommitted} from '../databaseActions';
import {selectOutstandingDefect} from '../inspections/quickRate';
import {mastsDeleted, mastsSaved} from './masts';
import {selectRig, selectRigWithHistory} from './rig';
import type {AppThunk} from '../types';

export const selectRetiredComponents = createSelector(
  [selectRigWithHistory],
  (rig): Component[] =>
    rig?.components.filter(({status}) => status === 'retired') ?? [],
);

/**
 * Applies the difference between the saved rig and `plan`. A removed component
 * or mast is retired if it has history, and deleted otherwise.
 */
export const editBoat =
  (
    boatId: Id,
    plan: BoatPlan,
    removalReason = '',
  ): AppThunk<Result<void, 'boatMissing' | 'reasonRequired'>> =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const savedRig = selectRig(state, boatId);
    if (!savedRig) {
      return createFailure('boatMissing');
    }
    const now = toTimestamp(device.clock.getNow());
    const rig = buildRig(plan, {
      createId: () => device.ids.createId(),
      createdAt: now,
      savedRig,
    });
    const {added, renamed, removed} = compareComponents(
      savedRig.components,
      rig.components,
    );
    if (
      isBlank(removalReason) &&
      removed.some(({id}) => selectOutstandingDefect(state, id))
    ) {
      return createFailure('reasonRequired');
    }

    const removal = {recordedAt: now, note: removalReason.trim()};
    const deletedIds = removed
      .map(({id}) => id)
      .filter(id => !selectComponentIdsWithHistory(state).has(id));
    const retired = removed
      .filter(({id}) => !deletedIds.includes(id))
      .map((component): Component => ({
        ...component,
        status: 'retired',
        removal,
      }));

    const referencedMastIds = new Set(
      Object.values(state.components)
        .filter(({id}) => !deletedIds.includes(id))
        .map(({mastId}) => mastId),
    );
    const removedMasts = savedRig.masts.filter(
      ({id}) => !rig.masts.some(mast => mast.id === id),
    );
    const retiredMasts = removedMasts
      .filter(({id}) => referencedMastIds.has(id))
      .map((mast): Mast => ({...mast, status: 'retired'}));
    const deletedMastIds = removedMasts
      .map(({id}) => id)
      .filter(id => !referencedMastIds.has(id));

    dispatch(
      transactionCommitted([
        boatSaved(rig.boat),
        mastsSaved([...rig.masts, ...retiredMasts]),
        mastsDeleted(deletedMastIds),
        componentsSaved([...added, ...renamed, ...retired]),
        componentsDeleted(deletedIds),
      ]),
    );
    return createSuccess(undefined);
  };
