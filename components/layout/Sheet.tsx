import type {FC, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  SPACING,
} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {IconButton} from '../icons/IconButton';
import {Typography} from '../Typography';

const useThemedStyles = createThemedStyles(colors => ({
  backdrop: {backgroundColor: colors.backdrop, flex: 1},
  dismissArea: {flexGrow: 1},
  panel: {
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    flexShrink: 1,
    maxWidth: 560,
    width: '100%',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: {flex: 1, paddingVertical: SPACING.sm},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
}));

interface SheetProps {
  title: string;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  /** Replaces closing the sheet on Close and on a tap outside it. */
  onRequestClose?: () => void;
  children: ReactNode;
}

/** The root of every screen whose presentation is `sheet`. */
export const Sheet: FC<SheetProps> = ({
  title,
  footer,
  onRequestClose,
  children,
}) => {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const {formatText} = useFormatter();
  const {closeScreen} = useNavigation();
  const requestClose = onRequestClose ?? closeScreen;

  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={styles.backdrop}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => requestClose()}
        style={[styles.dismissArea, {minHeight: insets.top + MIN_TARGET_SIZE}]}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={[styles.panel, {paddingBottom: insets.bottom}]}>
        <View style={styles.header}>
          <Typography variant="heading" style={styles.title}>
            {title}
          </Typography>
          <IconButton
            icon="close"
            label={formatText(commonMessages.close)}
            onPress={requestClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
};
