import type {FC} from 'react';
import {ActionBar} from '../../components/layout/ActionBar';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {useQuoteAction} from '../../helpers/useQuoteAction';
import {quoteMessages} from '../../i18n/quoteText';
import {createQuote} from '../../store/quotes/quoteEditing';
import {messages} from './messages';

export const NewQuoteActions: FC<{boatId: Id}> = ({boatId}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const runQuoteAction = useQuoteAction();

  const startQuote = useExclusiveCallback(async () => {
    const quoteId = runQuoteAction(createQuote({boatId, title: ''}));
    if (quoteId) {
      await openScreen('QuoteEditor', {quoteId});
    }
  });

  return (
    <ActionBar
      actions={[
        {
          label: formatText(quoteMessages.quoteReplacements),
          onPress: () => openScreen('QuoteReplacements', {boatId}),
        },
        {label: formatText(messages.newQuote), onPress: startQuote},
      ]}
    />
  );
};
