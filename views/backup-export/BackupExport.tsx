import {useMemo, type FC} from 'react';
import {
  formatByteCount,
  formatLastBackup,
} from '../../components/backup/backupText';
import {ExportFooter} from '../../components/backup/ExportFooter';
import {tableMessages} from '../../components/backup/messages';
import {useFileQuery} from '../../components/backup/useFileQuery';
import {FactRow} from '../../components/FactRow';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Notice} from '../../components/Notice';
import {
  SUMMARY_TABLE_NAMES,
  type SummaryTableName,
} from '../../domain/databaseComparison';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {exportBackup} from '../../store/backup/exportBackup';
import {
  countIncompletePhotos,
  listPhotoFiles,
  sumByteCounts,
} from '../../store/backup/photoDirectories';
import {useStoreSelector} from '../../store/hooks';
import {selectSetting} from '../../store/settings';
import {messages} from './messages';

const RecordCountRow: FC<{tableName: SummaryTableName}> = ({tableName}) => {
  const {formatText, formatNumber} = useFormatter();
  const table = useStoreSelector(state => state[tableName]);
  return (
    <FactRow
      label={formatText(tableMessages[tableName])}
      value={formatNumber(Object.keys(table).length)}
    />
  );
};

export const BackupExport: FC = () => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const lastBackup = useStoreSelector(state =>
    selectSetting(state, 'lastBackup'),
  );
  const photos = useStoreSelector(state => state.photos);
  const photoFiles = useFileQuery(listPhotoFiles);
  const missingCount = useMemo(
    () => (photoFiles ? countIncompletePhotos({photos}, photoFiles) : 0),
    [photos, photoFiles],
  );

  return (
    <Screen
      title={formatText(commonMessages.exportBackup)}
      footer={
        <ExportFooter
          saveLabel={formatText(messages.save)}
          savedText={formatText(messages.saved)}
          createExport={exportBackup}
        />
      }>
      <PageScroll>
        <Notice
          title={formatLastBackup(formatter, lastBackup)}
          text={formatText(messages.introduction)}
        />
        {missingCount > 0 && (
          <Notice
            tone="alert"
            text={formatText(messages.missingPhotos, {count: missingCount})}
          />
        )}
        <PageSection title={formatText(messages.contents)}>
          {SUMMARY_TABLE_NAMES.map(tableName => (
            <RecordCountRow key={tableName} tableName={tableName} />
          ))}
          {photoFiles && photoFiles.size > 0 && (
            <FactRow
              label={formatText(messages.photoSize)}
              value={formatByteCount(
                formatter,
                sumByteCounts(photoFiles.values()),
              )}
            />
          )}
        </PageSection>
      </PageScroll>
    </Screen>
  );
};
