import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import type {FC} from 'react';
import {useColors} from '../../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: screen readers skip it. */
export const Icon: FC<IconProps> = ({name, size = 20, color}) => {
  const colors = useColors();
  return (
    <IconOutline
      aria-hidden
      allowFontScaling={false}
      name={name}
      size={size}
      color={color ?? colors.text}
    />
  );
};
