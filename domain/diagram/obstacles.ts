import {areOverlapping, type Capsule} from './geometry';

/** A capsule with its bounding box, which rejects most overlap tests cheaply. */
export interface Obstacle {
  capsule: Capsule;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export const createObstacle = (capsule: Capsule): Obstacle => {
  const {start, end, radius} = capsule;
  return {
    capsule,
    minX: Math.min(start.x, end.x) - radius,
    maxX: Math.max(start.x, end.x) + radius,
    minY: Math.min(start.y, end.y) - radius,
    maxY: Math.max(start.y, end.y) + radius,
  };
};

export const countOverlaps = (
  {capsule, minX, maxX, minY, maxY}: Obstacle,
  others: readonly Obstacle[],
): number => {
  let count = 0;
  for (const other of others) {
    if (
      other.minY < maxY &&
      other.maxY > minY &&
      other.minX < maxX &&
      other.maxX > minX &&
      areOverlapping(capsule, other.capsule)
    ) {
      count += 1;
    }
  }
  return count;
};
