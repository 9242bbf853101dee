import {useMemo, type FC} from 'react';
import {DocumentScreen} from '../../components/document-preview/DocumentScreen';
import type {ScreenParams} from '../../device/ports/screens';
import {createEstimateDocument} from '../../documents/quotes/estimateDocument';
import {useFormatter} from '../../helpers/services';
import {quoteMessages} from '../../i18n/quoteText';
import {selectBoat} from '../../store/rig/boats';
import {useStoreSelector} from '../../store/hooks';
import {selectQuote} from '../../store/quotes/quotes';
import {selectToday} from '../../store/runtime';

export const Estimate: FC<ScreenParams['Estimate']> = ({quoteId}) => {
  const formatter = useFormatter();
  const quote = useStoreSelector(state => selectQuote(state, quoteId));
  const boat = useStoreSelector(
    state => quote && selectBoat(state, quote.boatId),
  );
  const today = useStoreSelector(selectToday);
  const document = useMemo(
    () =>
      quote && boat && createEstimateDocument(formatter, quote, boat, today),
    [formatter, quote, boat, today],
  );
  return (
    <DocumentScreen
      title={formatter.formatText(quoteMessages.estimate)}
      document={document}
    />
  );
};
