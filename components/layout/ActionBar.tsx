import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../Button';
import {WrapRow} from './Stack';

const styles = StyleSheet.create({
  bar: {alignItems: 'stretch'},
  button: {flexGrow: 1, flexShrink: 1},
});

/** Buttons that share a row. The last one is primary unless it says otherwise. */
export const ActionBar: FC<{actions: readonly ButtonProps[]}> = ({actions}) => (
  <WrapRow style={styles.bar}>
    {actions.map((action, index) => (
      <Button
        key={action.label}
        variant={index === actions.length - 1 ? 'primary' : 'secondary'}
        style={styles.button}
        {...action}
      />
    ))}
  </WrapRow>
);
