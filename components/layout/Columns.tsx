import {Children, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../helpers/theme';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.lg},
  column: {flex: 1, minWidth: 0},
});

/** Gives each child a column of equal width. */
export const Columns: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.row}>
    {Children.map(children, child => (
      <View style={styles.column}>{child}</View>
    ))}
  </View>
);
