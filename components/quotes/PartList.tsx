import {useMemo, useState, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getPartDescription} from '../../domain/quotes/linePricing';
import type {Part} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {joinDetails} from '../../i18n/joinText';
import {formatPrice} from '../../i18n/quoteText';
import {EmptyState} from '../EmptyState';
import {SearchControl} from '../forms/SearchControl';
import {contentStyles} from '../layout/contentStyles';
import {PageList} from '../layout/PageList';
import {messages} from './messages';
import {createPartSearch, listPartDetails} from './partSearch';
import {PricedRow} from './PricedRow';

const styles = StyleSheet.create({list: {paddingTop: 0}});

interface PartListProps {
  parts: readonly Part[];
  onSelect: (part: Part) => void;
  renderBadges?: (part: Part) => ReactNode;
}

export const PartList: FC<PartListProps> = ({
  parts,
  onSelect,
  renderBadges,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const [query, setQuery] = useState('');
  const isSearching = query !== '';
  const searchParts = useMemo(
    () => (isSearching ? createPartSearch(formatter, parts) : undefined),
    [formatter, isSearching, parts],
  );
  const hasParts = parts.length > 0;

  return (
    <>
      {hasParts && (
        <View style={contentStyles.column}>
          <SearchControl
            label={formatText(messages.search)}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <PageList
        contentContainerStyle={styles.list}
        data={searchParts?.(query) ?? parts}
        keyExtractor={({id}) => id}
        renderItem={({item: part}) => (
          <PricedRow
            title={getPartDescription(part)}
            description={joinDetails(listPartDetails(formatter, part))}
            price={formatPrice(formatter, part.unitPrice, part.currency)}
            onPress={() => onSelect(part)}>
            {renderBadges?.(part)}
          </PricedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={hasParts ? 'search' : 'tool'}
            title={formatText(
              hasParts ? messages.noMatchTitle : messages.emptyTitle,
            )}
            text={formatText(
              hasParts ? messages.noMatchText : messages.emptyText,
            )}
          />
        }
      />
    </>
  );
};
