import {createSelector} from '@reduxjs/toolkit';
import type {Id} from '../../domain/records/common';
import type {RootState} from '../types';

/**
 * Components that another record refers to. Removing one retires it, because
 * deleting it would leave that reference dangling. A rig snapshot counts: its
 * inspection lists the component even when it did not rate it.
 */
export const selectComponentIdsWithHistory = createSelector(
  [
    (state: RootState) => state.components,
    (state: RootState) => state.rigSnapshots,
    (state: RootState) => state.tensionReadings,
    (state: RootState) => state.tensionDrafts,
    (state: RootState) => state.photos,
  ],
  (components, rigSnapshots, readings, drafts, photos): ReadonlySet<Id> => {
    const referencedIds = [
      ...Object.values(components).flatMap(component => [
        component.replacesId,
        component.replacedById,
      ]),
      ...Object.values(rigSnapshots).flatMap(snapshot =>
        snapshot.components.map(({id}) => id),
      ),
      ...Object.values(readings).map(({componentId}) => componentId),
      ...Object.values(drafts).flatMap(draft =>
        Object.keys(draft.textByComponentId),
      ),
      ...Object.values(photos).map(({componentId}) => componentId),
    ].filter(id => id !== undefined);
    const ids = new Set(referencedIds);
    // A stay remains for as long as any of its fittings does.
    for (const {id, stayId, status} of Object.values(components)) {
      if (stayId && (ids.has(id) || status === 'retired')) {
        ids.add(stayId);
      }
    }
    return ids;
  },
);
