import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACING} from '../../helpers/theme';

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap'},
});

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export const Stack: FC<StackProps> = ({gap = 'md', style, ...viewProps}) => (
  <View style={[{gap: SPACING[gap]}, style]} {...viewProps} />
);

/** A horizontal stack that wraps on narrow screens and with large text. */
export const WrapRow: FC<StackProps> = ({gap = 'sm', style, ...viewProps}) => (
  <Stack gap={gap} style={[styles.row, style]} {...viewProps} />
);
