import {isStay} from '../componentKinds';
import {sortComponents} from '../componentOrder';
import type {Boat, Mast} from '../records/boat';
import type {Id, Timestamp} from '../records/common';
import type {Component} from '../records/component';
import type {Rig} from '../records/inspection';
import {getComponentSpec, getSpecLifespan} from './componentSpecs';
import {getMastKey} from './layout';
import {listPlannedSlots, type BoatPlan} from './plan';

interface BuildContext {
  /** Called once for each new record, with a key that is unique in the plan. */
  createId: (key: string) => Id;
  createdAt: Timestamp;
  /** The rig being edited. Its records keep their ids and their details. */
  savedRig?: Rig;
}

const buildBoat = (
  {name, length, rigType}: BoatPlan,
  {createId, createdAt, savedRig}: BuildContext,
): Boat => ({
  ...(savedRig?.boat ?? {
    id: createId('boat'),
    createdAt,
    archived: false,
    details: {},
  }),
  name,
  length,
  rigType,
});

const findMast = (masts: readonly Mast[], key?: string): Mast | undefined =>
  masts.find(mast => getMastKey(mast) === key);

/** The boat, masts and components that are active once `plan` is saved. */
export const buildRig = (plan: BoatPlan, context: BuildContext): Rig => {
  const {createId, createdAt, savedRig} = context;
  const boat = buildBoat(plan, context);
  const masts = plan.masts.map((layout): Mast => {
    const key = getMastKey(layout);
    const id = findMast(savedRig?.masts ?? [], key)?.id ?? createId(key);
    return {...layout, id, boatId: boat.id, status: 'active'};
  });
  const slots = listPlannedSlots(plan, savedRig)
    .filter(({isIncluded}) => isIncluded)
    .map(slot => ({
      ...slot,
      id: slot.savedComponent?.id ?? createId(slot.key),
    }));
  const idsByKey = new Map<string | undefined, Id>(
    slots.map(({key, id}) => [key, id]),
  );
  const stays = slots.filter(isStay);
  const components = slots.map((slot): Component => {
    const {id, label, kind, role, side, savedComponent} = slot;
    if (savedComponent) {
      return {...savedComponent, label};
    }
    const spec = getComponentSpec(slot, plan, stays);
    return {
      id,
      boatId: boat.id,
      mastId: findMast(masts, slot.mastKey)?.id,
      stayId: idsByKey.get(slot.stayKey),
      label,
      kind,
      role,
      side,
      ...spec,
      ...getSpecLifespan(spec),
      createdAt,
      status: 'active',
    };
  });
  return {boat, masts, components: sortComponents(components, masts)};
};
