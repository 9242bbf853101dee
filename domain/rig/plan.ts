import type {Boat} from '../records/boat';
import type {Component, InstallDate} from '../records/component';
import type {Rig} from '../records/inspection';
import {getMastKey, type RigLayout} from './layout';
import {mapRigToSlots} from './savedSlots';
import {expandSlot, listStandardSlots, type Slot} from './slots';

/** Saving more components than this asks for confirmation. */
export const LARGE_RIG_COMPONENT_COUNT = 80;

export interface ComponentSpec extends Pick<
  Component,
  'material' | 'installDate' | 'diameter'
> {
  /** Required for material `other`, and ignored for the rest. */
  lifespanYears?: number;
}

/** The owner's changes to the component list, by slot key. */
export interface RigEdits {
  inclusionByKey: Record<string, boolean>;
  labelsByKey: Record<string, string>;
  customSlots: Slot[];
}

export const NO_RIG_EDITS: RigEdits = {
  inclusionByKey: {},
  labelsByKey: {},
  customSlots: [],
};

interface RigPlan extends RigLayout, RigEdits {}

/** Everything that setup asks. Specs apply to new components only. */
export interface BoatPlan extends RigPlan, Pick<Boat, 'name' | 'length'> {
  defaultStaySpec: ComponentSpec;
  /** Only the fields in which a component differs from its default. */
  specsByKey: Record<string, Partial<ComponentSpec>>;
  /** `sameAsStay` gives each chainplate the install date of its own stay. */
  chainplateInstallDate?: InstallDate | 'sameAsStay';
}

export interface PlannedSlot extends Slot {
  isIncluded: boolean;
  /** The component that occupies the slot in the saved rig. */
  savedComponent?: Component;
}

/**
 * Every slot of the planned layout. What the owner added to, removed from or
 * renamed in `savedRig` carries over unless `plan` overrides it.
 */
export const listPlannedSlots = (
  plan: RigPlan,
  savedRig?: Rig,
): PlannedSlot[] => {
  const saved = mapRigToSlots(savedRig);
  const mastKeys = plan.masts.map(getMastKey);
  const slots = [
    ...listStandardSlots(plan),
    ...saved.customSlots,
    ...plan.customSlots.flatMap(expandSlot),
  ].filter(({mastKey}) => mastKey === undefined || mastKeys.includes(mastKey));
  const inclusionByKey = {...saved.inclusionByKey, ...plan.inclusionByKey};
  const includedKeys = new Set(
    slots
      .filter(({key, isDefault}) => inclusionByKey[key] ?? isDefault)
      .map(({key}) => key),
  );
  return slots.map(slot => {
    const savedComponent = saved.componentsByKey.get(slot.key);
    return {
      ...slot,
      label: plan.labelsByKey[slot.key] ?? savedComponent?.label ?? slot.label,
      isIncluded:
        includedKeys.has(slot.key) &&
        includedKeys.has(slot.stayKey ?? slot.key),
      savedComponent,
    };
  });
};
