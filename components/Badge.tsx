import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, useColors} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Typography} from './Typography';

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: 4,
    flexDirection: 'row',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  label: {flexShrink: 1},
});

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** Defaults to the alert colors. */
  colors?: {tint: string; text: string};
}

export const Badge: FC<BadgeProps> = ({label, icon, colors}) => {
  const {alert, alertTint} = useColors();
  const {tint, text} = colors ?? {tint: alertTint, text: alert};
  return (
    <View style={[styles.badge, {backgroundColor: tint}]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Typography variant="label" color={text} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
};
