import {memo, useState} from 'react';
import {
  InvalidFieldsContext,
  useInvalidFields,
} from '../../components/forms/invalidFields';
import {Stack} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import type {Id} from '../../domain/records/common';
import type {LineDraft, Part, QuoteLine} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {formatPrice} from '../../i18n/quoteText';
import {useStoreDispatch} from '../../store/hooks';
import {editLine} from '../../store/quotes/quoteLines';
import {LineActions} from './LineActions';
import {LineDetails} from './LineDetails';
import {LineFigures} from './LineFigures';
import {LineHeading} from './LineHeading';
import {LineSuggestion} from './LineSuggestion';
import {messages} from './messages';

const useThemedStyles = createThemedStyles(colors => ({
  row: {paddingBottom: SPACING.lg, paddingTop: SPACING.sm},
  priceRequest: {color: colors.alert},
}));

interface LineRowProps {
  quoteId: Id;
  currency: string;
  line: QuoteLine;
  suggestions: readonly Part[];
}

export const LineRow = memo(
  ({quoteId, currency, line, suggestions}: LineRowProps) => {
    const styles = useThemedStyles();
    const formatter = useFormatter();
    const dispatch = useStoreDispatch();
    const [isExpanded, setIsExpanded] = useState(false);
    const invalidFields = useInvalidFields();
    const {id: lineId, unitPrice, foreignPrice} = line;

    const saveChanges = (changes: Partial<LineDraft>): void => {
      dispatch(editLine({quoteId, lineId}, changes));
    };

    return (
      <Stack gap="sm" style={styles.row}>
        <LineHeading
          line={line}
          currency={currency}
          isExpanded={isExpanded}
          // Collapsing would lose text that is too long to be saved.
          onPress={() => setIsExpanded(!isExpanded || invalidFields.size > 0)}
        />
        {isExpanded && (
          <InvalidFieldsContext value={invalidFields}>
            <LineDetails line={line} onChange={saveChanges} />
          </InvalidFieldsContext>
        )}
        <LineFigures line={line} currency={currency} onChange={saveChanges} />
        {unitPrice === undefined && foreignPrice && (
          <Typography variant="secondary" style={styles.priceRequest}>
            {formatter.formatText(messages.foreignPrice, {
              price: formatPrice(
                formatter,
                foreignPrice.amount,
                foreignPrice.currency,
              ),
              currency,
            })}
          </Typography>
        )}
        <LineSuggestion quoteId={quoteId} lineId={lineId} parts={suggestions} />
        {isExpanded && <LineActions quoteId={quoteId} line={line} />}
      </Stack>
    );
  },
);
