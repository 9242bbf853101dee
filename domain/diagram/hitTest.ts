import type {Component} from '../records/component';
import {
  getDistance,
  getDistanceToSegment,
  interpolatePoint,
  listSegments,
  type Point,
} from './geometry';
import {
  listLinePoints,
  MARKER_RADIUS,
  type Diagram,
  type Marker,
} from './types';

const MAX_TAP_DISTANCE = 56;

/** The components of the nearest stay, marker or label, if one is in range. */
export const findNearestComponents = (
  {lines, markers, labels}: Diagram,
  point: Point,
): Component[] => {
  const hits = [
    ...markers.map(({components, center}) => ({
      components,
      distance: getDistance(point, center) - MARKER_RADIUS,
    })),
    ...labels.map(label => ({
      components: label.components,
      distance: getDistanceToSegment(point, label) - label.radius,
    })),
    ...lines.flatMap(line =>
      listSegments(listLinePoints(line)).map(segment => ({
        components: line.components,
        distance: getDistanceToSegment(point, segment),
      })),
    ),
  ];
  const [nearest] = hits
    .filter(({distance}) => distance <= MAX_TAP_DISTANCE)
    .sort((left, right) => left.distance - right.distance);
  return nearest?.components ?? [];
};

/** A tap at `center` selects `components`. */
export type TapTarget = Marker;

/** One for each stay, at its label if it has one, then one for each marker. */
export const listTapTargets = ({
  lines,
  markers,
  labels,
}: Diagram): TapTarget[] => [
  ...lines.map(({components, foot, bends, head}) => {
    const label = labels.find(other => other.components === components);
    const segment = label ?? {start: foot, end: bends[0] ?? head};
    return {components, stays: [], center: interpolatePoint(segment, 0.5)};
  }),
  ...markers,
];
