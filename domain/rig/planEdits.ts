import {pairBySide} from '../componentOrder';
import type {Rig} from '../records/inspection';
import type {BoatPlan, ComponentSpec, RigEdits} from './plan';
import type {PlannedComponent} from './preview';
import type {Slot} from './slots';

export type PlanEdits = RigEdits & Pick<BoatPlan, 'specsByKey'>;

export interface PlannedComponentEdit {
  label: string;
  specChanges: Partial<ComponentSpec>;
  appliesToBothSides: boolean;
}

/** The same component on the other side of the boat. */
export const findCounterpart = (
  planned: PlannedComponent,
  plannedComponents: readonly PlannedComponent[],
  {components}: Rig,
): PlannedComponent | undefined => {
  const pair = pairBySide(components, components).find(row =>
    row.some(({id}) => id === planned.component.id),
  );
  return plannedComponents.find(
    other =>
      other !== planned && pair?.some(({id}) => id === other.component.id),
  );
};

/** An unchanged label leaves `counterpart` with its own. */
export const applyComponentEdit = (
  edits: PlanEdits,
  {label, specChanges, appliesToBothSides}: PlannedComponentEdit,
  slot: Slot,
  counterpart: Slot | undefined,
): PlanEdits => {
  const labelsByKey = {...edits.labelsByKey};
  const specsByKey = {...edits.specsByKey};
  const slots =
    appliesToBothSides && counterpart ? [slot, counterpart] : [slot];
  for (const {key} of slots) {
    specsByKey[key] = {...specsByKey[key], ...specChanges};
    if (label !== slot.label) {
      labelsByKey[key] = label;
    }
  }
  return {...edits, labelsByKey, specsByKey};
};

/** A removed custom slot stays in the list, so its index is a unique key. */
export const addCustomSlot = (
  edits: PlanEdits,
  slot: Omit<Slot, 'key'>,
): PlanEdits => ({
  ...edits,
  customSlots: [
    ...edits.customSlots,
    {...slot, key: `custom${edits.customSlots.length}`},
  ],
});
