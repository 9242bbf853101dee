import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {
  createThemedStyles,
  getDividerStyle,
  MIN_TARGET_SIZE,
  SPACING,
  useColors,
} from '../helpers/theme';
import {useIsCompactLayout} from '../helpers/useIsCompactLayout';
import {Icon} from './icons/Icon';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    ...getDividerStyle(colors),
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1, gap: 2},
  trailing: {alignItems: 'flex-end', maxWidth: '45%'},
}));

interface ListRowProps {
  title: string;
  description?: string;
  onPress?: () => void;
  /** Replaces the accessible name, which is otherwise all the row's text. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  /** Content inside the tap target, such as a badge. Large text moves it under the description. */
  trailing?: ReactNode;
  /** Buttons beside the tap target. They replace the chevron. */
  actions?: ReactNode;
  /** Content under the description. */
  children?: ReactNode;
}

export const ListRow: FC<ListRowProps> = ({
  title,
  description,
  onPress,
  accessibilityLabel,
  leading,
  trailing,
  actions,
  children,
}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="strong">{title}</Typography>
        {description ? (
          <Typography variant="secondary">{description}</Typography>
        ) : null}
        {isCompact && trailing}
        {children}
      </View>
      {trailing && !isCompact ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
          {!actions && (
            <Icon name="right" size={14} color={colors.secondaryText} />
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
};
