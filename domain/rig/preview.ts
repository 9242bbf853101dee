import type {RigType} from '../records/boat';
import type {Component} from '../records/component';
import type {Rig} from '../records/inspection';
import {buildRig} from './buildRig';
import {createLayout, getMastChoices} from './layout';
import {
  listPlannedSlots,
  NO_RIG_EDITS,
  type BoatPlan,
  type PlannedSlot,
} from './plan';

/** A slot, with its component as it would be saved. */
export interface PlannedComponent {
  slot: PlannedSlot;
  component: Component;
}

/** For display only: a new record has its key as its id. */
export const previewRig = (plan: BoatPlan, savedRig?: Rig): Rig =>
  buildRig(plan, {createId: key => key, createdAt: '', savedRig});

/** An illustration of `rigType`. Three masts set `other` apart from a sloop. */
export const createTypicalRig = (rigType: RigType): Rig =>
  previewRig({
    ...createLayout(rigType, {
      ...getMastChoices([]),
      mastCount: rigType === 'other' ? 3 : 1,
    }),
    ...NO_RIG_EDITS,
    name: '',
    defaultStaySpec: {material: 'wire1x19'},
    specsByKey: {},
  });

/** In display order: the planned components, and removed ones that can be restored. */
export const listPlannedComponents = (
  plan: BoatPlan,
  savedRig?: Rig,
): PlannedComponent[] => {
  const slots = listPlannedSlots(plan, savedRig);
  const includedKeys = new Set(
    slots.filter(({isIncluded}) => isIncluded).map(({key}) => key),
  );
  const isRestorable = ({
    stayKey,
    isDefault,
    savedComponent,
  }: PlannedSlot): boolean =>
    stayKey === undefined
      ? isDefault || savedComponent !== undefined
      : includedKeys.has(stayKey);
  const inclusionByKey = Object.fromEntries(
    slots.map(slot => [slot.key, slot.isIncluded || isRestorable(slot)]),
  );
  const slotsById = new Map(
    slots.map(slot => [slot.savedComponent?.id ?? slot.key, slot]),
  );
  return previewRig({...plan, inclusionByKey}, savedRig).components.flatMap(
    component => {
      const slot = slotsById.get(component.id);
      return slot ? [{slot, component}] : [];
    },
  );
};
