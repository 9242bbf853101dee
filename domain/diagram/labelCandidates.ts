import {
  getDistance,
  interpolatePoint,
  listSegments,
  type Point,
  type Segment,
} from './geometry';
import {LABEL_RADIUS, listLinePoints, type Label, type StayLine} from './types';

/** A possible label position. A lower `cost` is preferred. */
export interface Candidate extends Omit<Label, 'components' | 'text'> {
  cost: number;
}

const FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
const LEADER_LENGTHS = [7, 14, 22, 32, 46, 64, 86];
const LEADER_RISES = [0, 18, -18];
const COST_PER_LEADER_UNIT = 0.12;
/** A longer label reads better along its stay than beside it. */
const MAX_HORIZONTAL_LENGTH = 36;
const LONG_HORIZONTAL_COST = 4;

/** Horizontal labels to the left and right of `anchor`, each with a leader. */
export const listCandidatesBeside = (
  anchor: Point,
  length: number,
  baseCost = 0,
): Candidate[] => {
  const candidates: Candidate[] = [];
  for (const leaderLength of LEADER_LENGTHS) {
    for (const rise of LEADER_RISES) {
      for (const direction of [-1, 1]) {
        const y = anchor.y - rise;
        const nearX = anchor.x + direction * (leaderLength + LABEL_RADIUS);
        const startX = direction < 0 ? nearX - length : nearX;
        candidates.push({
          start: {x: startX, y},
          end: {x: startX + length, y},
          radius: LABEL_RADIUS,
          leader: {start: anchor, end: {x: nearX, y}},
          cost:
            baseCost + (leaderLength + Math.abs(rise)) * COST_PER_LEADER_UNIT,
        });
      }
    }
  }
  return candidates;
};

const listCandidatesAlong = (segment: Segment, length: number): Candidate[] => {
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
    cost: Math.abs(fraction - 0.5),
  }));
};

export const listLineCandidates = (
  line: StayLine,
  length: number,
): Candidate[] => {
  const isLong = length > MAX_HORIZONTAL_LENGTH;
  // Above the top spreader, no other shroud runs beside a cap shroud.
  return listSegments(listLinePoints(line))
    .slice(-1)
    .flatMap(segment => [
      ...(isLong ? listCandidatesAlong(segment, length) : []),
      ...FRACTIONS.flatMap(fraction =>
        listCandidatesBeside(
          interpolatePoint(segment, fraction),
          length,
          Math.abs(fraction - 0.45) * 6 + (isLong ? LONG_HORIZONTAL_COST : 0),
        ),
      ),
    ]);
};
