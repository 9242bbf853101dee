import type {InstallDate, Side} from '../records/component';
import {createTimeAxis, createValueAxis} from './chartAxes';
import type {TensionChartData} from './chartData';
import {
  createFlagShape,
  createGridShape,
  createLineShapes,
  type ChartShape,
} from './chartShapes';

export const CHART_HEIGHT = 190;

/** An estimate: SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 6.6;
const MARGIN = {top: 12, right: 2, bottom: 44, left: 46};
const POINT_INSET = 12;
const DATE_LABEL_Y = CHART_HEIGHT - 27;
const LEGEND_Y = CHART_HEIGHT - 10;

export interface ChartText {
  formatValue: (value: number) => string;
  formatDate: (date: InstallDate) => string;
  formatSide: (side: Side) => string;
  flagLabel: string;
}

interface ChartLabel {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  text: string;
}

interface ChartGeometry {
  shapes: ChartShape[];
  labels: ChartLabel[];
}

const layoutLegend = (
  sideLabels: readonly string[],
  flagLabel: string | undefined,
): ChartGeometry => {
  const legend: ChartGeometry = {shapes: [], labels: []};
  const y = LEGEND_Y;
  let x = 10;
  const addItem = (shapes: ChartShape[], text: string): void => {
    legend.shapes.push(...shapes);
    legend.labels.push({x: x + 14, y: y + 4, anchor: 'start', text});
    x += 32 + text.length * CHARACTER_WIDTH;
  };
  sideLabels.forEach((label, index) =>
    addItem(
      createLineShapes(
        index,
        [
          {x: x - 10, y},
          {x: x + 10, y},
        ],
        [{x, y}],
      ),
      label,
    ),
  );
  if (flagLabel) {
    addItem([createFlagShape([{x, y}])], flagLabel);
  }
  return legend;
};

/** Keeps each label inside the chart, and drops one that would overlap. */
const layoutDateLabels = (
  ticks: readonly {position: number; text: string}[],
  width: number,
): ChartLabel[] => {
  const labels: ChartLabel[] = [];
  let occupiedUntil = 0;
  for (const {position, text} of ticks) {
    const halfWidth = (text.length * CHARACTER_WIDTH) / 2 + 3;
    const x = Math.min(position, width - halfWidth);
    if (x - halfWidth >= occupiedUntil) {
      labels.push({x, y: DATE_LABEL_Y, anchor: 'middle', text});
      occupiedUntil = x + halfWidth;
    }
  }
  return labels;
};

/** Everything that the screen and the PDF draw, `width` by `CHART_HEIGHT`. */
export const layoutChart = (
  {lines}: TensionChartData,
  width: number,
  text: ChartText,
): ChartGeometry => {
  const points = lines.flatMap(line => line.points);
  const right = width - MARGIN.right;
  const valueAxis = createValueAxis(points, [
    CHART_HEIGHT - MARGIN.bottom,
    MARGIN.top,
  ]);
  const timeAxis = createTimeAxis(points, [
    MARGIN.left + POINT_INSET,
    right - POINT_INSET,
  ]);
  const positionsByLine = lines.map(line =>
    line.points.map(point => ({
      x: timeAxis.getPosition(point),
      y: valueAxis.getPosition(point),
      isFlagged: point.isFlagged,
    })),
  );
  const flaggedPositions = positionsByLine
    .flat()
    .filter(({isFlagged}) => isFlagged);
  const hasFlags = flaggedPositions.length > 0;
  const legend = layoutLegend(
    lines
      .filter(({side}) => side !== 'center')
      .map(({side}) => text.formatSide(side)),
    hasFlags ? text.flagLabel : undefined,
  );
  const gridStarts = valueAxis.ticks.map(({position}) => ({
    x: MARGIN.left,
    y: position,
  }));

  return {
    shapes: [
      createGridShape(gridStarts, right),
      ...positionsByLine.flatMap((positions, index) =>
        createLineShapes(index, positions, positions),
      ),
      ...(hasFlags ? [createFlagShape(flaggedPositions)] : []),
      ...legend.shapes,
    ],
    labels: [
      ...valueAxis.ticks.map(({position, label}): ChartLabel => ({
        x: MARGIN.left - 6,
        y: position + 4,
        anchor: 'end',
        text: text.formatValue(label),
      })),
      ...layoutDateLabels(
        timeAxis.ticks.map(({position, label}) => ({
          position,
          text: text.formatDate(label),
        })),
        width,
      ),
      ...legend.labels,
    ],
  };
};
