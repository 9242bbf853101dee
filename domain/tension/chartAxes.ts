import {scaleLinear, scaleTime} from 'd3-scale';
import {getCalendarDate, toCalendarDate} from '../dates';
import type {InstallDate} from '../records/component';
import type {ChartPoint} from './chartData';

const VALUE_TICK_COUNT = 4;
/** A narrower value axis would draw a trivial change as a steep one. */
const MIN_VALUE_SPAN_RATIO = 0.25;
/** Over a shorter period, the axis names the first and last days. */
const MIN_MONTH_TICKS_SPAN_MS = 450 * 24 * 60 * 60 * 1000;

type PixelRange = [start: number, end: number];

interface Axis<TLabel> {
  getPosition: (point: ChartPoint) => number;
  ticks: {position: number; label: TLabel}[];
}

const getExtent = (values: readonly number[]): [min: number, max: number] => [
  values.reduce((min, value) => Math.min(min, value)),
  values.reduce((max, value) => Math.max(max, value)),
];

export const createValueAxis = (
  points: readonly ChartPoint[],
  range: PixelRange,
): Axis<number> => {
  const [min, max] = getExtent(points.map(({value}) => value));
  const span = Math.max((max - min) * 1.2, max * MIN_VALUE_SPAN_RATIO, 1);
  const padding = (span - (max - min)) / 2;
  const scale = scaleLinear(
    [Math.max(0, min - padding), max + padding],
    range,
  ).nice(VALUE_TICK_COUNT);
  return {
    getPosition: ({value}) => scale(value),
    ticks: scale
      .ticks(VALUE_TICK_COUNT)
      .map(value => ({position: scale(value), label: value})),
  };
};

export const createTimeAxis = (
  points: readonly ChartPoint[],
  range: PixelRange,
): Axis<InstallDate> => {
  const getTime = ({takenAt}: ChartPoint): number => Date.parse(takenAt);
  const [start, end] = getExtent(points.map(getTime));
  const scale = scaleTime([start, end], range);
  const getPosition = (point: ChartPoint): number => scale(getTime(point));

  if (end - start >= MIN_MONTH_TICKS_SPAN_MS) {
    const dates = scale.ticks(4);
    const precision = dates.every(date => date.getMonth() === 0)
      ? 'year'
      : 'month';
    const ticks = dates.map(date => ({
      position: scale(date),
      label: {date: toCalendarDate(date), precision} as const,
    }));
    return {getPosition, ticks};
  }

  const days = points.map(({takenAt}) => getCalendarDate(takenAt)).sort();
  const endDays = [...new Set([...days.slice(0, 1), ...days.slice(-1)])];
  const ticks = endDays.map((date, index) => ({
    position:
      endDays.length === 1
        ? (range[0] + range[1]) / 2
        : range[index === 0 ? 0 : 1],
    label: {date, precision: 'day'} as const,
  }));
  return {getPosition, ticks};
};
