import type {FC} from 'react';
import {ProblemNotice} from '../../components/backup/ProblemNotice';
import {
  ImportBackupRow,
  LocalCopyRow,
} from '../../components/backup/RestoreRows';
import {useBackupTask} from '../../components/backup/useBackupTask';
import {useFileQuery} from '../../components/backup/useFileQuery';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/icons/Icon';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useConfirm} from '../../helpers/useConfirm';
import {commonMessages} from '../../i18n/commonMessages';
import {startWithNoRecords} from '../../store/backup/commitImport';
import {listLocalCopies} from '../../store/backup/localCopies';
import {exportReadableRecords} from '../../store/backup/salvage';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {retryLoad, selectLoadProblem} from '../../store/runtime';
import {loadProblemMessages, messages} from './messages';

export const Recovery: FC = () => {
  const {formatText} = useFormatter();
  const dispatch = useStoreDispatch();
  const showToast = useShowToast();
  const askToConfirm = useConfirm();
  const loadProblem = useStoreSelector(selectLoadProblem);
  const copies = useFileQuery(listLocalCopies) ?? [];
  const {problem, runTask} = useBackupTask();

  const loadAgain = async (): Promise<void> => {
    const result = await dispatch(retryLoad());
    if (!result.ok) {
      showToast({text: formatText(messages.retryFailed)});
    }
  };

  const saveReadableRecords = async (): Promise<void> => {
    const result = await runTask(() =>
      exportReadableRecords({destination: 'save'}),
    );
    if (result.ok) {
      showToast({text: formatText(messages.saved)});
    }
  };

  const confirmEmptyStart = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: formatText(messages.startEmptyTitle),
      message: formatText(messages.startEmptyMessage),
      confirmLabel: formatText(messages.startEmpty),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runTask(startWithNoRecords);
    }
  };

  if (!loadProblem) {
    return <Screen title={formatText(messages.title)} />;
  }
  return (
    <Screen
      title={formatText(messages.title)}
      footer={problem && <ProblemNotice problem={problem} />}>
      <PageScroll>
        <EmptyState
          icon="database"
          title={formatText(messages.heading)}
          text={formatText(loadProblemMessages[loadProblem])}
          action={{label: formatText(commonMessages.retry), onPress: loadAgain}}
        />
        <PageSection title={formatText(messages.restoreSection)}>
          {copies.map(copy => (
            <LocalCopyRow key={copy.fileName} copy={copy} />
          ))}
          <ImportBackupRow />
        </PageSection>
        <PageSection title={formatText(messages.otherSection)}>
          {loadProblem !== 'vanished' && (
            <ListRow
              leading={<Icon name="save" />}
              title={formatText(messages.saveReadable)}
              description={formatText(messages.saveReadableDescription)}
              onPress={saveReadableRecords}
            />
          )}
          <ListRow
            leading={<Icon name="file-add" />}
            title={formatText(messages.startEmpty)}
            description={formatText(messages.startEmptyDescription)}
            onPress={confirmEmptyStart}
          />
        </PageSection>
      </PageScroll>
    </Screen>
  );
};
