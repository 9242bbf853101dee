import type {Component} from '../records/component';
import {
  areOverlapping,
  getDistance,
  listSegments,
  type Capsule,
  type Segment,
} from './geometry';
import {
  listCandidatesBeside,
  listLineCandidates,
  type Candidate,
} from './labelCandidates';
import {estimateTextWidth, getLabelText} from './labelText';
import {
  DIAGRAM_WIDTH,
  LABEL_RADIUS,
  listLinePoints,
  MARKER_RADIUS,
  type Label,
  type Scene,
} from './types';

const CLEARANCE = 2;
const CAPTION_HALF_LENGTH = 26;
const COVERED_LINE_COST = 5;
const CROSSED_LABEL_COST = 12;

interface Obstacles {
  /** Labels, markers and captions. A label never overlaps one. */
  solids: Capsule[];
  /** Stays, spars and leaders. A label covers as few as it can. */
  lines: Capsule[];
}

const toThinCapsule = (segment: Segment): Capsule => ({
  ...segment,
  radius: CLEARANCE,
});

const isInBounds = ({start, end}: Segment, height: number): boolean =>
  start.x > LABEL_RADIUS &&
  end.x < DIAGRAM_WIDTH - LABEL_RADIUS &&
  Math.min(start.y, end.y) > LABEL_RADIUS &&
  Math.max(start.y, end.y) < height - LABEL_RADIUS;

const countOverlaps = (capsule: Capsule, others: readonly Capsule[]): number =>
  others.filter(other => areOverlapping(capsule, other)).length;

const getTotalCost = (candidate: Candidate, obstacles: Obstacles): number => {
  const crossedCount = candidate.leader
    ? countOverlaps({...candidate.leader, radius: 0}, obstacles.solids)
    : 0;
  return (
    candidate.cost +
    crossedCount * CROSSED_LABEL_COST +
    countOverlaps(candidate, obstacles.lines) * COVERED_LINE_COST
  );
};

const findBestCandidate = (
  candidates: Candidate[],
  obstacles: Obstacles,
): Candidate | undefined => {
  let best: Candidate | undefined;
  let bestCost = Infinity;
  for (const candidate of candidates) {
    if (
      candidate.cost < bestCost &&
      !obstacles.solids.some(solid => areOverlapping(candidate, solid))
    ) {
      const cost = getTotalCost(candidate, obstacles);
      if (cost < bestCost) {
        best = candidate;
        bestCost = cost;
      }
    }
  }
  return best;
};

const listSolids = ({markers, captions}: Scene): Capsule[] => [
  ...markers.map(({center}) => ({
    start: center,
    end: center,
    radius: MARKER_RADIUS + CLEARANCE,
  })),
  ...captions.map(({center: {x, y}}) => ({
    start: {x: x - CAPTION_HALF_LENGTH, y},
    end: {x: x + CAPTION_HALF_LENGTH, y},
    radius: LABEL_RADIUS,
  })),
];

/** Greedy placement. An item gets no label if every position would overlap. */
export const placeLabels = (scene: Scene): Label[] => {
  const labels: Label[] = [];
  const solids = listSolids(scene);
  const sparsAndLeaders = scene.spars.map(toThinCapsule);
  const stayCapsules = scene.lines.flatMap(line =>
    listSegments(listLinePoints(line)).map(segment => ({
      ...toThinCapsule(segment),
      components: line.components,
    })),
  );

  const addLabel = (
    components: Component[],
    listCandidates: (length: number) => Candidate[],
  ): void => {
    const text = getLabelText(components);
    const candidates = listCandidates(estimateTextWidth(text) + 4).filter(
      candidate => isInBounds(candidate, scene.height),
    );
    const otherStays = stayCapsules.filter(
      capsule => capsule.components !== components,
    );
    const lines = [...sparsAndLeaders, ...otherStays];
    const best = findBestCandidate(candidates, {solids, lines});
    if (!best) {
      return;
    }
    const {start, end, radius, leader} = best;
    labels.push({components, text, start, end, radius, leader});
    solids.push({start, end, radius: radius + CLEARANCE});
    if (leader) {
      sparsAndLeaders.push(toThinCapsule(leader));
      solids.push(toThinCapsule({start: leader.start, end: leader.start}));
    }
  };

  // Short stays have the fewest positions, so they choose first.
  const lines = [...scene.lines].sort(
    (left, right) =>
      getDistance(left.foot, left.head) - getDistance(right.foot, right.head),
  );
  for (const line of lines) {
    addLabel(line.components, length => listLineCandidates(line, length));
  }
  for (const {components, stays, center} of scene.markers) {
    if (stays.length === 0) {
      addLabel(components, length => listCandidatesBeside(center, length));
    }
  }
  return labels;
};
