import {useSyncExternalStore, type FC} from 'react';
import {View} from 'react-native';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  SPACING,
  useColors,
} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {IconButton} from '../icons/IconButton';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {messages} from './messages';

const useThemedStyles = createThemedStyles(colors => ({
  container: {
    alignItems: 'center',
    bottom: SPACING.sm,
    left: SPACING.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.sm,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: SPACING.lg,
    width: '100%',
  },
  text: {color: colors.background, flex: 1, paddingVertical: SPACING.md},
  action: {justifyContent: 'center', paddingLeft: SPACING.md},
  actionLabel: {color: colors.background, textDecorationLine: 'underline'},
}));

/** Every screen has one. Only the visible screen's renders the shared toast. */
export const ToastHost: FC = () => {
  const styles = useThemedStyles();
  const colors = useColors();
  const {toasts, formatter} = useServices();
  const isVisible = useIsScreenVisible();
  const toast = useSyncExternalStore(toasts.subscribe, () =>
    isVisible ? toasts.getToast() : undefined,
  );
  useAnnouncement(toast?.text);

  if (!toast) {
    return null;
  }

  const hideToast = (): void => toasts.setToast(undefined);
  const runAction = (): void => {
    hideToast();
    toast.action?.onPress();
  };

  return (
    <View style={styles.container}>
      <View role="alert" style={styles.toast}>
        <Typography style={styles.text}>{toast.text}</Typography>
        {toast.action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Typography variant="strong" style={styles.actionLabel}>
              {toast.action.label}
            </Typography>
          </Touchable>
        )}
        <IconButton
          icon="close"
          label={formatter.formatText(messages.dismiss)}
          color={colors.background}
          onPress={hideToast}
        />
      </View>
    </View>
  );
};
