import {useState, type FC} from 'react';
import {useStore} from 'react-redux';
import {backupMessages} from '../../components/backup/messages';
import {ProblemNotice} from '../../components/backup/ProblemNotice';
import {TaskProgress} from '../../components/backup/TaskProgress';
import {useBackupTask} from '../../components/backup/useBackupTask';
import {usePickBackup} from '../../components/backup/usePickBackup';
import type {ButtonProps} from '../../components/Button';
import {ActionBar} from '../../components/layout/ActionBar';
import {PageScroll} from '../../components/layout/PageScroll';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../device/ports/screens';
import {hasOwnerRecords} from '../../domain/tables';
import {useBackInterceptor, useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {commitImport} from '../../store/backup/commitImport';
import type {StagedImport} from '../../store/backup/stageImport';
import {selectIsDatabaseLoaded} from '../../store/runtime';
import type {RootState} from '../../store/types';
import {ImportReview} from './ImportReview';
import {messages} from './messages';
import {useStagedImport} from './useStagedImport';

export const BackupImport: FC<ScreenParams['BackupImport']> = props => {
  const {formatText} = useFormatter();
  const {closeScreen, openTab} = useNavigation();
  const showToast = useShowToast();
  // Read once, so that the comparison does not change as the import commits.
  const [current] = useState(useStore<RootState>().getState);
  const [source, setSource] = useState(props.source);
  const {fraction, problem, runTask, cancelTask} = useBackupTask();
  const staged = useStagedImport(source, runTask);
  const pickBackup = usePickBackup(setSource);
  const isPickedFile = 'document' in source;
  useBackInterceptor(
    staged !== undefined && fraction !== undefined,
    cancelTask,
  );

  const replaceRecords = async (stagedImport: StagedImport): Promise<void> => {
    const result = await runTask(options =>
      commitImport(stagedImport, options),
    );
    if (!result.ok) {
      return;
    }
    showToast({
      text: formatText(isPickedFile ? messages.imported : messages.restored),
    });
    // After a recovery, the tabs replace the whole stack by themselves.
    if (selectIsDatabaseLoaded(current)) {
      await openTab('Rig');
    }
  };

  const actions: ButtonProps[] = [
    {
      label: formatText(commonMessages.cancel),
      variant: 'secondary',
      onPress: closeScreen,
    },
  ];
  if (staged) {
    actions.push({
      label: formatText(
        hasOwnerRecords(current) ? messages.replace : messages.restore,
      ),
      onPress: () => replaceRecords(staged),
    });
  } else if (problem && isPickedFile) {
    actions.push({
      label: formatText(messages.chooseAnother),
      onPress: pickBackup,
    });
  }

  return (
    <Screen
      title={formatText(
        isPickedFile ? backupMessages.importBackup : messages.restoreTitle,
      )}
      footer={
        fraction === undefined ? (
          <ActionBar actions={actions} />
        ) : (
          <TaskProgress
            label={formatText(staged ? messages.replacing : messages.checking)}
            fraction={fraction}
            onCancel={staged ? cancelTask : closeScreen}
          />
        )
      }>
      <PageScroll>
        {problem && (
          <ProblemNotice
            title={formatText(messages.nothingChanged)}
            problem={problem}
          />
        )}
        {staged && <ImportReview staged={staged} current={current} />}
      </PageScroll>
    </Screen>
  );
};
