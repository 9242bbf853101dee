import type {FC} from 'react';
import {Text, type TextProps} from 'react-native';
import {createThemedStyles} from '../helpers/theme';

const useThemedStyles = createThemedStyles(colors => ({
  title: {color: colors.text, fontSize: 22, fontWeight: '700', lineHeight: 28},
  heading: {
    color: colors.text,
    fontSize: 18,
    fontWeight: '700',
    lineHeight: 24,
  },
  strong: {color: colors.text, fontSize: 16, fontWeight: '600', lineHeight: 22},
  body: {color: colors.text, fontSize: 16, lineHeight: 23},
  secondary: {color: colors.secondaryText, fontSize: 14, lineHeight: 20},
  label: {
    color: colors.secondaryText,
    fontSize: 14,
    fontWeight: '600',
    lineHeight: 20,
  },
}));

interface TypographyProps extends TextProps {
  variant?: keyof ReturnType<typeof useThemedStyles>;
  color?: string;
}

export const Typography: FC<TypographyProps> = ({
  variant = 'body',
  color,
  style,
  ...textProps
}) => {
  const styles = useThemedStyles();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      style={[styles[variant], color !== undefined && {color}, style]}
      {...textProps}
    />
  );
};
