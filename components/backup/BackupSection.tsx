import type {FC} from 'react';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {isSnapshot, listLocalCopies} from '../../store/backup/localCopies';
import {listOrphanPhotos} from '../../store/backup/orphanPhotos';
import {useStoreSelector} from '../../store/hooks';
import {selectSetting} from '../../store/settings';
import {Icon} from '../icons/Icon';
import {PageSection} from '../layout/PageSection';
import {ListRow} from '../ListRow';
import {formatLastBackup} from './backupText';
import {backupMessages} from './messages';
import {ImportBackupRow, LocalCopyRow} from './RestoreRows';
import {useFileQuery} from './useFileQuery';

export const BackupSection: FC = () => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {openScreen} = useNavigation();
  const lastBackup = useStoreSelector(state =>
    selectSetting(state, 'lastBackup'),
  );
  const copies = useFileQuery(listLocalCopies) ?? [];
  const orphanCount = useFileQuery(listOrphanPhotos)?.length ?? 0;

  return (
    <PageSection title={formatText(backupMessages.sectionTitle)}>
      <ListRow
        leading={<Icon name="export" />}
        title={formatText(commonMessages.exportBackup)}
        description={formatLastBackup(formatter, lastBackup)}
        onPress={() => openScreen('BackupExport', {})}
      />
      <ImportBackupRow />
      {copies
        .filter(copy => !isSnapshot(copy))
        .map(copy => (
          <LocalCopyRow key={copy.fileName} copy={copy} />
        ))}
      <ListRow
        leading={<Icon name="table" />}
        title={formatText(backupMessages.exportData)}
        description={formatText(backupMessages.exportDataDescription)}
        onPress={() => openScreen('DataExport', {})}
      />
      {orphanCount > 0 && (
        <ListRow
          leading={<Icon name="picture" />}
          title={formatText(backupMessages.orphanPhotos)}
          description={formatText(backupMessages.orphanDescription, {
            count: orphanCount,
          })}
          onPress={() => openScreen('OrphanPhotos', {})}
        />
      )}
    </PageSection>
  );
};
