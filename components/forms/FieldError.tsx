import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, useColors} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {Icon} from '../icons/Icon';
import {Typography} from '../Typography';

const styles = StyleSheet.create({
  error: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
  text: {flex: 1},
});

export const FieldError: FC<{text: string}> = ({text}) => {
  const colors = useColors();
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="exclamation-circle" size={15} color={colors.alert} />
      <Typography variant="label" color={colors.alert} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
};
