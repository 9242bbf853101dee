import type {FC} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/icons/Icon';
import {WrapRow} from '../../components/layout/Stack';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import {getLineAmount} from '../../domain/quotes/totals';
import type {QuoteLine} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {
  CORNER_RADIUS,
  createThemedStyles,
  SPACING,
  useColors,
} from '../../helpers/theme';
import {useIsCompactLayout} from '../../helpers/useIsCompactLayout';
import {joinDetails} from '../../i18n/joinText';
import {formatLineTitle, formatPrice} from '../../i18n/quoteText';

const useThemedStyles = createThemedStyles(colors => ({
  heading: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  summary: {flex: 1},
  text: {flexBasis: '55%', flexGrow: 1},
  compactText: {width: '100%'},
}));

interface LineHeadingProps {
  line: QuoteLine;
  currency: string;
  isExpanded: boolean;
  onPress: () => void;
}

export const LineHeading: FC<LineHeadingProps> = ({
  line,
  currency,
  isExpanded,
  onPress,
}) => {
  const styles = useThemedStyles();
  const formatter = useFormatter();
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const amount = getLineAmount(line);
  const amountText = formatPrice(formatter, amount, currency);
  const detail = joinDetails([line.note, line.supplier]);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.heading}>
      <WrapRow style={styles.summary}>
        <View style={isCompact ? styles.compactText : styles.text}>
          <Typography variant="strong">
            {formatLineTitle(formatter, line)}
          </Typography>
          {detail ? (
            <Typography variant="secondary">{detail}</Typography>
          ) : null}
        </View>
        <View>
          {amount === undefined ? (
            <Badge label={amountText} />
          ) : (
            <Typography variant="strong">{amountText}</Typography>
          )}
        </View>
      </WrapRow>
      <Icon name={isExpanded ? 'up' : 'down'} size={16} color={colors.action} />
    </Touchable>
  );
};
