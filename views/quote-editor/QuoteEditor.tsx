import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {useIsCompactLayout} from '../../helpers/useIsCompactLayout';
import {selectBoat} from '../../store/rig/boats';
import {useStoreSelector} from '../../store/hooks';
import {selectQuote} from '../../store/quotes/quotes';
import {LineList} from './LineList';
import {messages} from './messages';
import {QuoteFooter} from './QuoteFooter';

export const QuoteEditor: FC<ScreenParams['QuoteEditor']> = ({quoteId}) => {
  const {formatText} = useFormatter();
  const quote = useStoreSelector(state => selectQuote(state, quoteId));
  const boatName = useStoreSelector(
    state => quote && selectBoat(state, quote.boatId)?.name,
  );
  // With large text, a fixed toolbar would leave little room for the lines.
  const isCompact = useIsCompactLayout();
  return (
    <Screen
      title={formatText(messages.screenTitle)}
      subtitle={boatName}
      footer={quote && <QuoteFooter quote={quote} hasToolbar={!isCompact} />}>
      {quote && <LineList quote={quote} hasToolbar={isCompact} />}
    </Screen>
  );
};
