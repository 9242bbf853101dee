import type {Condition} from '../../domain/condition';
import {formatPath, type Point} from '../../domain/diagram/geometry';
import type {Colors} from '../../helpers/palette';
import {createPath, type DrawingElement, type PathAttributes} from './elements';

/** `pending` marks a defect in an unfinished inspection. */
export type SymbolName = Condition | 'pending';

export const LEGEND_CONDITIONS: SymbolName[] = [
  'good',
  'fair',
  'poor',
  'unrated',
];
export const LEGEND_SYMBOL_SIZE = 16;

const CIRCLE = 'M-6 0 a6 6 0 1 0 12 0 a6 6 0 1 0 -12 0 Z';

// Outline and glyph both differ, so a symbol reads without its color.
const SYMBOL_PATHS: Record<SymbolName, {outline: string; glyph: string}> = {
  good: {outline: CIRCLE, glyph: 'M-2.8 0.2 L-0.8 2.3 L2.9 -2.1'},
  fair: {outline: 'M0 -7 L7 5.4 H-7 Z', glyph: 'M-1.8 2 H1.8'},
  poor: {
    outline: 'M-5.6 -5.6 H5.6 V5.6 H-5.6 Z',
    glyph: 'M-2.5 -2.5 L2.5 2.5 M2.5 -2.5 L-2.5 2.5',
  },
  unrated: {outline: CIRCLE, glyph: 'M-0.05 0 h0.1'},
  pending: {
    outline: 'M0 -7.5 L6.5 0 L0 7.5 L-6.5 0 Z',
    glyph: 'M0 -3.4 V0.6 M0 3.3 V3.4',
  },
};

const STAY_STROKES: Record<Condition, Partial<PathAttributes>> = {
  unrated: {strokeWidth: 1.2},
  good: {strokeWidth: 1.9},
  fair: {strokeWidth: 2.8, strokeDasharray: '7 5'},
  poor: {strokeWidth: 4},
};

export const drawSymbol = (
  name: SymbolName,
  center: Point,
  {condition, alert, background}: Colors,
  scale = 1,
): DrawingElement[] => {
  const {outline, glyph} = SYMBOL_PATHS[name];
  const transform = formatPath`translate(${center}) scale(${scale})`;
  const fill = name === 'pending' ? alert : condition[name].solid;
  // The wide dot leaves an empty ring: nothing is recorded yet.
  const strokeWidth = name === 'unrated' ? 8.4 : 1.7;
  return [
    createPath(outline, {stroke: background, strokeWidth: 2.6, transform}),
    createPath(outline, {fill, transform}),
    createPath(glyph, {stroke: background, strokeWidth, transform}),
  ];
};

export const drawLegendSymbol = (
  name: SymbolName,
  colors: Colors,
): DrawingElement[] =>
  drawSymbol(
    name,
    {x: LEGEND_SYMBOL_SIZE / 2, y: LEGEND_SYMBOL_SIZE / 2},
    colors,
  );

export const drawStay = (
  path: string,
  condition: Condition,
  colors: Colors,
): DrawingElement =>
  createPath(path, {
    stroke: colors.condition[condition].solid,
    ...STAY_STROKES[condition],
  });
