import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CORNER_RADIUS, SPACING, useColors} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {Icon} from './icons/Icon';
import {Typography} from './Typography';

const styles = StyleSheet.create({
  notice: {
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  content: {flex: 1, gap: SPACING.xs},
});

interface NoticeProps {
  text: string;
  title?: string;
  tone?: 'info' | 'alert';
  children?: ReactNode;
}

export const Notice: FC<NoticeProps> = ({
  text,
  title,
  tone = 'info',
  children,
}) => {
  const colors = useColors();
  const isAlert = tone === 'alert';
  useAnnouncement(isAlert ? text : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        {backgroundColor: isAlert ? colors.alertTint : colors.actionTint},
      ]}>
      <Icon
        name={isAlert ? 'exclamation-circle' : 'info-circle'}
        color={isAlert ? colors.alert : colors.action}
      />
      <View style={styles.content}>
        {title ? <Typography variant="strong">{title}</Typography> : null}
        <Typography>{text}</Typography>
        {children}
      </View>
    </View>
  );
};
