import type {Mast, MastPosition, RigType} from '../records/boat';

export const MAX_MAST_COUNT = 7;
export const SPREADER_COUNTS = [1, 2, 3] as const;

export type MastLayout = Pick<Mast, 'position' | 'sortIndex' | 'spreaderCount'>;

export interface RigLayout {
  rigType: RigType;
  /** From bow to stern. */
  masts: readonly MastLayout[];
}

export const MAST_COUNT_RANGES: Record<RigType, {min: number; max: number}> = {
  sloop: {min: 1, max: 1},
  cutter: {min: 1, max: 1},
  fractional: {min: 1, max: 1},
  ketch: {min: 2, max: 2},
  yawl: {min: 2, max: 2},
  schooner: {min: 2, max: MAX_MAST_COUNT},
  gaff: {min: 1, max: 2},
  junk: {min: 2, max: MAX_MAST_COUNT},
  cat: {min: 1, max: 1},
  other: {min: 1, max: MAX_MAST_COUNT},
};

export const canHaveUnstayedMasts = (rigType: RigType): boolean =>
  rigType === 'junk' || rigType === 'cat' || rigType === 'other';

export const isStayedMast = (mast: MastLayout): boolean =>
  mast.spreaderCount > 0;

/** From bow to stern. */
export const listMastPositions = (
  rigType: RigType,
  mastCount: number,
): MastPosition[] => {
  const hasForemast =
    mastCount > 2 || rigType === 'schooner' || rigType === 'junk';
  const namedPositions: MastPosition[] = hasForemast
    ? ['fore', 'main', 'mizzen']
    : ['main', 'mizzen'];
  return Array.from(
    {length: mastCount},
    (_, index) => namedPositions[index] ?? 'other',
  );
};

/** Identifies a mast across layouts: a sloop's main stays the main of a schooner. */
export const getMastKey = ({
  position,
  sortIndex,
}: Pick<Mast, 'position' | 'sortIndex'>): string =>
  position === 'other' ? `mast${sortIndex}` : position;

/** The owner's answers, by mast key. They outlast a change of rig type. */
export interface MastChoices {
  mastCount: number;
  spreaderCountsByMast: Record<string, number>;
  hasStaysByMast: Record<string, boolean>;
}

export const getMastChoices = (masts: readonly MastLayout[]): MastChoices => ({
  mastCount: masts.length,
  spreaderCountsByMast: Object.fromEntries(
    masts
      .filter(isStayedMast)
      .map(mast => [getMastKey(mast), mast.spreaderCount]),
  ),
  hasStaysByMast: Object.fromEntries(
    masts.map(mast => [getMastKey(mast), isStayedMast(mast)]),
  ),
});

/** Follows `choices` as far as `rigType` allows. */
export const createLayout = (
  rigType: RigType,
  choices: MastChoices,
): RigLayout => {
  const {min, max} = MAST_COUNT_RANGES[rigType];
  const mastCount = Math.min(max, Math.max(min, choices.mastCount));
  const masts = listMastPositions(rigType, mastCount).map(
    (position, sortIndex) => {
      const key = getMastKey({position, sortIndex});
      const hasStays =
        !canHaveUnstayedMasts(rigType) ||
        (choices.hasStaysByMast[key] ?? rigType === 'other');
      const spreaderCount = hasStays
        ? (choices.spreaderCountsByMast[key] ?? 1)
        : 0;
      return {position, sortIndex, spreaderCount};
    },
  );
  return {rigType, masts};
};
