import {memo} from 'react';
import {getCalendarDate} from '../../domain/dates';
import {parseTension} from '../../domain/input/tension';
import type {CalendarDate} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {TensionReading, TensionUnit} from '../../domain/records/tension';
import {previewReading} from '../../domain/tension/series';
import {useFormatter} from '../../helpers/services';
import {formatLastReading} from '../../i18n/tensionText';
import {useStoreSelector} from '../../store/hooks';
import {selectToday} from '../../store/runtime';
import {
  selectSeries,
  selectSeriesContext,
} from '../../store/tension/tensionSeries';
import {Stack} from '../layout/Stack';
import {Typography} from '../Typography';
import {tensionMessages} from './messages';
import {ReadingChangeLabel} from './ReadingChangeLabel';

interface TypedReadingChangeProps {
  component: Component;
  text: string;
  unit: TensionUnit;
  gaugeName: string;
  /** Defaults to the date of `original`, or to today. */
  date?: CalendarDate;
  /** The stored reading that `text` edits. */
  original?: TensionReading;
}

/** The last reading and, once `text` is valid, the change from it. */
export const TypedReadingChange = memo<TypedReadingChangeProps>(
  ({component, text, unit, gaugeName, date, original}) => {
    const formatter = useFormatter();
    const {formatText} = formatter;
    const today = useStoreSelector(selectToday);
    const series = useStoreSelector(state => selectSeries(state, component.id));
    const context = useStoreSelector(state =>
      selectSeriesContext(state, component.id),
    );
    const result = parseTension(text, unit);
    const tension = result.ok ? result.value : undefined;
    const keepsTime =
      original && (!date || date === getCalendarDate(original.takenAt));
    const {previous, entry} = previewReading(
      series,
      {
        ...(tension ?? {value: 0, unit}),
        id: original?.id ?? '',
        boatId: component.boatId,
        componentId: component.id,
        takenAt: keepsTime
          ? original.takenAt
          : `${date ?? today}T23:59:59.999Z`,
        gaugeName: gaugeName.trim(),
        retuned: false,
      },
      context,
    );

    if (!previous) {
      return (
        <Typography variant="secondary">
          {formatText(tensionMessages.noEarlierReading)}
        </Typography>
      );
    }
    return (
      <Stack gap="xs">
        <Typography variant="secondary">
          {formatLastReading(formatter, previous)}
        </Typography>
        {tension && entry.sincePrevious && (
          <ReadingChangeLabel change={entry.sincePrevious} isDateHidden />
        )}
        {tension && !entry.sincePrevious && (
          <Typography variant="label">
            {formatText(tensionMessages.notComparable)}
          </Typography>
        )}
      </Stack>
    );
  },
);
