import {formatPath, type Point} from '../../domain/diagram/geometry';
import {LABEL_FONT_SIZE} from '../../domain/diagram/types';

/** SVG presentation attributes, named as React props. */
export interface PathAttributes {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  transform?: string;
}

interface TextAttributes {
  fill: string;
  /** The baseline's offset from the origin that `transform` sets. */
  y: number;
  textAnchor?: 'start' | 'middle' | 'end';
  transform: string;
}

/** The screen and the PDF render the same list of these. */
export type DrawingElement =
  | {tag: 'path'; attributes: PathAttributes}
  | {tag: 'text'; attributes: TextAttributes; text: string};

export const PATH_DEFAULTS = {
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const TEXT_DEFAULTS = {
  fontSize: LABEL_FONT_SIZE,
  fontWeight: '600',
  textAnchor: 'middle',
} as const;

export const createPath = (
  d: string,
  paint: Partial<PathAttributes>,
): DrawingElement => ({tag: 'path', attributes: {d, fill: 'none', ...paint}});

export const createText = (
  text: string,
  center: Point,
  fill: string,
  angleDegrees = 0,
): DrawingElement => ({
  tag: 'text',
  text,
  attributes: {
    fill,
    y: LABEL_FONT_SIZE / 3,
    transform: formatPath`translate(${center}) rotate(${angleDegrees})`,
  },
});
