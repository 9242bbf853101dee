import type {FC} from 'react';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {selectIsBackupDue} from '../../store/backup/lastBackup';
import {useStoreSelector} from '../../store/hooks';
import {Icon} from '../icons/Icon';
import {ListRow} from '../ListRow';
import {backupMessages} from './messages';

/** Renders nothing until there is much work that no backup holds. */
export const BackupReminder: FC = () => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const isBackupDue = useStoreSelector(selectIsBackupDue);
  return isBackupDue ? (
    <ListRow
      leading={<Icon name="export" />}
      title={formatText(commonMessages.exportBackup)}
      description={formatText(backupMessages.reminder)}
      onPress={() => openScreen('BackupExport', {})}
    />
  ) : null;
};
