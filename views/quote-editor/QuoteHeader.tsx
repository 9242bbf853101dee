import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/icons/IconButton';
import {Stack, WrapRow} from '../../components/layout/Stack';
import {TEXT_LIMITS} from '../../domain/records/common';
import type {Quote} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {selectBoats} from '../../store/boats';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {moveQuote, updateQuote} from '../../store/quoteEditing';
import {GuardedText} from './GuardedText';
import {messages} from './messages';
import {useQuoteCommands} from './useQuoteCommands';

const styles = StyleSheet.create({
  titleRow: {alignItems: 'flex-end', flexDirection: 'row'},
  title: {flex: 1},
  button: {flexGrow: 1, flexShrink: 1},
});

export const QuoteHeader: FC<{quote: Quote; boatName: string}> = ({
  quote,
  boatName,
}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const dispatch = useStoreDispatch();
  const {openScreen} = useNavigation();
  const {openDuplicate, deleteWithUndo} = useQuoteCommands(quote);
  const boats = useStoreSelector(selectBoats);
  const {id: quoteId, currency} = quote;

  const chooseBoat = (): Promise<void> =>
    openScreen('OptionPicker', {
      title: formatText(messages.boat),
      options: boats
        .filter(({archived}) => !archived)
        .map(({id, name}) => ({value: id, label: name})),
      value: quote.boatId,
      onSelect: boatId => dispatch(moveQuote(quoteId, boatId)),
    });

  return (
    <Stack>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <GuardedText
            label={formatText(messages.title)}
            placeholder={formatText(messages.titlePlaceholder)}
            initialText={quote.title}
            limit={TEXT_LIMITS.title}
            onSave={text =>
              dispatch(updateQuote(quoteId, () => ({title: text.trim()})))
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
      <WrapRow>
        <Button
          variant="secondary"
          label={formatText(messages.boatValue, {name: boatName})}
          onPress={chooseBoat}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={formatText(messages.currencyValue, {currency})}
          onPress={() => openScreen('QuoteCurrency', {quoteId})}
          style={styles.button}
        />
      </WrapRow>
    </Stack>
  );
};
