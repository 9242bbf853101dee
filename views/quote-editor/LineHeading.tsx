import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/icons/Icon';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import {getLineAmount} from '../../domain/quotes/totals';
import type {QuoteLine} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {SPACING, useColors} from '../../helpers/theme';
import {formatLineTitle, formatPrice} from '../../i18n/quoteText';

const styles = StyleSheet.create({
  heading: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
  text: {flex: 1},
  amount: {maxWidth: '45%'},
});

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
  const formatter = useFormatter();
  const colors = useColors();
  const amount = getLineAmount(line);
  const amountText = formatPrice(formatter, amount, currency);
  const detail = [line.note, line.supplier].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.heading}>
      <View style={styles.text}>
        <Typography variant="strong">
          {formatLineTitle(formatter, line)}
        </Typography>
        {detail ? <Typography variant="secondary">{detail}</Typography> : null}
      </View>
      <View style={styles.amount}>
        {amount === undefined ? (
          <Badge label={amountText} />
        ) : (
          <Typography variant="strong">{amountText}</Typography>
        )}
      </View>
      <Icon name={isExpanded ? 'up' : 'down'} size={16} color={colors.action} />
    </Touchable>
  );
};
