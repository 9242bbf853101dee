import {
  getDistance,
  getDistanceToSegment,
  interpolatePoint,
  type Point,
  type Segment,
} from './geometry';
import {LABEL_RADIUS, type Label} from './types';

/** A possible label position. A lower `cost` is preferred. */
export interface Candidate extends Omit<Label, 'components' | 'text'> {
  cost: number;
}

/** Where a leader starts, or how far it reaches. */
export interface WeightedPoint extends Point {
  cost: number;
}

const FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
const LEADER_RUNS = [7, 14, 22, 32, 46, 64, 86, 112];
const LEADER_DROPS = [0, -18, 18, -36, 36, -60];
const COST_PER_LEADER_UNIT = 0.12;
const OFF_CENTER_COST = 5;
const NO_LEADER_BONUS = 3;
const ANCHOR_CLEARANCE = 10;

/** From an anchor to the near end of its label, cheapest first. */
export const LEADER_OFFSETS: WeightedPoint[] = LEADER_RUNS.flatMap(run =>
  LEADER_DROPS.flatMap(drop =>
    [-1, 1].map(direction => ({
      x: direction * (run + LABEL_RADIUS),
      y: drop,
      cost: (run + Math.abs(drop)) * COST_PER_LEADER_UNIT,
    })),
  ),
).sort(
  (left, right) =>
    left.cost - right.cost || left.x - right.x || left.y - right.y,
);

/** A horizontal label with a leader. */
export const createCandidateBeside = (
  anchor: WeightedPoint,
  offset: WeightedPoint,
  length: number,
): Candidate => {
  const nearEnd = {x: anchor.x + offset.x, y: anchor.y + offset.y};
  const startX = offset.x < 0 ? nearEnd.x - length : nearEnd.x;
  return {
    start: {x: startX, y: nearEnd.y},
    end: {x: startX + length, y: nearEnd.y},
    radius: LABEL_RADIUS,
    leader: {start: anchor, end: nearEnd},
    cost: anchor.cost + offset.cost,
  };
};

/** Labels that lie on `segment` and need no leader. */
export const listCandidatesAlong = (
  segment: Segment,
  length: number,
): Candidate[] => {
  const segmentLength = getDistance(segment.start, segment.end);
  const halfSpan = length / 2 / segmentLength;
  // Some of the stay must show at both ends of its label.
  const margin = halfSpan + (2 * LABEL_RADIUS) / segmentLength;
  // Text runs from left to right.
  const step = segment.start.x <= segment.end.x ? halfSpan : -halfSpan;
  return FRACTIONS.filter(
    fraction => fraction >= margin && fraction <= 1 - margin,
  ).map(fraction => ({
    start: interpolatePoint(segment, fraction - step),
    end: interpolatePoint(segment, fraction + step),
    radius: LABEL_RADIUS,
    cost: Math.abs(fraction - 0.5) - NO_LEADER_BONUS,
  }));
};

/** An anchor near another line costs more: its leader could mean either. */
export const listAnchors = (
  segment: Segment,
  otherLines: readonly Segment[],
): WeightedPoint[] =>
  FRACTIONS.map(fraction => {
    const point = interpolatePoint(segment, fraction);
    let cost = Math.abs(fraction - 0.5) * OFF_CENTER_COST;
    for (const other of otherLines) {
      const shortfall = ANCHOR_CLEARANCE - getDistanceToSegment(point, other);
      if (shortfall > 0) {
        cost += shortfall;
      }
    }
    return {...point, cost};
  });
