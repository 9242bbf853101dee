import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {WrapRow} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import {getQuoteTotal} from '../../domain/quotes/totals';
import type {Quote} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {useKeyboard} from '../../helpers/useKeyboard';
import {commonMessages} from '../../i18n/commonMessages';
import {formatTotal, quoteMessages} from '../../i18n/quoteText';
import {AddLineToolbar} from './AddLineToolbar';

const styles = StyleSheet.create({total: {flexGrow: 1, flexShrink: 1}});

export const QuoteFooter: FC<{quote: Quote; hasToolbar: boolean}> = ({
  hasToolbar,
  quote: {id: quoteId, lines, currency},
}) => {
  const formatter = useFormatter();
  const colors = useColors();
  const {openScreen} = useNavigation();
  const {isKeyboardVisible, dismissKeyboard} = useKeyboard();
  const {label, text, detail} = formatTotal(
    formatter,
    getQuoteTotal(lines),
    currency,
  );

  // Above the keyboard there is room only for the total.
  return (
    <>
      {hasToolbar && (!isKeyboardVisible || lines.length === 0) && (
        <AddLineToolbar quoteId={quoteId} />
      )}
      {lines.length > 0 && (
        <WrapRow>
          <View
            accessible
            role="status"
            aria-live="polite"
            style={styles.total}>
            <Typography variant="label">{label}</Typography>
            <Typography variant="title" role="none">
              {text}
            </Typography>
            {detail ? (
              <Typography variant="label" color={colors.alert}>
                {detail}
              </Typography>
            ) : null}
          </View>
          {isKeyboardVisible ? (
            <Button
              variant="secondary"
              label={formatter.formatText(commonMessages.done)}
              onPress={dismissKeyboard}
            />
          ) : (
            <Button
              icon="file-pdf"
              label={formatter.formatText(quoteMessages.estimate)}
              onPress={() => openScreen('Estimate', {quoteId})}
            />
          )}
        </WrapRow>
      )}
    </>
  );
};
