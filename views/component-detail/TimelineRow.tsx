import {memo, type FC} from 'react';
import {ListRow} from '../../components/ListRow';
import {RatingBadge} from '../../components/ratings/RatingBadge';
import {ReadingRow} from '../../components/tension/ReadingRow';
import {Typography} from '../../components/Typography';
import type {RatingHistoryEntry} from '../../domain/inspections/ratingHistory';
import type {TimelineEvent} from '../../domain/timeline';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {joinDetails} from '../../i18n/joinText';
import {locationMessages, reasonMessages} from '../../i18n/vocabulary';
import {InstallationRow, LifeRevisionRow, RemovalRow} from './LifecycleRow';
import {messages} from './messages';

const RatingRow: FC<{entry: RatingHistoryEntry}> = ({entry}) => {
  const {formatText, formatDate} = useFormatter();
  const {openScreen} = useNavigation();
  const details = [
    formatDate(entry.ratedAt),
    entry.location && formatText(locationMessages[entry.location]),
    entry.reason && formatText(reasonMessages[entry.reason]),
  ];
  return (
    <ListRow
      title={entry.sourceName}
      description={joinDetails(details)}
      trailing={<RatingBadge rating={entry.rating} />}
      onPress={() => openScreen('Report', {inspectionId: entry.inspectionId})}>
      {entry.note ? <Typography>{entry.note}</Typography> : null}
    </ListRow>
  );
};

export const TimelineRow = memo(({event}: {event: TimelineEvent}) => {
  const {formatText, formatDate} = useFormatter();
  const {openScreen} = useNavigation();
  const dateText = formatDate(event.timestamp);

  switch (event.type) {
    case 'rating':
      return <RatingRow entry={event.entry} />;
    case 'reading':
      return <ReadingRow entry={event.entry} />;
    case 'installation':
      return <InstallationRow component={event.component} />;
    case 'removal':
      return <RemovalRow component={event.component} dateText={dateText} />;
    case 'lifeRevision':
      return <LifeRevisionRow revision={event.revision} />;
    case 'photo':
      return (
        <ListRow
          title={formatText(messages.photo)}
          description={dateText}
          onPress={() => openScreen('PhotoViewer', {photoId: event.photo.id})}>
          {event.photo.caption ? (
            <Typography>{event.photo.caption}</Typography>
          ) : null}
        </ListRow>
      );
    case 'diameter':
      return (
        <ListRow
          title={formatText(messages.measuredDiameter, {
            size: event.diameter.text,
          })}
          description={dateText}
          onPress={() =>
            openScreen('Report', {inspectionId: event.inspectionId})
          }
        />
      );
    case 'correction':
      return (
        <ListRow
          title={formatText(messages.correction)}
          description={dateText}
          onPress={() =>
            openScreen('Report', {inspectionId: event.correction.inspectionId})
          }>
          <Typography>{event.correction.note}</Typography>
        </ListRow>
      );
  }
});
