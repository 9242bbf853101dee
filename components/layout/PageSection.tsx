import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {SPACING} from '../../helpers/theme';
import {Button, type ButtonProps} from '../Button';
import {Typography} from '../Typography';
import {Stack, WrapRow} from './Stack';

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between'},
  title: {flexShrink: 1},
  action: {paddingHorizontal: 0},
});

interface PageSectionProps {
  title: string;
  /** A link beside the title. */
  action?: ButtonProps;
  /** Between children. Omit it for rows, which have their own padding. */
  gap?: keyof typeof SPACING;
  children?: ReactNode;
}

export const PageSection: FC<PageSectionProps> = ({
  title,
  action,
  gap = 'none',
  children,
}) => (
  <Stack gap={action ? 'none' : 'sm'}>
    <WrapRow style={styles.header}>
      <Typography variant="heading" style={styles.title}>
        {title}
      </Typography>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </WrapRow>
    <Stack gap={gap}>{children}</Stack>
  </Stack>
);
