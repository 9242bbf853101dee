import {useState, type FC} from 'react';
import {ExportFooter} from '../../components/backup/ExportFooter';
import {backupMessages} from '../../components/backup/messages';
import {createOptions} from '../../components/forms/option';
import {RadioControl} from '../../components/forms/RadioControl';
import {PageScroll} from '../../components/layout/PageScroll';
import {Screen} from '../../components/layout/Screen';
import {Notice} from '../../components/Notice';
import {exportCsv} from '../../documents/csv/exportCsv';
import {useFormatter} from '../../helpers/services';
import {exportRecords} from '../../store/backup/exportBackup';
import {contentMessages, descriptionMessages, messages} from './messages';

const CONTENTS = ['components', 'results', 'readings', 'records'] as const;
type Content = (typeof CONTENTS)[number];

export const DataExport: FC = () => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const [content, setContent] = useState<Content>('components');
  return (
    <Screen
      title={formatText(backupMessages.exportData)}
      footer={
        <ExportFooter
          key={content}
          saveLabel={formatText(messages.save)}
          savedText={formatText(messages.saved)}
          createExport={options =>
            content === 'records'
              ? exportRecords(options)
              : exportCsv(content, formatter, options)
          }
        />
      }>
      <PageScroll>
        <RadioControl
          label={formatText(messages.content)}
          options={createOptions(formatter, CONTENTS, contentMessages)}
          value={content}
          onChange={setContent}
        />
        <Notice text={formatText(descriptionMessages[content])} />
      </PageScroll>
    </Screen>
  );
};
