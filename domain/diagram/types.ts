import type {Mast} from '../records/boat';
import type {Component, Side} from '../records/component';
import type {Capsule, Point, Segment} from './geometry';

/** One unit is 1 dp on a 360 dp phone, inside the page margins. */
export const DIAGRAM_WIDTH = 328;
export const WATER_DEPTH = 36;
export const MARKER_RADIUS = 7;
export const MARKER_SPACING = 2 * MARKER_RADIUS + 1;
export const LABEL_RADIUS = 9;
export const LABEL_FONT_SIZE = 12;

/** A part of the boat that has no condition. */
export interface Shape {
  paint:
    | 'water'
    | 'keel'
    | 'hull'
    | 'stripe'
    | 'cabin'
    | 'sail'
    | 'batten'
    | 'mast'
    | 'spar';
  path: string;
}

/** One stay, or a port and starboard pair seen from the side. */
export interface StayLine {
  components: Component[];
  foot: Point;
  /** The spreader tips that the stay passes over, from the deck up. */
  bends: Point[];
  head: Point;
}

/** The fittings at the foot of `stays`, or a part of a mast if there are none. */
export interface Marker {
  components: Component[];
  stays: Component[];
  center: Point;
}

/** The condition symbol is at `start`, and `text` runs from there to `end`. */
export interface Label extends Capsule {
  components: Component[];
  text: string;
  /** From the labelled item to the label. Absent when the label is on its stay. */
  leader?: Segment;
}

export interface Caption {
  subject: Side | Mast;
  center: Point;
}

/** A view before its labels are positioned. */
export interface Scene {
  height: number;
  shapes: Shape[];
  /** The hull, masts and spars, which a label should not cover. */
  structure: Segment[];
  /** Keeps port and starboard labels on their own sides. */
  divider?: Segment;
  lines: StayLine[];
  markers: Marker[];
  captions: Caption[];
}

export interface Diagram extends Scene {
  labels: Label[];
}

/**
 * `side` shows the whole boat. With too many masts or labels it becomes an
 * unlabelled `overview` plus one `closeUp` from the side for each mast.
 */
export type Viewpoint =
  | {kind: 'side' | 'overview'; mast?: undefined}
  | {kind: 'closeUp' | 'astern'; mast: Mast};

export const listLinePoints = ({foot, bends, head}: StayLine): Point[] => [
  foot,
  ...bends,
  head,
];
