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
import {selectDefectRecords} from '../../store/inspections/boatFindings';
import {useStoreSelector} from '../../store/hooks';
import {selectItemPhotos} from '../../store/photos/photos';

/** One inspection's record of the defect. The row opens that report. */
const DefectRecord: FC<{record: BoatFinding}> = ({record}) => {
  const {inspectionId, itemId} = record;
  const {formatDate} = useFormatter();
  const {openScreen} = useNavigation();
  const note = useStoreSelector(state =>
    getBoatFindingNote(record, state.inspections),
  );
  const photos = useStoreSelector(state =>
    selectItemPhotos(state, inspectionId, itemId),
  );
  return (
    <>
      <ListRow
        title={record.sourceName}
        description={formatDate(record.openedAt)}
        trailing={<RatingBadge rating={record.rating} />}
        onPress={() => openScreen('Report', {inspectionId})}>
        {note !== '' && <Typography>{note}</Typography>}
      </ListRow>
      <PhotoGrid photos={photos} />
    </>
  );
};

export const FindingFacts: FC<{finding: BoatFinding}> = ({finding}) => {
  const records = useStoreSelector(state =>
    selectDefectRecords(state, finding.id),
  );
  return (
    <Stack gap="xs">
      <Typography variant="title">{finding.description}</Typography>
      {records.map(record => (
        <DefectRecord key={record.id} record={record} />
      ))}
    </Stack>
  );
};
