import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, SPACING, useColors} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  box: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: 4,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  checkedBox: {backgroundColor: colors.action, borderColor: colors.action},
  text: {flexGrow: 1, flexShrink: 1},
}));

export interface CheckboxControlProps {
  label: string;
  description?: string;
  accessibilityLabel?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  trailing?: ReactNode;
}

/** The whole row is the target. Inside a form, use `CheckboxField`. */
export const CheckboxControl: FC<CheckboxControlProps> = ({
  label,
  description,
  accessibilityLabel,
  checked,
  onChange,
  trailing,
}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={accessibilityLabel}
      onPress={() => onChange(!checked)}
      style={styles.row}>
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon name="check" size={17} color={colors.onAction} />}
      </View>
      <View style={styles.text}>
        <Typography>{label}</Typography>
        {description ? (
          <Typography variant="secondary">{description}</Typography>
        ) : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
    </Touchable>
  );
};
