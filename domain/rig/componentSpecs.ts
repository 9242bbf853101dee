import {resolveLifespan} from '../age';
import {isStay} from '../componentKinds';
import type {Component, InstallDate} from '../records/component';
import type {BoatPlan, ComponentSpec, PlannedSlot} from './plan';

/** A date is inherited only where the owner's answer plainly covered the part. */
const getHardwareInstallDate = (
  {stayKey, kind, role}: PlannedSlot,
  plan: BoatPlan,
  stays: readonly PlannedSlot[],
): InstallDate | undefined => {
  const stay = stays.find(({key}) => key === stayKey);
  if (stay?.savedComponent || role === 'customPart') {
    return undefined;
  }
  if (kind === 'chainplate' && plan.chainplateInstallDate !== 'sameAsStay') {
    return plan.chainplateInstallDate;
  }
  if (stay) {
    // A furler or an insulator often outlives its wire.
    return kind === 'other'
      ? undefined
      : {...plan.defaultStaySpec, ...plan.specsByKey[stay.key]}.installDate;
  }
  // Only a rig with no stays is asked for the date of its mast fittings.
  return stays.length > 0 ? undefined : plan.defaultStaySpec.installDate;
};

export const getComponentSpec = (
  slot: PlannedSlot,
  plan: BoatPlan,
  stays: readonly PlannedSlot[],
): ComponentSpec => {
  const defaultSpec: ComponentSpec = isStay(slot)
    ? plan.defaultStaySpec
    : {
        material: 'stainlessHardware',
        installDate: getHardwareInstallDate(slot, plan, stays),
      };
  return {...defaultSpec, ...plan.specsByKey[slot.key]};
};

/** The fields of `next` that differ from `previous`. */
export const getSpecChanges = (
  previous: ComponentSpec,
  {material, lifespanYears, installDate, diameter}: ComponentSpec,
): Partial<ComponentSpec> => {
  const isSameMaterial =
    material === previous.material &&
    (material !== 'other' || lifespanYears === previous.lifespanYears);
  const isSameDate =
    installDate?.date === previous.installDate?.date &&
    installDate?.precision === previous.installDate?.precision;
  return {
    ...(isSameMaterial ? {} : {material, lifespanYears}),
    ...(isSameDate ? {} : {installDate}),
    ...(diameter?.text === previous.diameter?.text ? {} : {diameter}),
  };
};

export const getSpecLifespan = ({
  material,
  lifespanYears,
}: ComponentSpec): Pick<Component, 'lifespanYears' | 'hasCustomLifespan'> =>
  resolveLifespan(material, material === 'other' ? lifespanYears : undefined);
