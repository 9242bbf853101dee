import {useState, type FC} from 'react';
import {View} from 'react-native';
import {contentStyles} from '../../components/layout/contentStyles';
import {Screen} from '../../components/layout/Screen';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {ItemList} from './ItemList';
import {messages} from './messages';
import {ReviewFooter} from './ReviewFooter';
import {ReviewHeader} from './ReviewHeader';
import {UnusedLineList} from './UnusedLineList';
import type {FormEditor} from './useFormEditor';

export const FormReview: FC<{editor: FormEditor; formId?: Id}> = ({
  editor,
  formId,
}) => {
  const {formatText} = useFormatter();
  const [tab, setTab] = useState<'items' | 'unusedLines'>('items');
  const {items, unusedLines} = editor;
  const hasUnusedLines = unusedLines.length > 0;

  return (
    <Screen
      title={formatText(messages.reviewTitle)}
      footer={<ReviewFooter editor={editor} formId={formId} />}>
      {hasUnusedLines && (
        <View style={contentStyles.column}>
          <SegmentedTabs
            value={tab}
            onChange={setTab}
            options={[
              {
                value: 'items',
                label: formatText(messages.itemCount, {count: items.length}),
              },
              {
                value: 'unusedLines',
                label: formatText(messages.unusedCount, {
                  count: unusedLines.length,
                }),
              },
            ]}
          />
        </View>
      )}
      {hasUnusedLines && tab === 'unusedLines' ? (
        <UnusedLineList lines={unusedLines} onAdd={editor.addUnusedLine} />
      ) : (
        <ItemList
          editor={editor}
          header={<ReviewHeader editor={editor} formId={formId} />}
        />
      )}
    </Screen>
  );
};
