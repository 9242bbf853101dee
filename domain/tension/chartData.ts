import type {Timestamp} from '../records/common';
import type {Side} from '../records/component';
import type {TensionUnit} from '../records/tension';
import {convertTension} from './change';
import type {ComponentSeries, SeriesEntry} from './series';

export interface ChartPoint {
  takenAt: Timestamp;
  /** In the chart's unit. */
  value: number;
  isFlagged: boolean;
}

/** The readings on one scale. It has at least one line, and no line is empty. */
export interface TensionChartData {
  scaleKey: string;
  unit: TensionUnit;
  /** Set only on a chart in gauge units. */
  gaugeName?: string;
  lines: {side: Side; points: ChartPoint[]}[];
}

const listLatestEntryPerScale = (
  stays: readonly ComponentSeries[],
): SeriesEntry[] => {
  const latestByScale = new Map<string, SeriesEntry>();
  for (const entry of stays.flatMap(({series}) => series)) {
    const latestTakenAt =
      latestByScale.get(entry.scaleKey)?.reading.takenAt ?? '';
    if (!entry.isMistaken && entry.reading.takenAt >= latestTakenAt) {
      latestByScale.set(entry.scaleKey, entry);
    }
  }
  return [...latestByScale.values()].sort((left, right) =>
    left.reading.takenAt < right.reading.takenAt ? 1 : -1,
  );
};

/**
 * One chart per scale for a stay or a port and starboard pair, latest first.
 * Forces are converted to the unit of the latest one.
 */
export const listChartData = (
  stays: readonly ComponentSeries[],
): TensionChartData[] =>
  listLatestEntryPerScale(stays).map(
    ({scaleKey, gaugeName, reading: {unit}}) => ({
      scaleKey,
      unit,
      gaugeName: unit === 'gauge' ? gaugeName : undefined,
      lines: stays
        .map(({component, series}) => ({
          side: component.side,
          points: series
            .filter(entry => entry.scaleKey === scaleKey && !entry.isMistaken)
            .map(({reading, sincePrevious}) => ({
              takenAt: reading.takenAt,
              value: convertTension(reading, unit),
              isFlagged: sincePrevious?.isFlagged ?? false,
            })),
        }))
        .filter(({points}) => points.length > 0),
    }),
  );
