import type {FC} from 'react';
import type {SeriesEntry} from '../../domain/tension/series';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {joinDetails} from '../../i18n/joinText';
import {formatTensionWithLoad} from '../../i18n/tensionText';
import {useStoreSelector} from '../../store/hooks';
import {selectOpenInspection} from '../../store/inspections/openInspections';
import {ListRow} from '../ListRow';
import {EntryChanges} from './EntryChanges';
import {tensionMessages} from './messages';

/** Opens the reading's form, or the inspection that it belongs to. */
export const ReadingRow: FC<{entry: SeriesEntry}> = ({entry}) => {
  const formatter = useFormatter();
  const {formatText, formatDate} = formatter;
  const {openScreen} = useNavigation();
  const {reading, gaugeName, load} = entry;
  const {componentId, inspectionId} = reading;
  const isInspectionOpen = useStoreSelector(
    state =>
      inspectionId !== undefined &&
      selectOpenInspection(state, inspectionId) !== undefined,
  );
  const details = [
    formatDate(reading.takenAt),
    gaugeName,
    reading.retuned && formatText(tensionMessages.retuned),
    inspectionId &&
      formatText(
        isInspectionOpen
          ? tensionMessages.inOpenInspection
          : tensionMessages.inInspection,
      ),
  ];

  const openSource = (): Promise<void> =>
    inspectionId
      ? openScreen(isInspectionOpen ? 'Runner' : 'Report', {inspectionId})
      : openScreen('TensionForm', {componentId, readingId: reading.id});

  return (
    <ListRow
      title={formatTensionWithLoad(formatter, reading, load)}
      description={joinDetails(details)}
      onPress={openSource}>
      <EntryChanges entry={entry} />
    </ListRow>
  );
};
