import type {FC} from 'react';
import {IconButton} from '../../components/icons/IconButton';
import {PageList} from '../../components/layout/PageList';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useFormatter} from '../../helpers/services';
import {messages} from './messages';

interface UnusedLineListProps {
  lines: string[];
  onAdd: (line: string) => void;
}

export const UnusedLineList: FC<UnusedLineListProps> = ({lines, onAdd}) => {
  const {formatText} = useFormatter();
  return (
    <PageList
      data={lines}
      keyExtractor={line => line}
      ListHeaderComponent={<Notice text={formatText(messages.unusedHint)} />}
      renderItem={({item: line}) => (
        <ListRow
          title={line}
          actions={
            <IconButton
              icon="plus"
              label={formatText(messages.addLine, {text: line})}
              onPress={() => onAdd(line)}
            />
          }
        />
      )}
    />
  );
};
