import {useMemo} from 'react';
import {
  useSpecFormat,
  type SpecValues,
} from '../../components/component-spec/useSpecFormat';
import {
  useInstallDateFormat,
  useLengthFormat,
} from '../../components/forms/inputFormats';
import {isStay} from '../../domain/componentKinds';
import type {RigType} from '../../domain/records/boat';
import type {Rig} from '../../domain/records/inspection';
import {
  createLayout,
  getMastChoices,
  type MastChoices,
} from '../../domain/rig/layout';
import {NO_RIG_EDITS, type BoatPlan} from '../../domain/rig/plan';
import type {PlanEdits} from '../../domain/rig/planEdits';

export const CHAINPLATE_AGES = ['unknown', 'sameAsStay', 'otherDate'] as const;

export interface SetupValues extends MastChoices {
  name: string;
  boatLength: string;
  rigType: RigType;
  spec: SpecValues;
  chainplateAge: (typeof CHAINPLATE_AGES)[number];
  chainplateDate: string;
  edits: PlanEdits;
  removalReason: string;
}

export const useInitialValues = (savedRig: Rig | undefined): SetupValues => {
  const lengthFormat = useLengthFormat();
  const specFormat = useSpecFormat();
  // An added stay is likely of the same material, but not of the same age or size.
  const {material = 'wire1x19', lifespanYears} =
    savedRig?.components.find(isStay) ?? {};
  return {
    name: savedRig?.boat.name ?? '',
    boatLength: lengthFormat.toText(savedRig?.boat.length),
    rigType: savedRig?.boat.rigType ?? 'sloop',
    ...getMastChoices(savedRig?.masts ?? []),
    spec: specFormat.toValues({material, lifespanYears}),
    chainplateAge: 'unknown',
    chainplateDate: '',
    edits: {...NO_RIG_EDITS, specsByKey: {}},
    removalReason: '',
  };
};

export const usePlan = (values: SetupValues): BoatPlan => {
  const lengthFormat = useLengthFormat();
  const dateFormat = useInstallDateFormat();
  const specFormat = useSpecFormat();
  return useMemo(() => {
    const chainplateDatesByAge = {
      unknown: undefined,
      sameAsStay: 'sameAsStay',
      otherDate: dateFormat.getOptionalValue(values.chainplateDate),
    } as const;
    return {
      name: values.name.trim(),
      length: lengthFormat.getOptionalValue(values.boatLength),
      ...createLayout(values.rigType, values),
      ...values.edits,
      defaultStaySpec: specFormat.toSpec(values.spec),
      chainplateInstallDate: chainplateDatesByAge[values.chainplateAge],
    };
  }, [dateFormat, lengthFormat, specFormat, values]);
};
