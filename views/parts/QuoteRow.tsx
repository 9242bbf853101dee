import {memo} from 'react';
import {Badge} from '../../components/Badge';
import {PricedRow} from '../../components/quotes/PricedRow';
import {getQuoteTotal} from '../../domain/quotes/totals';
import type {Quote} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {formatQuoteTitle, formatTotal} from '../../i18n/quoteText';
import {messages} from './messages';

export const QuoteRow = memo(({quote}: {quote: Quote}) => {
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const total = getQuoteTotal(quote.lines);
  const {text, detail} = formatTotal(formatter, total, quote.currency);
  return (
    <PricedRow
      title={formatQuoteTitle(formatter, quote)}
      description={formatter.formatText(messages.quoteSummary, {
        date: formatter.formatDate(quote.createdAt),
        count: quote.lines.length,
      })}
      price={total.amount === undefined ? undefined : text}
      onPress={() => openScreen('QuoteEditor', {quoteId: quote.id})}>
      {detail ? <Badge label={detail} /> : null}
    </PricedRow>
  );
});
