import type {FC} from 'react';
import {Circle, G, Path, Text} from 'react-native-svg';
import {SVG_FONT_FAMILY, useColors} from '../../../helpers/theme';

const FONT_SIZE = 13;
const LINE_HEIGHT = 16;
const LEADER_GAP = 4;

interface LabelProps {
  /** May contain line breaks. */
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  /** The point that a leader line runs to from the anchor. */
  target?: [x: number, y: number];
}

export const Label: FC<LabelProps> = ({
  text,
  x,
  y,
  anchor = 'start',
  target,
}) => {
  const colors = useColors();
  const leaderX = anchor === 'end' ? x + LEADER_GAP : x - LEADER_GAP;
  return (
    <G>
      {target && (
        <G>
          <Path
            d={`M${leaderX} ${y - LEADER_GAP} L${target.join(' ')}`}
            stroke={colors.secondaryText}
            strokeDasharray="2 2"
          />
          <Circle cx={target[0]} cy={target[1]} r={2} fill={colors.text} />
        </G>
      )}
      {text.split('\n').map((line, index) => (
        <Text
          key={line}
          x={x}
          y={y + index * LINE_HEIGHT}
          fill={colors.text}
          fontFamily={SVG_FONT_FAMILY}
          fontSize={FONT_SIZE}
          textAnchor={anchor}>
          {line}
        </Text>
      ))}
    </G>
  );
};
