import type {FC} from 'react';
import {useFormatter, useShowToast} from '../../helpers/services';
import type {
  ExportDestination,
  ExportOptions,
  ExportThunk,
} from '../../store/backup/exportFile';
import {ActionBar} from '../layout/ActionBar';
import {Stack} from '../layout/Stack';
import {backupMessages} from './messages';
import {ProblemNotice} from './ProblemNotice';
import {TaskProgress} from './TaskProgress';
import {useBackupTask} from './useBackupTask';

interface ExportFooterProps {
  saveLabel: string;
  /** The toast after a save. Sharing has none: its outcome is not known. */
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
  const showToast = useShowToast();
  const {fraction, problem, runTask, cancelTask} = useBackupTask();

  const runExport = async (destination: ExportDestination): Promise<void> => {
    const result = await runTask(options =>
      createExport({...options, destination}),
    );
    if (result.ok && destination === 'save') {
      showToast({text: savedText});
    }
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
    <Stack>
      {problem && <ProblemNotice problem={problem} />}
      <ActionBar
        actions={[
          {
            label: formatText(backupMessages.share),
            onPress: () => runExport('share'),
          },
          {label: saveLabel, onPress: () => runExport('save')},
        ]}
      />
    </Stack>
  );
};
