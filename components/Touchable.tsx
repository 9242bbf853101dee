import type {FC} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TARGET_SIZE} from '../helpers/theme';

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target with press feedback. */
export const Touchable: FC<TouchableProps> = ({style, ...pressableProps}) => (
  <Pressable
    role="button"
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);
