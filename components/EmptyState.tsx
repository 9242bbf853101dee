import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, useColors} from '../helpers/theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './icons/Icon';
import {Typography} from './Typography';

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: {maxWidth: 360, textAlign: 'center'},
  action: {marginTop: SPACING.sm, paddingHorizontal: SPACING.xl},
});

interface EmptyStateProps {
  title: string;
  text: string;
  icon?: IconName;
  illustration?: ReactNode;
  action?: ButtonProps;
}

export const EmptyState: FC<EmptyStateProps> = ({
  title,
  text,
  icon,
  illustration,
  action,
}) => {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <Icon name={icon} size={44} color={colors.action} />}
      <Typography variant="heading" style={styles.text}>
        {title}
      </Typography>
      <Typography color={colors.secondaryText} style={styles.text}>
        {text}
      </Typography>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
};
