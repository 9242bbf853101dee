import type {FC} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import UiButton from 'react-native-ui-lib/button';
import type {Colors} from '../helpers/palette';
import {
  CORNER_RADIUS,
  MIN_TARGET_SIZE,
  SPACING,
  useColors,
} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Typography} from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Distinguishes buttons that share a label. It should contain the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  fill: string;
  border: string;
  content: string;
}

const getButtonColors = (
  colors: Colors,
): Record<ButtonVariant, ButtonColors> => ({
  primary: {
    fill: colors.action,
    border: colors.action,
    content: colors.onAction,
  },
  secondary: {
    fill: 'transparent',
    border: colors.action,
    content: colors.action,
  },
  destructive: {
    fill: 'transparent',
    border: colors.alert,
    content: colors.alert,
  },
  link: {fill: 'transparent', border: 'transparent', content: colors.action},
});

const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  disabled: {opacity: 0.4},
  label: {flexShrink: 1, textAlign: 'center'},
});

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  accessibilityLabel,
  style,
}) => {
  const {fill, border, content} = getButtonColors(useColors())[variant];
  return (
    <UiButton
      accessibilityLabel={accessibilityLabel ?? label}
      borderRadius={CORNER_RADIUS}
      disabled={disabled}
      hitSlop={0}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: fill, borderColor: border},
        disabled && styles.disabled,
        style,
      ]}>
      {icon && <Icon name={icon} size={18} color={content} />}
      <Typography variant="strong" color={content} style={styles.label}>
        {label}
      </Typography>
    </UiButton>
  );
};
