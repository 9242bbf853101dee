import type {Dimension, Id} from '../records/common';
import type {Component} from '../records/component';
import type {
  GaugeCalibration,
  ReadingComparison,
  TensionReading,
} from '../records/tension';
import {findCalibration, getGaugeKey, interpolateLoad} from './calibration';
import {getReadingChange} from './change';
import {sortReadings} from './readingOrder';

const FORCE_SCALE_KEY = 'force';

export interface SeriesEntry extends ReadingComparison {
  reading: TensionReading;
  /** Equal for comparable readings: all forces, or one gauge's units. */
  scaleKey: string;
  /** A mistaken reading is listed, but never compared or charted. */
  isMistaken: boolean;
}

export interface ComponentSeries {
  component: Component;
  series: SeriesEntry[];
}

export interface SeriesContext {
  wireDiameter?: Dimension;
  calibrations: readonly GaugeCalibration[];
  mistakenReadingIds: ReadonlySet<Id>;
}

interface Scale {
  key: string;
  gaugeName?: string;
  calibration?: GaugeCalibration;
}

const createGaugeScale = (
  gaugeName: string | undefined,
  {calibrations, wireDiameter}: SeriesContext,
): Scale => ({
  key: `gauge:${getGaugeKey(gaugeName)}`,
  gaugeName,
  calibration: findCalibration(calibrations, gaugeName, wireDiameter),
});

/** `previousGaugeScale` is the scale of the last reading in gauge units. */
const getScale = (
  {unit, gaugeName}: Pick<TensionReading, 'unit' | 'gaugeName'>,
  previousGaugeScale: Scale,
  context: SeriesContext,
): Scale => {
  if (unit !== 'gauge') {
    return {key: FORCE_SCALE_KEY, gaugeName};
  }
  return gaugeName && gaugeName !== previousGaugeScale.gaugeName
    ? createGaugeScale(gaugeName, context)
    : previousGaugeScale;
};

const createEntry = (
  reading: TensionReading,
  scale: Scale,
  previous?: SeriesEntry,
  baseline?: SeriesEntry,
): SeriesEntry => {
  const load =
    scale.calibration && interpolateLoad(scale.calibration, reading.value);
  const current = {reading, load};
  return {
    reading,
    readingId: reading.id,
    scaleKey: scale.key,
    gaugeName: scale.gaugeName,
    isMistaken: false,
    load,
    sincePrevious: previous && getReadingChange(previous, current),
    sinceBaseline:
      baseline && baseline !== previous
        ? getReadingChange(baseline, current)
        : undefined,
  };
};

/** One component's readings, oldest first, each with its change and drift. */
export const buildSeries = (
  readings: readonly TensionReading[],
  context: SeriesContext,
): SeriesEntry[] => {
  const previousByScale = new Map<string, SeriesEntry>();
  const baselineByScale = new Map<string, SeriesEntry>();
  let gaugeScale = createGaugeScale(undefined, context);
  return sortReadings(readings).map(reading => {
    const scale = getScale(reading, gaugeScale, context);
    if (reading.unit === 'gauge') {
      gaugeScale = scale;
    }
    if (context.mistakenReadingIds.has(reading.id)) {
      return {...createEntry(reading, scale), isMistaken: true};
    }
    if (reading.retuned) {
      // Retuning changes the wire's tension on every scale.
      baselineByScale.clear();
    }
    const baseline = baselineByScale.get(scale.key);
    const entry = createEntry(
      reading,
      scale,
      previousByScale.get(scale.key),
      baseline,
    );
    previousByScale.set(scale.key, entry);
    baselineByScale.set(scale.key, baseline ?? entry);
    return entry;
  });
};

/** React Native's TypeScript library has no `Array.prototype.findLast`. */
const findLastEntry = (
  series: readonly SeriesEntry[],
  isMatch: (entry: SeriesEntry) => boolean,
): SeriesEntry | undefined => [...series].reverse().find(isMatch);

export const findLatestEntry = (
  series: readonly SeriesEntry[],
): SeriesEntry | undefined => findLastEntry(series, entry => !entry.isMistaken);

export interface ReadingPreview {
  /** The last comparable reading, or else the last reading on any scale. */
  previous?: SeriesEntry;
  /** Has no `sinceBaseline`. */
  entry: SeriesEntry;
}

/** Compares a reading that is being typed, without rebuilding `series`. */
export const previewReading = (
  series: readonly SeriesEntry[],
  reading: TensionReading,
  context: SeriesContext,
): ReadingPreview => {
  const isEarlier = (entry: SeriesEntry): boolean =>
    entry.readingId !== reading.id && entry.reading.takenAt <= reading.takenAt;
  const gaugeEntry = findLastEntry(
    series,
    entry => entry.reading.unit === 'gauge' && isEarlier(entry),
  );
  const scale = getScale(
    reading,
    createGaugeScale(gaugeEntry?.gaugeName, context),
    context,
  );
  const previous = findLastEntry(
    series,
    entry =>
      entry.scaleKey === scale.key && !entry.isMistaken && isEarlier(entry),
  );
  return {
    previous: previous ?? findLatestEntry(series.filter(isEarlier)),
    entry: createEntry(reading, scale, previous),
  };
};

export const toReadingComparison = ({
  readingId,
  gaugeName,
  load,
  sincePrevious,
  sinceBaseline,
}: SeriesEntry): ReadingComparison => ({
  readingId,
  gaugeName,
  load,
  sincePrevious,
  sinceBaseline,
});
