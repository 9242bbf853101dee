import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {IMPORT_LIMITS} from '../../store/backup/archiveContents';
import type {BackupProblem} from '../../store/backup/backupError';
import {Notice} from '../Notice';
import {Typography} from '../Typography';
import {formatByteCount} from './backupText';
import {backupMessages, problemMessages} from './messages';

interface ProblemNoticeProps {
  problem: BackupProblem;
  title?: string;
}

export const ProblemNotice: FC<ProblemNoticeProps> = ({
  problem: {code, location},
  title,
}) => {
  const formatter = useFormatter();
  const {formatText, formatNumber} = formatter;
  const text = formatText(problemMessages[code], {
    archiveSize: formatByteCount(formatter, IMPORT_LIMITS.archiveByteCount),
    recordsSize: formatByteCount(formatter, IMPORT_LIMITS.recordsByteCount),
    entryCount: formatNumber(IMPORT_LIMITS.entryCount),
  });
  return (
    <Notice tone="alert" title={title} text={text}>
      {location ? (
        <Typography variant="secondary" numberOfLines={3}>
          {formatText(backupMessages.location, {location})}
        </Typography>
      ) : null}
    </Notice>
  );
};
