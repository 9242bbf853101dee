import {recordLifeRevision, resolveLifespan} from '../../domain/age';
import {toTimestamp} from '../../domain/dates';
import type {Id} from '../../domain/records/common';
import type {Component, InstallDate} from '../../domain/records/component';
import {
  listReplacementChanges,
  type Replacement,
} from '../../domain/replacement';
import {componentsSaved, selectComponent} from './components';
import {selectRig} from './rig';
import type {AppThunk} from '../types';

interface ComponentEdit extends Pick<
  Component,
  | 'label'
  | 'material'
  | 'installDate'
  | 'diameter'
  | 'pinToPinLength'
  | 'pinSize'
> {
  /** Absent to use the material's default. */
  customLifespanYears?: number;
}

export const editComponent =
  (
    componentId: Id,
    {customLifespanYears, ...fields}: ComponentEdit,
  ): AppThunk =>
  (dispatch, getState, {device}) => {
    const component = selectComponent(getState(), componentId);
    if (component?.status === 'active') {
      const lifespan = resolveLifespan(fields.material, customLifespanYears);
      const edited = {...component, ...fields, ...lifespan};
      const now = toTimestamp(device.clock.getNow());
      dispatch(componentsSaved([recordLifeRevision(component, edited, now)]));
    }
  };

export const setInstallDates =
  (
    boatId: Id,
    componentIds: readonly Id[],
    installDate: InstallDate | undefined,
  ): AppThunk =>
  (dispatch, getState, {device}) => {
    const now = toTimestamp(device.clock.getNow());
    const components = (selectRig(getState(), boatId)?.components ?? [])
      .filter(({id}) => componentIds.includes(id))
      .map(component =>
        recordLifeRevision(component, {...component, installDate}, now),
      );
    dispatch(componentsSaved(components));
  };

export const replaceComponents =
  (boatId: Id, replacement: Replacement): AppThunk =>
  (dispatch, getState, {device}) => {
    const changes = listReplacementChanges(
      selectRig(getState(), boatId)?.components ?? [],
      replacement,
      {
        createId: () => device.ids.createId(),
        recordedAt: toTimestamp(device.clock.getNow()),
      },
    );
    dispatch(componentsSaved(changes));
  };
