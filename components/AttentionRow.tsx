import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {COMPACT_TARGET_SIZE, CORNER_RADIUS, SPACING} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: COMPACT_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: {flex: 1},
  action: {textDecorationLine: 'underline'},
});

interface AttentionRowProps {
  icon: IconName;
  text: string;
  colors: {tint: string; text: string};
  /** Replaces the chevron. */
  actionLabel?: string;
  onPress: () => void;
}

export const AttentionRow: FC<AttentionRowProps> = ({
  icon,
  text,
  colors,
  actionLabel,
  onPress,
}) => (
  <Touchable
    onPress={() => onPress()}
    style={[styles.row, {backgroundColor: colors.tint}]}>
    <Icon name={icon} size={18} color={colors.text} />
    <Typography variant="label" color={colors.text} style={styles.text}>
      {text}
    </Typography>
    {actionLabel ? (
      <Typography variant="label" color={colors.text} style={styles.action}>
        {actionLabel}
      </Typography>
    ) : (
      <Icon name="right" size={14} color={colors.text} />
    )}
  </Touchable>
);
