import type {Id} from '../domain/records/common';
import type {Result} from '../domain/result';
import {formatQuoteError} from '../i18n/quoteText';
import {useStoreDispatch} from '../store/hooks';
import type {QuoteError} from '../store/quotes/quotes';
import type {AppThunk} from '../store/types';
import {useFormatter, useShowToast} from './services';

type RunQuoteAction = (
  thunk: AppThunk<Result<Id, QuoteError>>,
) => Id | undefined;

/** Dispatches a part or quote thunk. A failure shows a toast and returns undefined. */
export const useQuoteAction = (): RunQuoteAction => {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const showToast = useShowToast();
  return thunk => {
    const result = dispatch(thunk);
    if (result.ok) {
      return result.value;
    }
    showToast({text: formatQuoteError(formatter, result.error)});
    return undefined;
  };
};
