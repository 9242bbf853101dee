import type {FC} from 'react';
import {
  CORNER_RADIUS,
  createThemedStyles,
  SPACING,
  useColors,
} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {WrapRow} from './layout/Stack';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

const useThemedStyles = createThemedStyles(colors => ({
  toolbar: {alignItems: 'stretch'},
  button: {
    alignItems: 'center',
    backgroundColor: colors.actionTint,
    borderRadius: CORNER_RADIUS,
    flexGrow: 1,
    gap: 2,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: {color: colors.action, fontSize: 12, lineHeight: 16},
}));

interface ToolbarAction {
  icon: IconName;
  label: string;
  isHidden?: boolean;
  onPress: () => void;
}

export const Toolbar: FC<{actions: readonly ToolbarAction[]}> = ({actions}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  return (
    <WrapRow gap="xs" style={styles.toolbar}>
      {actions
        .filter(({isHidden}) => !isHidden)
        .map(({icon, label, onPress}) => (
          <Touchable
            key={label}
            onPress={() => onPress()}
            style={styles.button}>
            <Icon name={icon} size={22} color={colors.action} />
            <Typography variant="label" style={styles.label}>
              {label}
            </Typography>
          </Touchable>
        ))}
    </WrapRow>
  );
};
