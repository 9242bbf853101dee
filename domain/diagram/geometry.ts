export interface Point {
  x: number;
  y: number;
}

export interface Segment {
  start: Point;
  end: Point;
}

/** Every point within `radius` of a segment: a label, a marker or a line. */
export interface Capsule extends Segment {
  radius: number;
}

export const getDistance = (from: Point, to: Point): number =>
  Math.hypot(to.x - from.x, to.y - from.y);

export const interpolatePoint = (
  {start, end}: Segment,
  fraction: number,
): Point => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
});

export const listSegments = (points: readonly Point[]): Segment[] =>
  points.flatMap((end, index) => {
    const start = points[index - 1];
    return start ? [{start, end}] : [];
  });

export const getDistanceToSegment = (
  point: Point,
  segment: Segment,
): number => {
  const {start, end} = segment;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return getDistance(point, start);
  }
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return getDistance(point, interpolatePoint(segment, fraction));
};

const getOrientation = ({start, end}: Segment, point: Point): number =>
  (end.x - start.x) * (point.y - start.y) -
  (end.y - start.y) * (point.x - start.x);

const hasEndsOnBothSides = (segment: Segment, divider: Segment): boolean =>
  getOrientation(divider, segment.start) *
    getOrientation(divider, segment.end) <
  0;

const getAxisGap = (left: Segment, right: Segment, axis: keyof Point): number =>
  Math.max(
    Math.min(left.start[axis], left.end[axis]) -
      Math.max(right.start[axis], right.end[axis]),
    Math.min(right.start[axis], right.end[axis]) -
      Math.max(left.start[axis], left.end[axis]),
  );

export const areOverlapping = (left: Capsule, right: Capsule): boolean => {
  const minDistance = left.radius + right.radius;
  // The bounding boxes reject most pairs cheaply.
  if (
    getAxisGap(left, right, 'x') >= minDistance ||
    getAxisGap(left, right, 'y') >= minDistance
  ) {
    return false;
  }
  return (
    (hasEndsOnBothSides(left, right) && hasEndsOnBothSides(right, left)) ||
    getDistanceToSegment(left.start, right) < minDistance ||
    getDistanceToSegment(left.end, right) < minDistance ||
    getDistanceToSegment(right.start, left) < minDistance ||
    getDistanceToSegment(right.end, left) < minDistance
  );
};

/** Moves values apart to `spacing`, keeping their order and none above `max`. */
export const spreadValues = <TKey>(
  valuesByKey: ReadonlyMap<TKey, number>,
  spacing: number,
  max: number,
): Map<TKey, number> => {
  const ascending = [...valuesByKey].sort((left, right) => left[1] - right[1]);
  const spread = new Map<TKey, number>();
  let previous = -Infinity;
  ascending.forEach(([key, value], index) => {
    const limit = max - (ascending.length - 1 - index) * spacing;
    previous = Math.min(limit, Math.max(value, previous + spacing));
    spread.set(key, previous);
  });
  return spread;
};

const formatCoordinate = (value: number): string =>
  String(Math.round(value * 10) / 10);

/** A template tag for SVG path data. A `Point` becomes `x y`. */
export const formatPath = (
  commands: TemplateStringsArray,
  ...values: (number | Point)[]
): string =>
  String.raw(
    commands,
    ...values.map(value =>
      typeof value === 'number'
        ? formatCoordinate(value)
        : `${formatCoordinate(value.x)} ${formatCoordinate(value.y)}`,
    ),
  ).replace(/\s+/g, ' ');

export const formatPolyline = (points: readonly Point[]): string =>
  `M${points.map(point => formatPath`${point}`).join(' L')}`;
