import type {FC} from 'react';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import type {LocalCopy} from '../../store/backup/localCopies';
import {exportSalvageCopy} from '../../store/backup/salvage';
import {Icon} from '../icons/Icon';
import {ListRow} from '../ListRow';
import {formatDateAndTime} from './backupText';
import {backupMessages, copyTextMessages, copyTitleMessages} from './messages';
import {ProblemNotice} from './ProblemNotice';
import {useBackupTask} from './useBackupTask';
import {usePickBackup} from './usePickBackup';

export const ImportBackupRow: FC = () => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const pickBackup = usePickBackup(source =>
    openScreen('BackupImport', {source}),
  );
  return (
    <ListRow
      leading={<Icon name="import" />}
      title={formatText(backupMessages.importBackup)}
      description={formatText(backupMessages.importDescription)}
      accessibilityLabel={formatText(backupMessages.importBackup)}
      onPress={pickBackup}
    />
  );
};

/** Opens a copy for review. A salvaged copy may be incomplete, so it is saved. */
export const LocalCopyRow: FC<{copy: LocalCopy}> = ({copy}) => {
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const {problem, runTask} = useBackupTask();
  const isSalvage = copy.kind === 'salvage';
  const date = formatDateAndTime(formatter, copy.createdAt);
  return (
    <>
      <ListRow
        leading={<Icon name={isSalvage ? 'save' : 'history'} />}
        title={formatter.formatText(copyTitleMessages[copy.kind])}
        description={formatter.formatText(copyTextMessages[copy.kind], {date})}
        onPress={() =>
          isSalvage
            ? runTask(() => exportSalvageCopy(copy, {destination: 'save'}))
            : openScreen('BackupImport', {
                source: {localCopyFileName: copy.fileName},
              })
        }
      />
      {problem && <ProblemNotice problem={problem} />}
    </>
  );
};
