import {formatPath, type Point, type Segment} from './geometry';
import {getDeckPoint, type Hull} from './profile';
import {DIAGRAM_WIDTH, WATER_DEPTH, type Shape} from './types';

export const BOW_OVERHANG = 26;
const STERN_OVERHANG = 26;
const WINDOW_FRACTIONS = [0.2, 0.36, 0.52];

const drawWater = (waterlineY: number): Shape => ({
  paint: 'water',
  path: formatPath`M0 ${waterlineY} h${DIAGRAM_WIDTH} v${WATER_DEPTH - 6}
    q0 6 -6 6 H6 q-6 0 -6 -6 Z`,
});

/** Horizontal lines that stand for the hull when labels are placed. */
export const listHullLines = (
  leftX: number,
  rightX: number,
  waterlineY: number,
): Segment[] =>
  [6, 14, 22].map(height => ({
    start: {x: leftX, y: waterlineY - height},
    end: {x: rightX, y: waterlineY - height},
  }));

export const drawHullFromSide = (hull: Hull): Shape[] => {
  const {stern, sheerControl, bow, waterlineY} = hull;
  const getX = (fraction: number): number =>
    stern.x + (bow.x - stern.x) * fraction;
  const entryX = bow.x - BOW_OVERHANG;
  const exitX = stern.x + STERN_OVERHANG;
  const cabinAft = getDeckPoint(hull, getX(0.3));
  const cabinFore = getDeckPoint(hull, getX(0.76));
  const windows = WINDOW_FRACTIONS.map((fraction): Shape => {
    const x = cabinAft.x + (cabinFore.x - cabinAft.x) * fraction;
    return {
      paint: 'batten',
      path: formatPath`M${x - 14} ${cabinAft.y - 6} h10`,
    };
  });
  return [
    drawWater(waterlineY),
    {
      paint: 'keel',
      path: formatPath`M${exitX} ${waterlineY} l5 1.5 l1 21 h7 l7 -18
        Q${getX(0.3)} ${waterlineY + 9} ${getX(0.44)} ${waterlineY + 10}
        l-2 19 H${getX(0.55)} L${getX(0.62)} ${waterlineY + 10}
        Q${entryX - 14} ${waterlineY + 9} ${entryX} ${waterlineY} Z`,
    },
    {
      paint: 'cabin',
      path: formatPath`M${cabinAft.x} ${cabinAft.y + 4} l2 -14 q0.4 -2 3 -2
        L${cabinFore.x - 22} ${cabinFore.y - 7} q10 0.5 22 8 v6 Z`,
    },
    ...windows,
    {
      paint: 'hull',
      path: formatPath`M${stern} Q${sheerControl} ${bow}
        Q${bow.x - 9} ${waterlineY - 11} ${entryX} ${waterlineY}
        H${exitX} L${stern.x + 6} ${waterlineY - 8} Z`,
    },
    {
      paint: 'stripe',
      path: formatPath`M${exitX - 8} ${waterlineY - 4} H${entryX + 4.5}`,
    },
  ];
};

/** `center` is the middle of the deck. */
export const drawHullFromAstern = (
  {x, y}: Point,
  halfBeam: number,
  waterlineY: number,
): Shape[] => {
  const bilge = halfBeam - 20;
  const transom = halfBeam - 30;
  return [
    drawWater(waterlineY),
    {
      paint: 'keel',
      path: formatPath`M${x - bilge} ${waterlineY}
        Q${x - 40} ${waterlineY + 11} ${x - 5} ${waterlineY + 12} l2 17 q3 3 6 0 l2 -17
        Q${x + 40} ${waterlineY + 11} ${x + bilge} ${waterlineY} Z`,
    },
    {
      paint: 'cabin',
      path: formatPath`M${x - 25} ${y + 2} l3 -12 q22 -5 44 0 l3 12 Z`,
    },
    {
      paint: 'hull',
      path: formatPath`M${x - halfBeam} ${y + 1} Q${x} ${y - 4} ${x + halfBeam} ${y + 1}
        Q${x + halfBeam - 2} ${waterlineY - 9} ${x + bilge} ${waterlineY} H${x - bilge}
        Q${x - halfBeam + 2} ${waterlineY - 9} ${x - halfBeam} ${y + 1} Z`,
    },
    {
      paint: 'stripe',
      path: formatPath`M${x - transom} ${y + 12} Q${x} ${waterlineY + 8} ${x + transom} ${y + 12}`,
    },
  ];
};
