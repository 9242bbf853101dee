import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PageList} from '../../components/layout/PageList';
import {Typography} from '../../components/Typography';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {titleMessages} from '../../i18n/commonMessages';
import {selectBoats} from '../../store/rig/boats';
import {useStoreSelector} from '../../store/hooks';
import {selectListedQuotes} from '../../store/quotes/quotes';
import {messages} from './messages';
import {QuoteRow} from './QuoteRow';

const styles = StyleSheet.create({laterHeading: {paddingTop: SPACING.xl}});

export const QuoteList: FC<{hasBoat: boolean}> = ({hasBoat}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const quotes = useStoreSelector(selectListedQuotes);
  const boats = useStoreSelector(selectBoats);

  const emptyState = hasBoat ? (
    <EmptyState
      icon="calculator"
      title={formatText(messages.noQuotesTitle)}
      text={formatText(messages.noQuotesText)}
    />
  ) : (
    <EmptyState
      icon="calculator"
      title={formatText(messages.noBoatTitle)}
      text={formatText(messages.noBoatText)}
      action={{
        label: formatText(titleMessages.addBoat),
        onPress: () => openScreen('BoatSetup', {}),
      }}
    />
  );

  return (
    <PageList
      data={quotes}
      keyExtractor={({id}) => id}
      ListEmptyComponent={emptyState}
      renderItem={({item: quote, index}) => (
        <>
          {quote.boatId !== quotes[index - 1]?.boatId && (
            <Typography
              variant="heading"
              style={index > 0 && styles.laterHeading}>
              {boats.find(({id}) => id === quote.boatId)?.name}
            </Typography>
          )}
          <QuoteRow quote={quote} />
        </>
      )}
    />
  );
};
