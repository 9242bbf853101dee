import {isStay} from '../componentKinds';
import {
  FITTING_KINDS,
  type Component,
  type ComponentRole,
  type FittingKind,
  type Side,
} from '../records/component';
import {
  getMastKey,
  isStayedMast,
  type MastLayout,
  type RigLayout,
} from './layout';

/** A position in a rig that a component can occupy. */
export interface Slot extends Pick<
  Component,
  'label' | 'kind' | 'role' | 'side'
> {
  key: string;
  mastKey?: string;
  /** The `key` of the stay that this fitting belongs to. */
  stayKey?: string;
  /** True when the slot is occupied unless the owner removes its component. */
  isDefault: boolean;
}

export type StandardRole = Exclude<
  ComponentRole,
  'stayFitting' | 'customStay' | 'customPart'
>;

const STANDARD_COMPONENTS: Record<
  StandardRole,
  Pick<Component, 'label' | 'kind'>
> = {
  capShroud: {label: 'V1', kind: 'capShroud'},
  forwardLower: {label: 'D1F', kind: 'lower'},
  aftLower: {label: 'D1A', kind: 'lower'},
  singleLower: {label: 'D1', kind: 'lower'},
  intermediate: {label: 'D2', kind: 'intermediate'},
  upperIntermediate: {label: 'D3', kind: 'intermediate'},
  forestay: {label: 'Forestay', kind: 'forestay'},
  innerForestay: {label: 'Inner forestay', kind: 'innerForestay'},
  babyStay: {label: 'Baby stay', kind: 'innerForestay'},
  backstay: {label: 'Backstay', kind: 'backstay'},
  runner: {label: 'Runner', kind: 'runner'},
  triatic: {label: 'Triatic', kind: 'other'},
  bobstay: {label: 'Bobstay', kind: 'other'},
  mastChainplate: {label: 'Chainplate', kind: 'chainplate'},
  mastheadFitting: {label: 'Masthead fitting', kind: 'other'},
  mastStep: {label: 'Mast step', kind: 'other'},
  mastPartners: {label: 'Mast partners', kind: 'other'},
};

const FITTING_LABELS: Record<FittingKind, string> = {
  swage: 'Swage',
  turnbuckle: 'Turnbuckle',
  toggle: 'Toggle',
  chainplate: 'Chainplate',
};

export const isStandardRole = (role: ComponentRole): role is StandardRole =>
  role in STANDARD_COMPONENTS;

export const getSlotKey = (
  mastKey: string | undefined,
  role: ComponentRole,
  side: Side,
): string => `${mastKey ?? 'hull'}/${role}/${side}`;

export const getFittingKey = (
  stayKey: string,
  kind: Component['kind'],
): string => `${stayKey}/${kind}`;

/** The slot, followed by its four fittings when it is a stay. */
export const expandSlot = (slot: Slot): Slot[] => [
  slot,
  ...(isStay(slot) ? FITTING_KINDS : []).map((kind): Slot => ({
    key: getFittingKey(slot.key, kind),
    mastKey: slot.mastKey,
    stayKey: slot.key,
    label: FITTING_LABELS[kind],
    kind,
    role: 'stayFitting',
    side: slot.side,
    isDefault: true,
  })),
];

const createSlot = (
  mastKey: string | undefined,
  role: StandardRole,
  side: Side,
  isDefault: boolean,
): Slot => ({
  ...STANDARD_COMPONENTS[role],
  key: getSlotKey(mastKey, role, side),
  mastKey,
  role,
  side,
  isDefault,
});

const listMastSlots = (mast: MastLayout, {rigType}: RigLayout): Slot[] => {
  const mastKey = getMastKey(mast);
  const createSingle = (role: StandardRole, isDefault: boolean): Slot =>
    createSlot(mastKey, role, 'center', isDefault);
  const createPair = (role: StandardRole, isDefault: boolean): Slot[] => [
    createSlot(mastKey, role, 'port', isDefault),
    createSlot(mastKey, role, 'starboard', isDefault),
  ];
  const supports = [
    createSingle('mastStep', false),
    createSingle('mastPartners', false),
  ];
  if (!isStayedMast(mast)) {
    return [
      ...createPair('mastChainplate', true),
      createSingle('mastheadFitting', true),
      ...supports,
    ];
  }
  return [
    ...createPair('capShroud', true),
    ...createPair('forwardLower', true),
    ...createPair('aftLower', true),
    ...createPair('singleLower', false),
    ...(mast.spreaderCount >= 2 ? createPair('intermediate', true) : []),
    ...(mast.spreaderCount >= 3 ? createPair('upperIntermediate', true) : []),
    createSingle('forestay', true),
    createSingle('innerForestay', rigType === 'cutter'),
    createSingle('babyStay', false),
    createSingle('backstay', true),
    ...createPair('backstay', false),
    ...createPair('runner', rigType === 'fractional'),
    // A triatic belongs to the aft one of the two masts that it joins.
    ...(mast.sortIndex > 0 ? [createSingle('triatic', false)] : []),
    ...supports,
  ];
};

/** Every slot that `layout` allows, occupied by default or not. */
export const listStandardSlots = (layout: RigLayout): Slot[] =>
  [
    ...layout.masts.flatMap(mast => listMastSlots(mast, layout)),
    createSlot(undefined, 'bobstay', 'center', false),
  ].flatMap(expandSlot);
