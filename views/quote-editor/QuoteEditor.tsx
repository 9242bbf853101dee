import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {selectBoat} from '../../store/boats';
import {useStoreSelector} from '../../store/hooks';
import {selectQuote} from '../../store/quotes';
import {LineList} from './LineList';
import {messages} from './messages';
import {QuoteFooter} from './QuoteFooter';

export const QuoteEditor: FC<{quoteId: Id}> = ({quoteId}) => {
  const {formatText} = useFormatter();
  const quote = useStoreSelector(state => selectQuote(state, quoteId));
  const boatName = useStoreSelector(
    state => quote && selectBoat(state, quote.boatId)?.name,
  );
  return (
    <Screen
      title={formatText(messages.screenTitle)}
      subtitle={boatName}
      footer={quote && <QuoteFooter quote={quote} />}>
      {quote && <LineList quote={quote} />}
    </Screen>
  );
};
