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

const getSquarePath = (halfSide: number): string =>
  `m${-halfSide} ${-halfSide}h${2 * halfSide}v${2 * halfSide}h${-2 * halfSide}z`;

/** Markers shrink as a line gains points, so that they do not hide it. */
const getMarkerSize = (markerCount: number): number => {
  if (markerCount <= 15) {
    return 4;
  }
  return markerCount <= 60 ? 2 : 0.5;
};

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
  const size = getMarkerSize(markers.length);
  // An open square stays visible around a dot when both sides read the same.
  return lineIndex === 0
    ? [
        {role: 'firstLine', path, strokeWidth: 2},
        {
          role: 'firstLine',
          path: repeatPath(getCirclePath(0.75 * size), markers),
          strokeWidth: 1,
          isFilled: true,
        },
      ]
    : [
        {role: 'secondLine', path, strokeWidth: 1.5, dashArray: '5 4'},
        {
          role: 'secondLine',
          path: repeatPath(getSquarePath(size), markers),
          strokeWidth: size / 3,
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
