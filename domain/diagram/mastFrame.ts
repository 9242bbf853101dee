import type {Mast, RigType} from '../records/boat';
import type {Component, ComponentRole} from '../records/component';
import {formatPath, type Point, type Segment} from './geometry';
import type {Marker, Scene, Shape, StayLine} from './types';

/** The points of a mast that rigging attaches to, as one view projects them. */
export interface MastFrame {
  base: Point;
  masthead: Point;
  /** Where the cap shrouds and the forestay end. */
  hounds: Point;
  /** Each from root to tip, from the deck up. */
  spreaders: Segment[];
  /** The masthead of the next mast forward, where a triatic ends. */
  forwardMasthead?: Point;
}

/** Components that share one position in a view. */
export interface Placement {
  components: Component[];
  role: ComponentRole;
  frame: MastFrame;
  /** Set for roles that are attached to the hull. */
  hullPoint?: Point;
  /** Replaces the attachment to the mast. */
  head?: Point;
}

const FRACTIONAL_HOUNDS_RATIO = 0.78;
const INNER_FORESTAY_RATIO = 0.72;
const BABY_STAY_RATIO = 0.54;

const getPointAtRatio = (base: Point, top: Point, ratio: number): Point => ({
  x: base.x,
  y: base.y + (top.y - base.y) * ratio,
});

/** `spreaderOffset` is the signed x distance to the lowest spreader's tip. */
export const createMastFrame = (
  {spreaderCount}: Mast,
  rigType: RigType,
  {start: base, end: masthead}: Segment,
  spreaderOffset: number,
): MastFrame => {
  const hounds =
    rigType === 'fractional'
      ? getPointAtRatio(base, masthead, FRACTIONAL_HOUNDS_RATIO)
      : masthead;
  const spreaders = Array.from({length: spreaderCount}, (_, index) => {
    const root = getPointAtRatio(
      base,
      hounds,
      (index + 1.15) / (spreaderCount + 1.15),
    );
    const offset = spreaderOffset * (1 - 0.17 * index);
    return {
      start: root,
      end: {x: root.x + offset, y: root.y - Math.abs(offset) * 0.08},
    };
  });
  return {base, masthead, hounds, spreaders};
};

const getStayHead = ({role, frame}: Placement): Point | undefined => {
  const {base, masthead, hounds, spreaders} = frame;
  const innerHounds = getPointAtRatio(base, hounds, INNER_FORESTAY_RATIO);
  const headsByRole: Partial<Record<ComponentRole, Point>> = {
    capShroud: hounds,
    forwardLower: spreaders[0]?.start,
    aftLower: spreaders[0]?.start,
    singleLower: spreaders[0]?.start,
    intermediate: spreaders[1]?.start,
    upperIntermediate: spreaders[2]?.start,
    forestay: hounds,
    innerForestay: innerHounds,
    babyStay: getPointAtRatio(base, hounds, BABY_STAY_RATIO),
    backstay: masthead,
    // Runners oppose the highest forestay that the backstay does not.
    runner: hounds === masthead ? innerHounds : hounds,
    triatic: frame.forwardMasthead,
  };
  return headsByRole[role];
};

/** The foot of a stay, or the position of a part of the mast. */
const getFoot = ({role, frame, hullPoint}: Placement): Point | undefined => {
  const {base, masthead, spreaders} = frame;
  const feetByRole: Partial<Record<ComponentRole, Point>> = {
    intermediate: spreaders[0]?.end,
    upperIntermediate: spreaders[1]?.end,
    triatic: masthead,
    mastheadFitting: masthead,
    mastPartners: {x: base.x, y: base.y - 17},
    mastStep: {x: base.x, y: base.y + 17},
  };
  return hullPoint ?? feetByRole[role];
};

/** `rigComponents` supplies the fittings. Roles with no position are skipped. */
export const placeRigging = (
  placements: readonly Placement[],
  rigComponents: readonly Component[],
): Pick<Scene, 'lines' | 'markers'> => {
  const lines: StayLine[] = [];
  const markers: Marker[] = [];
  for (const placement of placements) {
    const {components, role, frame} = placement;
    const foot = getFoot(placement);
    const head = placement.head ?? getStayHead(placement);
    if (foot && head) {
      const bends =
        role === 'capShroud' ? frame.spreaders.map(({end}) => end) : [];
      const stayIds = components.map(({id}) => id);
      const fittings = rigComponents.filter(
        ({stayId}) => stayId !== undefined && stayIds.includes(stayId),
      );
      lines.push({components, foot, bends, head});
      markers.push({components: fittings, stays: components, center: foot});
    } else if (foot) {
      markers.push({components, stays: [], center: foot});
    }
  }
  return {
    lines,
    markers: markers.filter(({components}) => components.length > 0),
  };
};

export const drawSpar = ({start, end}: Segment): Shape => ({
  paint: 'spar',
  path: formatPath`M${start} L${end}`,
});

export const drawMast = ({base, masthead}: MastFrame): Shape => ({
  paint: 'mast',
  path: formatPath`M${base.x - 2.6} ${base.y + 2} L${masthead.x - 1.5} ${masthead.y - 4}
    q1.5 -2 3 0 L${base.x + 2.6} ${base.y + 2} Z`,
});
