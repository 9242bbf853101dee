import type {Component} from '../records/component';
import {listSegments, type Segment} from './geometry';
import {listAnchors, listCandidatesAlong} from './labelCandidates';
import {findBestCandidate, type LabelRequest} from './labelSearch';
import {estimateTextWidth, getLabelText} from './labelText';
import {createObstacle, type Obstacle} from './obstacles';
import {
  LABEL_RADIUS,
  listLinePoints,
  MARKER_RADIUS,
  type Label,
  type Scene,
} from './types';

const CLEARANCE = 2;
const TEXT_PADDING = 3;
const CAPTION_HALF_LENGTH = 26;
/** A longer label reads better along its stay than beside it. */
const MAX_HORIZONTAL_LENGTH = 36;

type LabelContent = Pick<Label, 'components' | 'text'> & {length: number};

interface StayObstacle extends Obstacle {
  components: Component[];
}

const createThinObstacle = (segment: Segment): Obstacle =>
  createObstacle({...segment, radius: CLEARANCE});

const createContent = (components: Component[]): LabelContent => {
  const text = getLabelText(components);
  return {components, text, length: estimateTextWidth(text) + TEXT_PADDING};
};

const listSolids = ({markers, captions, divider}: Scene): Obstacle[] =>
  [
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
    ...(divider ? [{...divider, radius: CLEARANCE}] : []),
  ].map(createObstacle);

/** Stays before parts of the mast. Long labels have the fewest positions, so they lead. */
const listRequests = (
  {lines, markers}: Scene,
  stayObstacles: readonly StayObstacle[],
): (LabelContent & LabelRequest)[] => {
  const stayRequests = lines.map(({components, foot, bends, head}) => {
    const content = createContent(components);
    // Above the top spreader, no other shroud runs beside a cap shroud.
    const segment = {start: bends.at(-1) ?? foot, end: head};
    const otherStays = stayObstacles
      .filter(stay => stay.components !== components)
      .map(({capsule}) => capsule);
    const isLong = content.length > MAX_HORIZONTAL_LENGTH;
    return {
      ...content,
      anchors: listAnchors(segment, otherStays),
      candidatesAlong: isLong
        ? listCandidatesAlong(segment, content.length)
        : [],
    };
  });
  const partRequests = markers
    .filter(({stays}) => stays.length === 0)
    .map(({components, center}) => ({
      ...createContent(components),
      anchors: [{...center, cost: 0}],
      candidatesAlong: [],
    }));
  stayRequests.sort((left, right) => right.length - left.length);
  return [...stayRequests, ...partRequests];
};

/** Greedy placement. An item gets no label if every position would overlap. */
export const placeLabels = (scene: Scene): Label[] => {
  const labels: Label[] = [];
  const solids = listSolids(scene);
  const structureAndLeaders = scene.structure.map(createThinObstacle);
  const stayObstacles = scene.lines.flatMap(line =>
    listSegments(listLinePoints(line)).map(segment => ({
      ...createThinObstacle(segment),
      components: line.components,
    })),
  );

  for (const request of listRequests(scene, stayObstacles)) {
    const {components, text} = request;
    const lines = structureAndLeaders.concat(
      stayObstacles.filter(stay => stay.components !== components),
    );
    const best = findBestCandidate(request, {
      height: scene.height,
      solids,
      lines,
    });
    if (!best) {
      continue;
    }
    const {start, end, radius, leader} = best;
    labels.push({components, text, start, end, radius, leader});
    solids.push(createObstacle({start, end, radius: radius + CLEARANCE}));
    if (leader) {
      structureAndLeaders.push(createThinObstacle(leader));
      solids.push(createThinObstacle({start: leader.start, end: leader.start}));
    }
  }
  return labels;
};
