import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenTitle} from '../../helpers/navigation';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {contentStyles} from './contentStyles';
import {KeyboardSafeArea} from './KeyboardSafeArea';
import {NotSavedBanner} from './NotSavedBanner';
import {ToastHost} from './ToastHost';

const useThemedStyles = createThemedStyles(colors => ({
  screen: {backgroundColor: colors.background, flex: 1},
  body: {flex: 1},
  footer: {
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footerContent: {gap: SPACING.sm, paddingVertical: SPACING.sm},
}));

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The root of every tab and page. */
export const Screen: FC<ScreenProps> = ({
  title,
  subtitle,
  footer,
  children,
}) => {
  const styles = useThemedStyles();
  useScreenTitle(title, subtitle);
  return (
    <View style={styles.screen}>
      <KeyboardSafeArea>
        <NotSavedBanner />
        <View style={styles.body}>
          {children}
          <ToastHost />
        </View>
        {footer ? (
          <View style={styles.footer}>
            <View style={[contentStyles.column, styles.footerContent]}>
              {footer}
            </View>
          </View>
        ) : null}
      </KeyboardSafeArea>
    </View>
  );
};
