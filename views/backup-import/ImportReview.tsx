import {memo} from 'react';
import {formatDateAndTime} from '../../components/backup/backupText';
import {tableMessages} from '../../components/backup/messages';
import {FactRow} from '../../components/FactRow';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {Typography} from '../../components/Typography';
import {
  compareDatabases,
  hasRecordsAfter,
} from '../../domain/databaseComparison';
import {hasOwnerRecords} from '../../domain/tables';
import {useFormatter} from '../../helpers/services';
import type {StagedImport} from '../../store/backup/stageImport';
import {selectIsDatabaseLoaded} from '../../store/runtime';
import type {RootState} from '../../store/types';
import {ComparisonTable} from './ComparisonTable';
import {messages} from './messages';

interface ImportReviewProps {
  staged: StagedImport;
  current: RootState;
}

/** Memoized: it scans every record, and progress updates re-render its parent. */
export const ImportReview = memo<ImportReviewProps>(({staged, current}) => {
  const formatter = useFormatter();
  const {formatText, formatNumber} = formatter;
  const {database, createdAt, missingPhotoCount} = staged;
  const comparisons = compareDatabases(current, database).filter(
    ({currentCount, incomingCount}) => currentCount + incomingCount > 0,
  );
  const boatNames = Object.values(database.boats).map(({name}) => name);

  return (
    <>
      <Stack gap="xs">
        <Typography variant="heading">
          {formatText(messages.heading, {
            date: formatDateAndTime(formatter, createdAt),
          })}
        </Typography>
        <Typography>
          {boatNames.sort().join(', ') || formatText(messages.noBoats)}
        </Typography>
      </Stack>
      {hasRecordsAfter(current, createdAt) && (
        <Notice
          tone="alert"
          title={formatText(messages.olderTitle)}
          text={formatText(messages.olderText)}
        />
      )}
      {!selectIsDatabaseLoaded(current) && (
        <Notice text={formatText(messages.recoveryHint)} />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          tone="alert"
          text={formatText(messages.missingPhotos, {count: missingPhotoCount})}
        />
      )}
      {hasOwnerRecords(current) ? (
        <>
          <ComparisonTable comparisons={comparisons} />
          <Notice text={formatText(messages.undoHint)} />
        </>
      ) : (
        <Stack gap="none">
          {comparisons.map(({tableName, incomingCount}) => (
            <FactRow
              key={tableName}
              label={formatText(tableMessages[tableName])}
              value={formatNumber(incomingCount)}
            />
          ))}
        </Stack>
      )}
    </>
  );
});
