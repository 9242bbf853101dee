import {memo} from 'react';
import {Toolbar} from '../../components/Toolbar';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {quoteMessages} from '../../i18n/quoteText';

export const AddLineToolbar = memo(({quoteId}: {quoteId: Id}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  return (
    <Toolbar
      actions={[
        {
          icon: 'plus-circle',
          label: formatText(quoteMessages.fromCatalog),
          onPress: () => openScreen('PartPicker', {quoteId}),
        },
        {
          icon: 'form',
          label: formatText(quoteMessages.freeText),
          onPress: () =>
            openScreen('QuoteLineForm', {quoteId, isByLength: false}),
        },
        {
          icon: 'column-width',
          label: formatText(quoteMessages.byLength),
          onPress: () =>
            openScreen('QuoteLineForm', {quoteId, isByLength: true}),
        },
      ]}
    />
  );
});
