import type {
  ReadingChange,
  ReadingComparison,
  Tension,
} from '../domain/records/tension';
import {FLAG_THRESHOLD_PERCENT, roundPercent} from '../domain/tension/change';
import type {SeriesEntry} from '../domain/tension/series';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';

const messages = createMessages('tensionText', {
  tension: '{value} {unit, select, gauge {gauge units} other {{unit}}}',
  withLoad: '{tension} (about {load})',
  lastReading: 'Last: {tension}, {date}',
  unchanged: 'unchanged',
  up: 'up {percent}%',
  down: 'down {percent}%',
  upFromZero: 'up from zero',
  readingChange: 'Reading {change}',
  readingAndLoadChange: 'Reading {change}, load {loadChange}',
  sincePrevious: '{change} since {date}',
  sinceFirst: '{change} since the first on {date}',
  sinceRetuned: '{change} since retuning on {date}',
  flag: 'Changed over {percent}%',
});

/** `30 gauge units`, `1,000 lbf`. */
export const formatTension = (
  {formatText, formatNumber}: Formatter,
  {value, unit}: Tension,
): string => formatText(messages.tension, {value: formatNumber(value), unit});

/** `27 gauge units (about 500 lbf)`, or the tension alone without `load`. */
export const formatTensionWithLoad = (
  formatter: Formatter,
  tension: Tension,
  load: ReadingComparison['load'],
): string =>
  load
    ? formatter.formatText(messages.withLoad, {
        tension: formatTension(formatter, tension),
        load: formatTension(formatter, {
          ...load,
          value: Math.round(load.value),
        }),
      })
    : formatTension(formatter, tension);

export const formatLastReading = (
  formatter: Formatter,
  {reading, load}: SeriesEntry,
): string =>
  formatter.formatText(messages.lastReading, {
    tension: formatTensionWithLoad(formatter, reading, load),
    // In a narrow column the date wraps as a whole.
    date: formatter.formatDate(reading.takenAt).replace(/ /g, '\u00a0'),
  });

/** `up 0.8%`, `down 17%`, `unchanged`. */
const formatPercentChange = (
  {formatText, formatNumber}: Formatter,
  percent: number | undefined,
): string => {
  if (percent === undefined) {
    return formatText(messages.upFromZero);
  }
  if (percent === 0) {
    return formatText(messages.unchanged);
  }
  return formatText(percent > 0 ? messages.up : messages.down, {
    percent: formatNumber(roundPercent(percent)),
  });
};

/** `Reading down 17%`, or `Reading down 10%, load down 24%`. */
export const formatChange = (
  formatter: Formatter,
  {percent, loadPercent}: ReadingChange,
): string => {
  const change = formatPercentChange(formatter, percent);
  return loadPercent
    ? formatter.formatText(messages.readingAndLoadChange, {
        change,
        loadChange: formatPercentChange(formatter, loadPercent),
      })
    : formatter.formatText(messages.readingChange, {change});
};

/** `Reading down 17% since 3 May 2027`. */
export const formatSincePrevious = (
  formatter: Formatter,
  change: ReadingChange,
): string =>
  formatter.formatText(messages.sincePrevious, {
    change: formatChange(formatter, change),
    date: formatter.formatDate(change.from.takenAt),
  });

/** `Reading down 20% since the first on 3 May 2024`. */
export const formatSinceBaseline = (
  formatter: Formatter,
  change: ReadingChange,
): string =>
  formatter.formatText(
    change.from.retuned ? messages.sinceRetuned : messages.sinceFirst,
    {
      change: formatChange(formatter, change),
      date: formatter.formatDate(change.from.takenAt),
    },
  );

/** The label of a change whose `isFlagged` is true. */
export const formatFlag = ({formatText}: Formatter): string =>
  formatText(messages.flag, {percent: FLAG_THRESHOLD_PERCENT});
