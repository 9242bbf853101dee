import {useCallback, type FC} from 'react';
import {StyleSheet, type ListRenderItem} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PageList} from '../../components/layout/PageList';
import {Stack} from '../../components/layout/Stack';
import {getUniqueSuggestions} from '../../domain/quotes/partMatching';
import type {Quote, QuoteLine} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectSuggestionLookup} from '../../store/quotes/parts';
import {priceLinesFromParts} from '../../store/quotes/quoteLines';
import {AddLineToolbar} from './AddLineToolbar';
import {LineRow} from './LineRow';
import {messages} from './messages';
import {QuoteSettings} from './QuoteSettings';
import {TitleRow} from './TitleRow';
import {useRevealNewLine} from './useRevealNewLine';

const styles = StyleSheet.create({header: {paddingBottom: SPACING.md}});

export const LineList: FC<{quote: Quote; hasToolbar: boolean}> = ({
  quote,
  hasToolbar,
}) => {
  const {formatText} = useFormatter();
  const dispatch = useStoreDispatch();
  const {id: quoteId, currency, lines} = quote;
  const revealProps = useRevealNewLine(lines);
  const listSuggestions = useStoreSelector(state =>
    selectSuggestionLookup(state, currency),
  );
  const partIdsByLineId = getUniqueSuggestions(quote, listSuggestions);
  const suggestionCount = Object.keys(partIdsByLineId).length;

  const renderLine = useCallback<ListRenderItem<QuoteLine>>(
    ({item: line}) => (
      <LineRow
        quoteId={quoteId}
        currency={currency}
        line={line}
        suggestions={listSuggestions(line)}
      />
    ),
    [quoteId, currency, listSuggestions],
  );

  return (
    <PageList
      {...revealProps}
      data={lines}
      renderItem={renderLine}
      initialNumToRender={4}
      // Android takes the focus from a text input whose row is clipped.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <Stack gap="sm" style={styles.header}>
          <TitleRow quote={quote} />
          <QuoteSettings
            quoteId={quoteId}
            boatId={quote.boatId}
            currency={currency}
          />
          {suggestionCount > 1 && (
            <Button
              icon="tags"
              label={formatText(messages.useSuggestions, {
                count: suggestionCount,
              })}
              onPress={() =>
                dispatch(priceLinesFromParts(quoteId, partIdsByLineId))
              }
            />
          )}
        </Stack>
      }
      ListFooterComponent={
        hasToolbar ? <AddLineToolbar quoteId={quoteId} /> : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="calculator"
          title={formatText(messages.emptyTitle)}
          text={formatText(messages.emptyText)}
        />
      }
    />
  );
};
