import {resolveLifespan} from '../age';
import {isStay} from '../componentKinds';
import type {Component, InstallDate} from '../records/component';
import {isStayedMast} from './layout';
import type {BoatPlan, ComponentSpec} from './plan';
import type {Slot} from './slots';

const getHardwareInstallDate = (
  {stayKey, kind}: Slot,
  plan: BoatPlan,
): InstallDate | undefined => {
  if (kind === 'chainplate' && plan.chainplateInstallDate !== 'sameAsStay') {
    return plan.chainplateInstallDate;
  }
  if (stayKey !== undefined) {
    return {...plan.defaultStaySpec, ...plan.specsByKey[stayKey]}.installDate;
  }
  // New wire says nothing about a mast's own fittings. Only on an unstayed rig
  // does the default date describe them.
  return plan.masts.some(isStayedMast)
    ? undefined
    : plan.defaultStaySpec.installDate;
};

export const getComponentSpec = (slot: Slot, plan: BoatPlan): ComponentSpec => {
  const defaultSpec: ComponentSpec = isStay(slot)
    ? plan.defaultStaySpec
    : {
        material: 'stainlessHardware',
        installDate: getHardwareInstallDate(slot, plan),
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
