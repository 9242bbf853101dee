import type {TensionChartData} from '../domain/tension/chartData';
import {layoutChart} from '../domain/tension/chartGeometry';
import type {Colors} from '../helpers/palette';
import type {Formatter} from '../i18n/formatter';
import {createChartText} from '../i18n/tensionChartText';
import {createPath, type DrawingElement} from './diagram/elements';

export const drawTensionChart = (
  formatter: Formatter,
  data: TensionChartData,
  width: number,
  colors: Colors,
): DrawingElement[] => {
  const {shapes, labels} = layoutChart(data, width, createChartText(formatter));
  const colorsByRole = {
    grid: colors.divider,
    firstLine: colors.action,
    secondLine: colors.text,
    flag: colors.alert,
  };
  return [
    ...shapes.map(({role, path, strokeWidth, dashArray, isFilled}) =>
      createPath(path, {
        fill: isFilled ? colorsByRole[role] : 'none',
        stroke: colorsByRole[role],
        strokeWidth,
        ...(dashArray && {strokeDasharray: dashArray}),
      }),
    ),
    ...labels.map(({x, y, anchor, text}): DrawingElement => ({
      tag: 'text',
      text,
      attributes: {
        y,
        transform: `translate(${x} 0)`,
        textAnchor: anchor,
        fill: colors.secondaryText,
      },
    })),
  ];
};
