export interface ChartShape {
  /** Selects the color. Dashes and markers tell the lines apart without it. */
  role: 'grid' | 'firstLine' | 'secondLine' | 'flag';
  path: string;
  strokeWidth: number;
  dashArray?: string;
  isFilled?: boolean;
}

interface Position {
  x: number;
  y: number;
}

const formatPosition = ({x, y}: Position): string =>
  `${x.toFixed(1)} ${y.toFixed(1)}`;

const getCirclePath = (radius: number): string =>
  `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** One path for all markers keeps a long series to a few native views. */
const repeatPath = (
  relativePath: string,
  positions: readonly Position[],
): string =>
  positions
    .map(position => `M${formatPosition(position)}${relativePath}`)
    .join('');

export const createLineShapes = (
  lineIndex: number,
  vertices: readonly Position[],
  markers: readonly Position[],
): ChartShape[] => {
  const path = `M${vertices.map(formatPosition).join('L')}`;
  // An open square stays visible around a dot when both sides read the same.
  return lineIndex === 0
    ? [
        {role: 'firstLine', path, strokeWidth: 2},
        {
          role: 'firstLine',
          path: repeatPath(getCirclePath(3), markers),
          strokeWidth: 1,
          isFilled: true,
        },
      ]
    : [
        {role: 'secondLine', path, strokeWidth: 1.5, dashArray: '5 4'},
        {
          role: 'secondLine',
          path: repeatPath('m-4 -4h8v8h-8z', markers),
          strokeWidth: 1.5,
        },
      ];
};

export const createFlagShape = (
  positions: readonly Position[],
): ChartShape => ({
  role: 'flag',
  path: repeatPath(getCirclePath(8.5), positions),
  strokeWidth: 2,
});

export const createGridShape = (
  starts: readonly Position[],
  endX: number,
): ChartShape => ({
  role: 'grid',
  path: repeatPath(`H${endX}`, starts),
  strokeWidth: 1,
});
