import type {Id} from '../records/common';
import type {Component} from '../records/component';
import type {ReadingComparison, TensionReading} from '../records/tension';
import {interpolateLoad} from './calibration';
import {getReadingChange, type ReadingWithLoad} from './change';
import {sortReadings} from './readingOrder';
import {
  createGaugeScale,
  createInitialGaugeScale,
  getScale,
  type Scale,
  type ScaleContext,
} from './scale';

export interface SeriesEntry extends ReadingComparison {
  reading: TensionReading;
  scaleKey: string;
  /** A mistaken reading is listed, but never compared or charted. */
  isMistaken: boolean;
}

export interface ComponentSeries {
  component: Component;
  series: SeriesEntry[];
}

export interface SeriesContext extends ScaleContext {
  mistakenReadingIds: ReadonlySet<Id>;
}

/** A reading with the earlier readings on its scale that it is compared with. */
interface LinkedReading {
  reading: TensionReading;
  scale: Scale;
  isMistaken: boolean;
  previous?: TensionReading;
  baseline?: TensionReading;
}

const linkReadings = (
  readings: readonly TensionReading[],
  context: SeriesContext,
): LinkedReading[] => {
  const previousByScale = new Map<string, TensionReading>();
  const baselineByScale = new Map<string, TensionReading>();
  const sortedReadings = sortReadings(readings);
  let gaugeScale = createInitialGaugeScale(sortedReadings, context);
  return sortedReadings.map(reading => {
    const scale = getScale(reading, gaugeScale, context);
    if (reading.unit === 'gauge') {
      gaugeScale = scale;
    }
    if (context.mistakenReadingIds.has(reading.id)) {
      return {reading, scale, isMistaken: true};
    }
    if (reading.retuned) {
      // Retuning changes the wire's tension on every scale.
      baselineByScale.clear();
    }
    const previous = previousByScale.get(scale.key);
    const baseline = baselineByScale.get(scale.key);
    previousByScale.set(scale.key, reading);
    baselineByScale.set(scale.key, baseline ?? reading);
    return {reading, scale, isMistaken: false, previous, baseline};
  });
};

const attachLoad = (
  reading: TensionReading,
  {calibration}: Scale,
): ReadingWithLoad => ({
  reading,
  load: calibration && interpolateLoad(calibration, reading.value),
});

const createEntry = ({
  reading,
  scale,
  isMistaken,
  previous,
  baseline,
}: LinkedReading): SeriesEntry => {
  const current = attachLoad(reading, scale);
  return {
    reading,
    readingId: reading.id,
    scaleKey: scale.key,
    gaugeName: scale.gaugeName,
    isMistaken,
    load: current.load,
    sincePrevious:
      previous && getReadingChange(attachLoad(previous, scale), current),
    sinceBaseline:
      baseline && baseline !== previous
        ? getReadingChange(attachLoad(baseline, scale), current)
        : undefined,
  };
};

/** One component's readings, oldest first, each with its change and drift. */
export const buildSeries = (
  readings: readonly TensionReading[],
  context: SeriesContext,
): SeriesEntry[] => linkReadings(readings, context).map(createEntry);

/** The part of a reading's entry that a completed inspection stores. */
export const findComparison = (
  series: readonly SeriesEntry[],
  readingId: Id,
): ReadingComparison | undefined => {
  const entry = series.find(candidate => candidate.readingId === readingId);
  if (!entry) {
    return undefined;
  }
  const {gaugeName, load, sincePrevious, sinceBaseline} = entry;
  return {readingId, gaugeName, load, sincePrevious, sinceBaseline};
};

/** React Native's TypeScript library has no `Array.prototype.findLast`. */
const findLastEntry = (
  series: readonly SeriesEntry[],
  isMatch: (entry: SeriesEntry) => boolean,
): SeriesEntry | undefined => [...series].reverse().find(isMatch);

export const findLatestEntry = (
  series: readonly SeriesEntry[],
): SeriesEntry | undefined => findLastEntry(series, entry => !entry.isMistaken);

interface ReadingPreview {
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
  const continuesUnnamedGauge =
    reading.unit === 'gauge' && gaugeEntry && !gaugeEntry.gaugeName;
  const scaleKey = continuesUnnamedGauge ? gaugeEntry.scaleKey : scale.key;
  const previous = findLastEntry(
    series,
    entry =>
      entry.scaleKey === scaleKey && !entry.isMistaken && isEarlier(entry),
  );
  return {
    previous: previous ?? findLatestEntry(series.filter(isEarlier)),
    entry: createEntry({
      reading,
      scale,
      isMistaken: false,
      previous: previous?.reading,
    }),
  };
};
