import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {FieldError} from '../../components/forms/FieldError';
import {IconButton} from '../../components/icons/IconButton';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import {
  isItemTooLong,
  type InsurerItemDraft,
} from '../../domain/insurerForms/insurerForm';
import {type ItemEdit} from '../../domain/insurerForms/itemEdits';
import {getNumberedTitle} from '../../domain/itemTitle';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {targetMessages} from '../../i18n/vocabulary';
import {messages} from './messages';

const styles = StyleSheet.create({section: {marginTop: SPACING.xl}});

interface ItemRowProps {
  item: InsurerItemDraft;
  startsSection: boolean;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (item: InsurerItemDraft) => void;
  onEdit: (edit: ItemEdit) => void;
}

export const ItemRow = memo(
  ({item, startsSection, isFirst, isLast, onOpen, onEdit}: ItemRowProps) => {
    const {formatText} = useFormatter();
    const title = getNumberedTitle(item);
    const targets = item.appliesTo
      .map(target => formatText(targetMessages[target]))
      .join(', ');
    return (
      <>
        {startsSection && (
          <Typography variant="heading" style={styles.section}>
            {item.section || formatText(messages.noSection)}
          </Typography>
        )}
        <ListRow
          title={title}
          description={formatText(
            targets ? messages.coverage : messages.noCoverage,
            {targets},
          )}
          onPress={() => onOpen(item)}
          actions={
            <>
              <IconButton
                icon="arrow-up"
                label={formatText(messages.moveUp, {title})}
                disabled={isFirst}
                onPress={() => onEdit({type: 'moveUp', item})}
              />
              <IconButton
                icon="arrow-down"
                label={formatText(messages.moveDown, {title})}
                disabled={isLast}
                onPress={() => onEdit({type: 'moveDown', item})}
              />
            </>
          }>
          {isItemTooLong(item) && (
            <FieldError text={formatText(messages.tooLong)} />
          )}
        </ListRow>
      </>
    );
  },
);
