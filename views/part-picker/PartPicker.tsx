import {useMemo, type FC} from 'react';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {PartList} from '../../components/quotes/PartList';
import type {ScreenParams} from '../../device/ports/screens';
import {
  isMatchingPart,
  sortByRelevance,
} from '../../domain/quotes/partMatching';
import type {Part} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {useQuoteAction} from '../../helpers/useQuoteAction';
import {quoteMessages} from '../../i18n/quoteText';
import {useStoreSelector} from '../../store/hooks';
import {selectParts} from '../../store/quotes/parts';
import {addPartLine, priceLinesFromParts} from '../../store/quotes/quoteLines';
import {selectQuote} from '../../store/quotes/quotes';
import {messages} from './messages';

export const PartPicker: FC<ScreenParams['PartPicker']> = ({
  quoteId,
  lineId,
}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const {closeScreen, openScreen} = useNavigation();
  const runQuoteAction = useQuoteAction();
  const quote = useStoreSelector(state => selectQuote(state, quoteId));
  const catalog = useStoreSelector(selectParts);
  const line = quote?.lines.find(({id}) => id === lineId);
  const spec = line?.spec;
  const parts = useMemo(
    () => (spec ? sortByRelevance(catalog, spec) : catalog),
    [catalog, spec],
  );
  const choosePart = useExclusiveCallback(async (part: Part) => {
    const thunk = lineId
      ? priceLinesFromParts(quoteId, {[lineId]: part.id})
      : addPartLine(quoteId, part.id);
    if (runQuoteAction(thunk)) {
      await closeScreen();
    }
  });

  return (
    <Screen
      title={formatText(messages.title)}
      subtitle={line?.description}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={formatText(quoteMessages.addPart)}
          onPress={() => openScreen('PartForm', {})}
        />
      }>
      {quote && (
        <PartList
          parts={parts}
          onSelect={choosePart}
          renderBadges={part => (
            <>
              {spec && isMatchingPart(part, spec) && (
                <Badge
                  label={formatText(messages.matching)}
                  colors={{tint: colors.actionTint, text: colors.action}}
                />
              )}
              {part.currency !== quote.currency && (
                <Badge
                  label={formatText(messages.otherCurrency, {
                    currency: quote.currency,
                  })}
                />
              )}
            </>
          )}
        />
      )}
    </Screen>
  );
};
