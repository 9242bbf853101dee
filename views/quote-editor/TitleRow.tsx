import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {TEXT_LIMITS} from '../../domain/records/common';
import type {Quote} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {useStoreDispatch} from '../../store/hooks';
import {updateQuote} from '../../store/quotes/quoteEditing';
import {GuardedText} from './GuardedText';
import {messages} from './messages';
import {useQuoteCommands} from './useQuoteCommands';

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', flexDirection: 'row'},
  title: {flex: 1},
});

export const TitleRow: FC<{quote: Quote}> = ({quote}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const dispatch = useStoreDispatch();
  const {openDuplicate, deleteWithUndo} = useQuoteCommands(quote);
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <GuardedText
          label={formatText(messages.title)}
          placeholder={formatText(messages.titlePlaceholder)}
          initialText={quote.title}
          limit={TEXT_LIMITS.title}
          onSave={text =>
            dispatch(updateQuote(quote.id, () => ({title: text.trim()})))
          }
        />
      </View>
      <IconButton
        icon="copy"
        label={formatText(messages.duplicateQuote)}
        onPress={openDuplicate}
      />
      <IconButton
        icon="delete"
        label={formatText(messages.deleteQuote)}
        color={colors.alert}
        onPress={deleteWithUndo}
      />
    </View>
  );
};
