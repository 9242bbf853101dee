import type {FC} from 'react';
import {
  COMPACT_TARGET_SIZE,
  CORNER_RADIUS,
  createThemedStyles,
  SPACING,
  useColors,
} from '../../helpers/theme';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';

const useThemedStyles = createThemedStyles(colors => ({
  chip: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: COMPACT_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  checked: {backgroundColor: colors.action, borderColor: colors.action},
}));

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

export const Chip: FC<ChipProps> = ({label, role, checked, onPress}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.chip, checked && styles.checked]}>
      <Typography color={checked ? colors.onAction : colors.text}>
        {label}
      </Typography>
    </Touchable>
  );
};
