import {useFormatter, useShowToast} from '../../helpers/services';
import {useQuoteAction} from '../../helpers/useQuoteAction';
import {commonMessages} from '../../i18n/commonMessages';
import type {Message} from '../../i18n/createMessages';
import type {QuoteResult} from '../../store/quotes/quoteEditing';
import type {AppThunk} from '../../store/types';

type OfferUndo = (message: Message, undoThunk: AppThunk<QuoteResult>) => void;

export const useOfferUndo = (): OfferUndo => {
  const {formatText} = useFormatter();
  const showToast = useShowToast();
  const runQuoteAction = useQuoteAction();
  return (message, undoThunk) =>
    showToast({
      text: formatText(message),
      action: {
        label: formatText(commonMessages.undo),
        onPress: () => runQuoteAction(undoThunk),
      },
    });
};
