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

const getSquaredDistance = (point: Point, {start, end}: Segment): number => {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const pointX = point.x - start.x;
  const pointY = point.y - start.y;
  const dotProduct = pointX * segmentX + pointY * segmentY;
  if (dotProduct <= 0) {
    return pointX * pointX + pointY * pointY;
  }
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const fraction = dotProduct < squaredLength ? dotProduct / squaredLength : 1;
  const gapX = pointX - segmentX * fraction;
  const gapY = pointY - segmentY * fraction;
  return gapX * gapX + gapY * gapY;
};

export const getDistanceToSegment = (point: Point, segment: Segment): number =>
  Math.sqrt(getSquaredDistance(point, segment));

const getOrientation = ({start, end}: Segment, point: Point): number =>
  (end.x - start.x) * (point.y - start.y) -
  (end.y - start.y) * (point.x - start.x);

const hasEndsOnBothSides = (segment: Segment, divider: Segment): boolean =>
  getOrientation(divider, segment.start) *
    getOrientation(divider, segment.end) <
  0;

export const areOverlapping = (left: Capsule, right: Capsule): boolean => {
  const minDistance = left.radius + right.radius;
  const squaredLimit = minDistance * minDistance;
  return (
    (hasEndsOnBothSides(left, right) && hasEndsOnBothSides(right, left)) ||
    getSquaredDistance(left.start, right) < squaredLimit ||
    getSquaredDistance(left.end, right) < squaredLimit ||
    getSquaredDistance(right.start, left) < squaredLimit ||
    getSquaredDistance(right.end, left) < squaredLimit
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
