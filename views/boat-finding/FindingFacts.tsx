import type {FC} from 'react';
import {Stack} from '../../components/layout/Stack';
import {ListRow} from '../../components/ListRow';
import {PhotoGrid} from '../../components/photos/PhotoGrid';
import {RatingBadge} from '../../components/ratings/RatingBadge';
import {Typography} from '../../components/Typography';
import {getBoatFindingNote} from '../../domain/inspections/findings';
import type {BoatFinding} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectItemPhotos} from '../../store/photos';
import {messages} from './messages';

export const FindingFacts: FC<{finding: BoatFinding}> = ({finding}) => {
  const {inspectionId} = finding;
  const {formatText, formatDate} = useFormatter();
  const {openScreen} = useNavigation();
  const note = useStoreSelector(state =>
    getBoatFindingNote(finding, state.inspections),
  );
  const photos = useStoreSelector(state =>
    selectItemPhotos(state, inspectionId, finding.itemId),
  );
  return (
    <Stack gap="sm">
      <Typography variant="title">{finding.description}</Typography>
      <RatingBadge rating={finding.rating} />
      {note !== '' && <Typography>{note}</Typography>}
      <PhotoGrid photos={photos} />
      <ListRow
        title={formatText(messages.source, {
          source: finding.sourceName,
          date: formatDate(finding.openedAt),
        })}
        description={formatText(messages.openReport)}
        onPress={() => openScreen('Report', {inspectionId})}
      />
    </Stack>
  );
};
