import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {isStay} from '../../domain/componentKinds';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import type {BoatPlan} from '../../domain/rig/plan';
import {previewRig} from '../../domain/rig/preview';
import {compareComponents, type RigChanges} from '../../domain/rig/rigChanges';
import {useStoreSelector} from '../../store/hooks';
import {selectOutstandingDefect} from '../../store/inspections/quickRate';
import {usePlan, type SetupValues} from './setupValues';

/** What saving the form as it stands would do. */
export interface Draft {
  plan: BoatPlan;
  rig: Rig;
  /** Absent for a new boat. */
  savedRig?: Rig;
  changes: RigChanges;
  /** The removed components whose findings the removal would close. */
  removedDefects: Component[];
  /** Which kinds of added component the details step asks about. */
  asks: {stays: boolean; mastFittings: boolean; chainplates: boolean};
}

export interface StepProps {
  draft: Draft;
}

export const useDraft = (
  values: SetupValues,
  savedRig: Rig | undefined,
): Draft => {
  const plan = usePlan(values);
  const rig = useMemo(() => previewRig(plan, savedRig), [plan, savedRig]);
  const changes = compareComponents(savedRig?.components ?? [], rig.components);
  const removedDefects = useStoreSelector(
    state =>
      changes.removed.filter(({id}) => selectOutstandingDefect(state, id)),
    shallowEqual,
  );
  const {added} = changes;
  const stays = added.some(isStay);
  const mastFittings =
    !rig.components.some(isStay) &&
    added.some(({role}) => role === 'mastheadFitting');
  const chainplates =
    (stays || mastFittings) && added.some(({kind}) => kind === 'chainplate');
  return {
    plan,
    rig,
    savedRig,
    changes,
    removedDefects,
    asks: {stays, mastFittings, chainplates},
  };
};
