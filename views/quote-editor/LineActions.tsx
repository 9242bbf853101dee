import type {FC} from 'react';
import {Toolbar} from '../../components/Toolbar';
import type {Id} from '../../domain/records/common';
import type {QuoteLine} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {removeLine, restoreLine} from '../../store/quotes/quoteLines';
import {selectQuote} from '../../store/quotes/quotes';
import {messages} from './messages';
import {useOfferUndo} from './useOfferUndo';

export const LineActions: FC<{quoteId: Id; line: QuoteLine}> = ({
  quoteId,
  line,
}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const dispatch = useStoreDispatch();
  const offerUndo = useOfferUndo();
  const quote = useStoreSelector(state => selectQuote(state, quoteId));
  const reference = {quoteId, lineId: line.id};
  // Catalog prices are per piece, so they cannot stand for a price per length.
  const isByLength = line.cut !== undefined;

  const removeWithUndo = (): void => {
    if (quote) {
      dispatch(removeLine(reference));
      offerUndo(messages.lineRemoved, restoreLine(quote, line.id));
    }
  };

  return (
    <Toolbar
      actions={[
        {
          icon: 'tags',
          label: formatText(messages.priceFromCatalog),
          isHidden: isByLength,
          onPress: () => openScreen('PartPicker', reference),
        },
        {
          icon: 'save',
          label: formatText(messages.saveToCatalog),
          isHidden: isByLength || line.partId !== undefined,
          onPress: () => openScreen('PartForm', {sourceLine: reference}),
        },
        {
          icon: 'delete',
          label: formatText(messages.removeLine),
          onPress: removeWithUndo,
        },
      ]}
    />
  );
};
