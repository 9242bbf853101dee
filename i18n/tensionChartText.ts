import type {TensionChartData} from '../domain/tension/chartData';
import type {ChartText} from '../domain/tension/chartGeometry';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';
import {formatFlag} from './tensionText';
import {sideMessages} from './vocabulary';

const messages = createMessages('tensionChart', {
  unit: '{unit, select, gauge {Gauge units} other {Load in {unit}}}',
  namedGauge: 'Gauge units, {gaugeName}',
  description:
    'Tension chart. {title}: {count, plural, one {# reading} other {# readings}}, {flaggedCount} flagged.',
});

export const createChartText = (formatter: Formatter): ChartText => ({
  formatValue: value => formatter.formatNumber(value),
  formatDate: formatter.formatInstallDate,
  formatSide: side => formatter.formatText(sideMessages[side]),
  flagLabel: formatFlag(formatter),
});

export const formatChartTitle = (
  {formatText}: Formatter,
  {unit, gaugeName}: TensionChartData,
): string =>
  gaugeName
    ? formatText(messages.namedGauge, {gaugeName})
    : formatText(messages.unit, {unit});

/** The chart's accessible name. */
export const formatChartDescription = (
  formatter: Formatter,
  data: TensionChartData,
): string => {
  const points = data.lines.flatMap(line => line.points);
  return formatter.formatText(messages.description, {
    title: formatChartTitle(formatter, data),
    count: points.length,
    flaggedCount: points.filter(({isFlagged}) => isFlagged).length,
  });
};
