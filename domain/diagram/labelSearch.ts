import type {Segment} from './geometry';
import {
  createCandidateBeside,
  LEADER_OFFSETS,
  type Candidate,
  type WeightedPoint,
} from './labelCandidates';
import {countOverlaps, createObstacle, type Obstacle} from './obstacles';
import {DIAGRAM_WIDTH, LABEL_RADIUS} from './types';

const COVERED_LINE_COST = 6;
const CROSSED_LINE_COST = 1.2;
const CROSSED_SOLID_COST = 30;

/** What one label has to fit between. */
interface Surroundings {
  height: number;
  /** Labels, markers and captions. A label never overlaps one. */
  solids: readonly Obstacle[];
  /** Stays, spars and leaders. A label covers as few as it can. */
  lines: readonly Obstacle[];
}

export interface LabelRequest {
  length: number;
  anchors: readonly WeightedPoint[];
  candidatesAlong: readonly Candidate[];
}

const isInBounds = ({start, end}: Segment, height: number): boolean =>
  start.x > LABEL_RADIUS &&
  end.x < DIAGRAM_WIDTH - LABEL_RADIUS &&
  [start, end].every(({y}) => y > LABEL_RADIUS && y < height - LABEL_RADIUS);

/** Stops counting at `maxCost`. A position that is not allowed costs Infinity. */
const getTotalCost = (
  candidate: Candidate,
  {height, solids, lines}: Surroundings,
  maxCost: number,
): number => {
  const label = createObstacle(candidate);
  if (!isInBounds(candidate, height) || countOverlaps(label, solids) > 0) {
    return Infinity;
  }
  const cost = candidate.cost + countOverlaps(label, lines) * COVERED_LINE_COST;
  if (!candidate.leader || cost >= maxCost) {
    return cost;
  }
  const leader = createObstacle({...candidate.leader, radius: 0});
  return (
    cost +
    countOverlaps(leader, solids) * CROSSED_SOLID_COST +
    countOverlaps(leader, lines) * CROSSED_LINE_COST
  );
};

export const findBestCandidate = (
  {length, anchors, candidatesAlong}: LabelRequest,
  surroundings: Surroundings,
): Candidate | undefined => {
  let best: Candidate | undefined;
  let bestCost = Infinity;
  const evaluateCandidate = (candidate: Candidate): void => {
    const cost = getTotalCost(candidate, surroundings, bestCost);
    if (cost < bestCost) {
      best = candidate;
      bestCost = cost;
    }
  };

  candidatesAlong.forEach(evaluateCandidate);
  for (const offset of LEADER_OFFSETS) {
    for (const anchor of anchors) {
      if (anchor.cost + offset.cost < bestCost) {
        evaluateCandidate(createCandidateBeside(anchor, offset, length));
      }
    }
  }
  return best;
};
