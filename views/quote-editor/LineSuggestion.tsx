import type {FC} from 'react';
import {AttentionRow} from '../../components/AttentionRow';
import {getPartDescription} from '../../domain/quotes/linePricing';
import type {LineReference, Part} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {joinDetails} from '../../i18n/joinText';
import {formatPrice} from '../../i18n/quoteText';
import {useStoreDispatch} from '../../store/hooks';
import {priceLinesFromParts} from '../../store/quotes/quoteLines';
import {messages} from './messages';

interface LineSuggestionProps extends LineReference {
  parts: readonly Part[];
}

/** Offers the price of the one matching part, or the choice among several. */
export const LineSuggestion: FC<LineSuggestionProps> = ({
  quoteId,
  lineId,
  parts,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const colors = useColors();
  const dispatch = useStoreDispatch();
  const {openScreen} = useNavigation();
  const [part] = parts;
  if (!part) {
    return null;
  }
  const suggestion =
    parts.length > 1
      ? {
          text: formatText(messages.suggestionCount, {count: parts.length}),
          onPress: () => openScreen('PartPicker', {quoteId, lineId}),
        }
      : {
          text: formatText(messages.suggestion, {
            price: formatPrice(formatter, part.unitPrice, part.currency),
            part: joinDetails([getPartDescription(part), part.supplier]),
          }),
          onPress: () =>
            dispatch(priceLinesFromParts(quoteId, {[lineId]: part.id})),
        };
  return (
    <AttentionRow
      icon="tags"
      colors={{tint: colors.actionTint, text: colors.action}}
      {...suggestion}
    />
  );
};
