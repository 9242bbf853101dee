import type {FC} from 'react';
import {View} from 'react-native';
import {createThemedStyles, getDividerStyle, SPACING} from '../helpers/theme';
import {Typography} from './Typography';

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    ...getDividerStyle(colors),
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: {flex: 2},
  value: {flex: 3},
}));

export const FactRow: FC<{label: string; value: string}> = ({label, value}) => {
  const styles = useThemedStyles();
  return (
    <View accessible style={styles.row}>
      <Typography variant="secondary" style={styles.label}>
        {label}
      </Typography>
      <Typography style={styles.value}>{value}</Typography>
    </View>
  );
};
