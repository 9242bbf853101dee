import {useState, type FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import type {
  ExportDestination,
  ExportOptions,
  ExportThunk,
} from '../../store/backup/exportFile';
import {ActionBar} from '../layout/ActionBar';
import {Stack} from '../layout/Stack';
import {Notice} from '../Notice';
import {backupMessages} from './messages';
import {ProblemNotice} from './ProblemNotice';
import {TaskProgress} from './TaskProgress';
import {useBackupTask} from './useBackupTask';

interface ExportFooterProps {
  saveLabel: string;
  /** Shown after a save, but not after sharing, whose outcome is not known. */
  savedText: string;
  createExport: (options: ExportOptions) => ExportThunk;
}

/** Share and Save buttons, which give way to progress while the file is made. */
export const ExportFooter: FC<ExportFooterProps> = ({
  saveLabel,
  savedText,
  createExport,
}) => {
  const {formatText} = useFormatter();
  const [isSaved, setIsSaved] = useState(false);
  const {fraction, problem, runTask, cancelTask} = useBackupTask();

  const runExport = async (destination: ExportDestination): Promise<void> => {
    const result = await runTask(options =>
      createExport({...options, destination}),
    );
    setIsSaved(result.ok && destination === 'save');
  };

  if (fraction !== undefined) {
    return (
      <TaskProgress
        label={formatText(backupMessages.preparing)}
        fraction={fraction}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <Stack aria-live="polite">
      {problem && <ProblemNotice problem={problem} />}
      {isSaved && <Notice text={savedText} />}
      <ActionBar
        actions={[
          {
            label: formatText(commonMessages.share),
            onPress: () => runExport('share'),
          },
          {label: saveLabel, onPress: () => runExport('save')},
        ]}
      />
    </Stack>
  );
};
