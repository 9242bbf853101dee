import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import type {PlannedComponentEdit} from '../../device/ports/screens';
import {isStay} from '../../domain/componentKinds';
import {pairBySide} from '../../domain/componentOrder';
import {
  listPlannedComponents,
  type PlannedComponent,
} from '../../domain/rig/preview';
import type {Slot} from '../../domain/rig/slots';
import {useNavigation} from '../../helpers/navigation';
import type {SetupValues} from './setupValues';
import type {Draft} from './useDraft';

type Edits = SetupValues['edits'];

export interface PlanEditor {
  plannedComponents: PlannedComponent[];
  setInclusion: (inclusionByKey: Record<string, boolean>) => void;
  openComponentForm: (planned: PlannedComponent) => void;
  openCustomComponentForm: () => void;
}

export const usePlanEditor = ({plan, rig, savedRig}: Draft): PlanEditor => {
  const {setValues} = useFormikContext<SetupValues>();
  const {openScreen} = useNavigation();
  const plannedComponents = useMemo(
    () => listPlannedComponents(plan, savedRig),
    [plan, savedRig],
  );

  const updateEdits = (getChanges: (edits: Edits) => Partial<Edits>): void => {
    setValues(values => ({
      ...values,
      edits: {...values.edits, ...getChanges(values.edits)},
    }));
  };

  /** The same component on the other side of the boat. */
  const findCounterpart = (
    planned: PlannedComponent,
  ): PlannedComponent | undefined => {
    const pair = pairBySide(rig.components, rig.components).find(row =>
      row.some(({id}) => id === planned.component.id),
    );
    return plannedComponents.find(
      other =>
        other !== planned && pair?.some(({id}) => id === other.component.id),
    );
  };

  const applyEdit = (
    planned: PlannedComponent,
    {label, specChanges, appliesToBothSides}: PlannedComponentEdit,
  ): void => {
    const counterpart = appliesToBothSides
      ? findCounterpart(planned)
      : undefined;
    updateEdits(edits => {
      const labelsByKey = {...edits.labelsByKey};
      const specsByKey = {...edits.specsByKey};
      for (const {slot} of counterpart ? [planned, counterpart] : [planned]) {
        specsByKey[slot.key] = {...specsByKey[slot.key], ...specChanges};
        if (label !== planned.slot.label) {
          labelsByKey[slot.key] = label;
        }
      }
      return {labelsByKey, specsByKey};
    });
  };

  // A removed custom slot stays in the list, so its index is a unique key.
  const addCustomSlot = (slot: Omit<Slot, 'key'>): void =>
    updateEdits(({customSlots}) => ({
      customSlots: [
        ...customSlots,
        {...slot, key: `custom${customSlots.length}`},
      ],
    }));

  return {
    plannedComponents,
    setInclusion: changes =>
      updateEdits(({inclusionByKey}) => ({
        inclusionByKey: {...inclusionByKey, ...changes},
      })),
    openComponentForm: planned =>
      openScreen('PlannedComponentForm', {
        planned,
        rig,
        hasCounterpart: findCounterpart(planned) !== undefined,
        onSave: edit => applyEdit(planned, edit),
      }),
    openCustomComponentForm: () =>
      openScreen('CustomComponentForm', {
        stays: plannedComponents.filter(
          ({slot}) => slot.isIncluded && isStay(slot),
        ),
        rig,
        onSave: addCustomSlot,
      }),
  };
};
