import type {Side} from '../records/component';
import {getMastKey, type MastLayout} from './layout';
import type {PlannedSlot} from './plan';
import {getSlotKey, type StandardRole} from './slots';

const VARIATION_NAMES = [
  'singleLowers',
  'noBackstay',
  'twinBackstays',
  'runners',
  'noRunners',
  'noForestay',
  'babyStay',
  'innerForestay',
  'triatic',
  'bobstay',
  'noChainplates',
  'mastSupports',
] as const;
export type VariationName = (typeof VARIATION_NAMES)[number];

/** A common departure from the default rig, made or undone with one tap. */
interface Variation {
  name: VariationName;
  isApplied: boolean;
  /** Merging this into a plan's `inclusionByKey` toggles the variation. */
  toggledInclusionByKey: Record<string, boolean>;
}

type SlotAddress = [StandardRole, Side];

const addressCenter = (role: StandardRole): SlotAddress[] => [[role, 'center']];

const addressPair = (role: StandardRole): SlotAddress[] => [
  [role, 'port'],
  [role, 'starboard'],
];

const DEFINITIONS: Record<
  VariationName,
  {adds?: SlotAddress[]; removes?: SlotAddress[]}
> = {
  singleLowers: {
    adds: addressPair('singleLower'),
    removes: [...addressPair('forwardLower'), ...addressPair('aftLower')],
  },
  noBackstay: {
    removes: [...addressCenter('backstay'), ...addressPair('backstay')],
  },
  twinBackstays: {
    adds: addressPair('backstay'),
    removes: addressCenter('backstay'),
  },
  runners: {adds: addressPair('runner')},
  noRunners: {removes: addressPair('runner')},
  noForestay: {removes: addressCenter('forestay')},
  babyStay: {adds: addressCenter('babyStay')},
  innerForestay: {adds: addressCenter('innerForestay')},
  triatic: {adds: addressCenter('triatic')},
  bobstay: {adds: addressCenter('bobstay')},
  noChainplates: {removes: addressPair('mastChainplate')},
  mastSupports: {
    adds: [...addressCenter('mastStep'), ...addressCenter('mastPartners')],
  },
};

/** The variations that would change the default rig of `mast`. */
export const listVariations = (
  slots: readonly PlannedSlot[],
  mast: MastLayout,
): Variation[] => {
  const findSlots = (addresses: readonly SlotAddress[] = []): PlannedSlot[] => {
    const keys = addresses.map(([role, side]) =>
      getSlotKey(role === 'bobstay' ? undefined : getMastKey(mast), role, side),
    );
    return slots.filter(({key}) => keys.includes(key));
  };
  // The foremost mast needs its forestay, and it alone has the bowsprit.
  const unsuitableName = mast.sortIndex === 0 ? 'noForestay' : 'bobstay';

  return VARIATION_NAMES.flatMap(name => {
    const added = findSlots(DEFINITIONS[name].adds);
    const removed = findSlots(DEFINITIONS[name].removes);
    const isSatisfiedBy = (field: 'isDefault' | 'isIncluded'): boolean =>
      added.every(slot => slot[field]) && !removed.some(slot => slot[field]);
    if (name === unsuitableName || isSatisfiedBy('isDefault')) {
      return [];
    }
    const isApplied = isSatisfiedBy('isIncluded');
    const toggledInclusionByKey = Object.fromEntries([
      ...added.map(({key}) => [key, !isApplied]),
      ...removed.map(({key, isDefault}) => [key, isApplied && isDefault]),
    ]);
    return [{name, isApplied, toggledInclusionByKey}];
  });
};
