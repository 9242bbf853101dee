import type {Mast, RigType} from '../records/boat';
import type {Rig} from '../records/inspection';
import type {Point, Segment} from './geometry';
import {createMastFrame, type MastFrame} from './mastFrame';
import {DIAGRAM_WIDTH, type Viewpoint} from './types';

/** A hull seen from starboard: the bow is on the right. */
export interface Hull {
  stern: Point;
  bow: Point;
  /** The control point of the sheer, a quadratic curve from `stern` to `bow`. */
  sheerControl: Point;
  waterlineY: number;
}

export interface ProfileMast {
  mast: Mast;
  frame: MastFrame;
  boom: Segment;
  /** The feet of the forestay and the backstay. */
  foreX: number;
  aftX: number;
}

export interface Profile {
  hull: Hull;
  masts: ProfileMast[];
}

/** `station` is a fraction of the hull from the bow, `height` of the tallest mast. */
interface MastProportions {
  station: number;
  height: number;
}

const TOP_MARGIN = 16;
const SIDE_MARGIN = 10;
const MAST_HEIGHT = 304;
const FREEBOARD = 22;
const BOWSPRIT_LENGTH = 30;
const BOOMKIN_LENGTH = 26;
const CLOSE_UP_MAST_SPACING = 146;
const CLOSE_UP_MAX_FOREDECK_LENGTH =
  DIAGRAM_WIDTH / 2 - SIDE_MARGIN - BOWSPRIT_LENGTH;

const SINGLE_MAST_STATIONS: Partial<Record<RigType, number>> = {
  cutter: 0.45,
  fractional: 0.38,
  gaff: 0.34,
  cat: 0.16,
};

const KETCH_MASTS = [
  {station: 0.34, height: 1},
  {station: 0.77, height: 0.68},
];

const TWO_MAST_PROPORTIONS: Partial<Record<RigType, MastProportions[]>> = {
  yawl: [
    {station: 0.38, height: 1},
    {station: 0.88, height: 0.52},
  ],
  schooner: [
    {station: 0.22, height: 0.8},
    {station: 0.62, height: 1},
  ],
  junk: [
    {station: 0.18, height: 0.74},
    {station: 0.6, height: 1},
  ],
};

/** The hull's length in mast spacings, for three or more evenly spaced masts. */
const countMastSpacings = (mastCount: number): number => mastCount + 0.6;

const getMastProportions = (
  {boat: {rigType}, masts}: Rig,
  index: number,
): MastProportions => {
  if (masts.length === 1) {
    return {station: SINGLE_MAST_STATIONS[rigType] ?? 0.42, height: 1};
  }
  const pair = TWO_MAST_PROPORTIONS[rigType] ?? KETCH_MASTS;
  return (
    (masts.length === 2 ? pair[index] : undefined) ?? {
      station: (index + 0.8) / countMastSpacings(masts.length),
      height: masts[index]?.position === 'main' ? 1 : 0.9,
    }
  );
};

const hasBowsprit = ({boat, components}: Rig): boolean =>
  boat.rigType === 'gaff' ||
  boat.rigType === 'schooner' ||
  components.some(({role}) => role === 'bobstay');

/** Beyond the hull it continues along the bowsprit or the boomkin. */
export const getDeckPoint = (
  {stern, sheerControl, bow}: Hull,
  x: number,
): Point => {
  const fraction = (x - stern.x) / (bow.x - stern.x);
  const y =
    (1 - fraction) ** 2 * stern.y +
    2 * (1 - fraction) * fraction * sheerControl.y +
    fraction ** 2 * bow.y;
  return {x, y};
};

const getHullEnds = (
  rig: Rig,
  centeredMast: Mast | undefined,
): {sternX: number; bowX: number} => {
  if (centeredMast) {
    const length = Math.min(
      countMastSpacings(rig.masts.length) * CLOSE_UP_MAST_SPACING,
      CLOSE_UP_MAX_FOREDECK_LENGTH / getMastProportions(rig, 0).station,
    );
    const {station} = getMastProportions(rig, centeredMast.sortIndex);
    const bowX = DIAGRAM_WIDTH / 2 + station * length;
    return {sternX: bowX - length, bowX};
  }
  const inset = rig.masts.length === 1 ? 12 : 0;
  const aftInset = rig.boat.rigType === 'yawl' ? BOOMKIN_LENGTH : inset;
  const foreInset = hasBowsprit(rig) ? BOWSPRIT_LENGTH : inset;
  return {
    sternX: SIDE_MARGIN + aftInset,
    bowX: DIAGRAM_WIDTH - SIDE_MARGIN - foreInset,
  };
};

const createHull = (rig: Rig, {mast}: Viewpoint, deckY: number): Hull => {
  const {sternX, bowX} = getHullEnds(rig, mast);
  const sternRise = rig.boat.rigType === 'junk' ? 16 : 1;
  return {
    stern: {x: sternX, y: deckY - sternRise},
    sheerControl: {x: (sternX + bowX) / 2, y: deckY + 7},
    bow: {x: bowX, y: deckY - 9},
    waterlineY: deckY + FREEBOARD,
  };
};

export const createProfile = (rig: Rig, viewpoint: Viewpoint): Profile => {
  const {rigType} = rig.boat;
  const scale =
    viewpoint.kind === 'overview' ? 3.6 / (rig.masts.length + 2.5) : 1;
  const hull = createHull(rig, viewpoint, TOP_MARGIN + MAST_HEIGHT * scale);
  const {stern, bow} = hull;
  const poles = rig.masts.map((mast, index) => {
    const {station, height} = getMastProportions(rig, index);
    const x = bow.x - station * (bow.x - stern.x);
    const y = TOP_MARGIN + MAST_HEIGHT * scale * (1 - height);
    return {mast, height, start: getDeckPoint(hull, x), end: {x, y}};
  });
  const stemX = hasBowsprit(rig) ? bow.x + BOWSPRIT_LENGTH : bow.x - 3;
  const transomX = rigType === 'yawl' ? stern.x - BOOMKIN_LENGTH : stern.x + 3;

  const masts = poles.map((pole, index): ProfileMast => {
    const {x, y} = pole.start;
    const ahead = poles[index - 1]?.end;
    const astern = poles[index + 1]?.end;
    // Spreaders are drawn swept aft, or the mast would hide the shrouds.
    const sweep = -(10 + 13 * pole.height) * scale ** 2;
    const boomY = y - 30 * scale;
    const boomLength = (x - (astern?.x ?? transomX)) * (astern ? 0.7 : 0.8);
    return {
      mast: pole.mast,
      frame: {
        ...createMastFrame(pole.mast, rigType, pole, sweep),
        forwardMasthead: ahead,
      },
      boom: {start: {x, y: boomY}, end: {x: x - boomLength, y: boomY - 3}},
      foreX: ahead ? x + (ahead.x - x) * 0.52 : stemX,
      aftX: astern ? x - (x - astern.x) * 0.76 : transomX,
    };
  });
  return {hull, masts};
};
