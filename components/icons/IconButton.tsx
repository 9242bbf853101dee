import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../helpers/theme';
import {Touchable} from '../Touchable';
import {Icon, type IconName} from './Icon';

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  color?: string;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  disabled,
  color,
}) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}>
      <Icon name={icon} size={22} color={color ?? colors.action} />
    </Touchable>
  );
};
