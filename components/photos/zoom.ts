import type {Point} from '../../domain/diagram/geometry';
import type {Size} from '../../domain/photos/imageSize';

/** `x` and `y` are the offset of the photo's center from the stage's center. */
interface Zoom extends Point {
  scale: number;
}

interface ZoomLimits {
  stageSize: Size;
  fittedSize: Size;
  maxScale: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

const clampOffset = (
  offset: number,
  length: number,
  stageLength: number,
): number => {
  'worklet';
  const maxOffset = Math.max(0, (length - stageLength) / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
};

/** Moves the photo by `delta`, but never an edge of it into the stage. */
export const panZoom = (
  {scale, x, y}: Zoom,
  delta: Point,
  {stageSize, fittedSize}: ZoomLimits,
): Zoom => {
  'worklet';
  return {
    scale,
    x: clampOffset(x + delta.x, fittedSize.width * scale, stageSize.width),
    y: clampOffset(y + delta.y, fittedSize.height * scale, stageSize.height),
  };
};

/** The detail at `focus`, measured from the stage's center, stays in place. */
export const scaleZoom = (
  zoom: Zoom,
  factor: number,
  focus: Point,
  limits: ZoomLimits,
): Zoom => {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), limits.maxScale);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (zoom.x - focus.x) * growth,
    y: (zoom.y - focus.y) * growth,
  };
  return panZoom({...zoom, scale}, delta, limits);
};
