import {groupByStay} from '../componentOrder';
import type {Component} from '../records/component';
import type {Rig} from '../records/inspection';
import {getMastKey} from './layout';
import {getFittingKey, getSlotKey, listStandardSlots, type Slot} from './slots';

/** How the components of a saved rig map to slots. */
interface SavedSlots {
  componentsByKey: Map<string, Component>;
  /** The standard slots whose occupancy differs from the default. */
  inclusionByKey: Record<string, boolean>;
  /** The slots of the components that occupy no standard slot. */
  customSlots: Slot[];
}

export const mapRigToSlots = (rig: Rig | undefined): SavedSlots => {
  const saved: SavedSlots = {
    componentsByKey: new Map(),
    inclusionByKey: {},
    customSlots: [],
  };
  if (!rig) {
    return saved;
  }
  const {boat, masts, components} = rig;
  const standardSlots = listStandardSlots({rigType: boat.rigType, masts});
  const vacantKeys = new Set(standardSlots.map(({key}) => key));

  const assignSlot = (component: Component, stayKey?: string): string => {
    const {id, mastId, label, kind, role, side} = component;
    const mast = masts.find(candidate => candidate.id === mastId);
    const mastKey = mast && getMastKey(mast);
    const standardKey = stayKey
      ? getFittingKey(stayKey, kind)
      : getSlotKey(mastKey, role, side);
    const key = vacantKeys.has(standardKey) ? standardKey : id;
    vacantKeys.delete(key);
    saved.componentsByKey.set(key, component);
    if (key === id) {
      const slot = {key, mastKey, stayKey, label, kind, role, side};
      saved.customSlots.push({...slot, isDefault: true});
    }
    return key;
  };

  for (const {parent, fittings} of groupByStay(components)) {
    const stayKey = assignSlot(parent);
    fittings.forEach(fitting => assignSlot(fitting, stayKey));
  }
  for (const {key, stayKey, isDefault} of standardSlots) {
    const isOccupied = !vacantKeys.has(key);
    // A stay that is added later gets all of its fittings.
    const isOnVacantStay = stayKey !== undefined && vacantKeys.has(stayKey);
    if (isOccupied !== isDefault && !isOnVacantStay) {
      saved.inclusionByKey[key] = isOccupied;
    }
  }
  return saved;
};
