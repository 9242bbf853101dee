import {memo} from 'react';
import {ActionBar} from '../../components/layout/ActionBar';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {selectBoats} from '../../store/rig/boats';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {moveQuote} from '../../store/quotes/quoteEditing';
import {messages} from './messages';

interface QuoteSettingsProps {
  quoteId: Id;
  boatId: Id;
  currency: string;
}

export const QuoteSettings = memo(
  ({quoteId, boatId, currency}: QuoteSettingsProps) => {
    const {formatText} = useFormatter();
    const dispatch = useStoreDispatch();
    const {openScreen} = useNavigation();
    const boats = useStoreSelector(selectBoats);
    const boatName = boats.find(({id}) => id === boatId)?.name ?? '';

    const chooseBoat = (): Promise<void> =>
      openScreen('OptionPicker', {
        title: formatText(messages.boat),
        options: boats
          .filter(({archived}) => !archived)
          .map(({id, name}) => ({value: id, label: name})),
        value: boatId,
        onSelect: selectedId => dispatch(moveQuote(quoteId, selectedId)),
      });

    return (
      <ActionBar
        actions={[
          {
            label: formatText(messages.boatValue, {name: boatName}),
            onPress: chooseBoat,
          },
          {
            variant: 'secondary',
            label: formatText(messages.currencyValue, {currency}),
            onPress: () => openScreen('QuoteCurrency', {quoteId}),
          },
        ]}
      />
    );
  },
);
