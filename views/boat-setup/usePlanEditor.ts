import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {isStay} from '../../domain/componentKinds';
import {
  addCustomSlot,
  applyComponentEdit,
  findCounterpart,
  type PlanEdits,
} from '../../domain/rig/planEdits';
import {
  listPlannedComponents,
  type PlannedComponent,
} from '../../domain/rig/preview';
import {useNavigation} from '../../helpers/navigation';
import type {SetupValues} from './setupValues';
import type {Draft} from './useDraft';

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

  const updateEdits = (getEdits: (edits: PlanEdits) => PlanEdits): void => {
    setValues(values => ({...values, edits: getEdits(values.edits)}));
  };

  return {
    plannedComponents,
    setInclusion: changes =>
      updateEdits(edits => ({
        ...edits,
        inclusionByKey: {...edits.inclusionByKey, ...changes},
      })),
    openComponentForm: planned => {
      const counterpart = findCounterpart(planned, plannedComponents, rig);
      openScreen('PlannedComponentForm', {
        planned,
        rig,
        hasCounterpart: counterpart !== undefined,
        onSave: edit =>
          updateEdits(edits =>
            applyComponentEdit(edits, edit, planned.slot, counterpart?.slot),
          ),
      });
    },
    openCustomComponentForm: () =>
      openScreen('CustomComponentForm', {
        stays: plannedComponents.filter(
          ({slot}) => slot.isIncluded && isStay(slot),
        ),
        rig,
        onSave: slot => updateEdits(edits => addCustomSlot(edits, slot)),
      }),
  };
};
