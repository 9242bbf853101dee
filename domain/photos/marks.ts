import {
  formatPath,
  formatPolyline,
  getDistance,
  type Point,
} from '../diagram/geometry';
import {fitSize, type Size} from './imageSize';

export const MARKUP_TOOLS = ['circle', 'arrow', 'freehand', 'text'] as const;
export type MarkupTool = (typeof MARKUP_TOOLS)[number];

export const MARK_COLORS = ['red', 'yellow'] as const;
export type MarkColor = (typeof MARK_COLORS)[number];

/** The points of one touch, in order. A tap has one. */
export type Trace = [Point, ...Point[]];

export interface StrokeMark {
  tool: Exclude<MarkupTool, 'text'>;
  color: MarkColor;
  trace: Trace;
}

export interface TextMark {
  tool: 'text';
  color: MarkColor;
  text: string;
  center: Point;
}

export type Mark = StrokeMark | TextMark;

const CANVAS_LONG_SIDE = 1000;
const MAX_TAP_DISTANCE = 20;
const TAP_CIRCLE_RADIUS = 80;
const TAP_ARROW_LENGTH = 160;
const ARROWHEAD_LENGTH = 45;
const ARROWHEAD_ANGLE = Math.PI / 7;

/** Marks use these units, so the screen and the saved copy draw them alike. */
export const getCanvasSize = (image: Size): Size =>
  fitSize(image, {width: CANVAS_LONG_SIDE, height: CANVAS_LONG_SIDE});

const getMidrange = (values: number[]): number =>
  (Math.min(...values) + Math.max(...values)) / 2;

const getAngle = (from: Point, to: Point): number =>
  Math.atan2(to.y - from.y, to.x - from.x);

const movePoint = ({x, y}: Point, angle: number, distance: number): Point => ({
  x: x + Math.cos(angle) * distance,
  y: y + Math.sin(angle) * distance,
});

/** Encloses a tap on the defect, a drag across it or a loop around it. */
export const fitCircle = (trace: Trace): {center: Point; radius: number} => {
  const center = {
    x: getMidrange(trace.map(({x}) => x)),
    y: getMidrange(trace.map(({y}) => y)),
  };
  const radius = Math.max(...trace.map(point => getDistance(center, point)));
  return {
    center,
    radius: 2 * radius < MAX_TAP_DISTANCE ? TAP_CIRCLE_RADIUS : radius,
  };
};

/** The tip is where the touch ended. A tap's tail is toward the photo's center. */
export const fitArrow = (
  trace: Trace,
  canvas: Size,
): {tail: Point; tip: Point} => {
  const [start] = trace;
  const tip = trace.at(-1) ?? start;
  if (getDistance(start, tip) >= MAX_TAP_DISTANCE) {
    return {tail: start, tip};
  }
  const angle = getAngle(tip, {x: canvas.width / 2, y: canvas.height / 2});
  return {tail: movePoint(tip, angle, TAP_ARROW_LENGTH), tip};
};

const formatCirclePath = (trace: Trace): string => {
  const {center, radius} = fitCircle(trace);
  const left = {x: center.x - radius, y: center.y};
  const right = {x: center.x + radius, y: center.y};
  // A radius that is too small scales up to an exact semicircle.
  return formatPath`M${left} A1 1 0 0 0 ${right} A1 1 0 0 0 ${left} Z`;
};

const formatArrowPath = (trace: Trace, canvas: Size): string => {
  const {tail, tip} = fitArrow(trace, canvas);
  const getBarb = (angleOffset: number): Point =>
    movePoint(tip, getAngle(tip, tail) + angleOffset, ARROWHEAD_LENGTH);
  return formatPath`M${tail} L${tip} M${getBarb(ARROWHEAD_ANGLE)} L${tip} L${getBarb(-ARROWHEAD_ANGLE)}`;
};

export const formatStrokePath = (
  {tool, trace}: StrokeMark,
  canvas: Size,
): string => {
  switch (tool) {
    case 'circle':
      return formatCirclePath(trace);
    case 'arrow':
      return formatArrowPath(trace, canvas);
    case 'freehand':
      // A path of no length draws nothing, and a tap must leave a dot.
      return formatPolyline([movePoint(trace[0], 0, 0.1), ...trace]);
  }
};
