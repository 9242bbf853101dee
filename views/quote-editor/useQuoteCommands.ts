import {TEXT_LIMITS} from '../../domain/records/common';
import type {Quote} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {useQuoteAction} from '../../helpers/useQuoteAction';
import {formatQuoteTitle} from '../../i18n/quoteText';
import {useStoreDispatch} from '../../store/hooks';
import {
  createQuote,
  deleteQuote,
  saveQuote,
} from '../../store/quotes/quoteEditing';
import {messages} from './messages';
import {useOfferUndo} from './useOfferUndo';

interface QuoteCommands {
  openDuplicate: () => Promise<void>;
  deleteWithUndo: () => Promise<void>;
}

export const useQuoteCommands = (quote: Quote): QuoteCommands => {
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const {closeScreen, replaceScreen} = useNavigation();
  const runQuoteAction = useQuoteAction();
  const offerUndo = useOfferUndo();
  const showToast = useShowToast();

  const openDuplicate = useExclusiveCallback(async () => {
    const copyTitle = formatter.formatText(messages.copyTitle, {
      title: formatQuoteTitle(formatter, quote),
    });
    const title =
      copyTitle.length > TEXT_LIMITS.title ? quote.title : copyTitle;
    const quoteId = runQuoteAction(createQuote({...quote, title}));
    if (quoteId) {
      await replaceScreen('QuoteEditor', {quoteId});
      showToast({text: formatter.formatText(messages.duplicated)});
    }
  });

  const deleteWithUndo = useExclusiveCallback(async () => {
    await closeScreen();
    dispatch(deleteQuote(quote.id));
    offerUndo(messages.deleted, saveQuote(quote));
  });

  return {openDuplicate, deleteWithUndo};
};
