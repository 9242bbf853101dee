import {memo, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Text} from 'react-native-svg';
import type {Size} from '../../domain/photos/imageSize';
import {
  formatStrokePath,
  type Mark,
  type StrokeMark,
  type TextMark,
} from '../../domain/photos/marks';
import {layOutText} from '../../domain/photos/textLayout';
import {SVG_FONT_FAMILY} from '../../helpers/theme';
import {MARK_PAINT} from './markPaint';

const STROKE_WIDTH = 8;
const OUTLINE_WIDTH = 12;
const TEXT_OUTLINE_EM = 0.16;

const StrokeShape = memo<{mark: StrokeMark} & Size>(({mark, ...canvas}) => {
  const {fill, outline} = MARK_PAINT[mark.color];
  const path = formatStrokePath(mark, canvas);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={outline} strokeWidth={OUTLINE_WIDTH} />
      <Path d={path} stroke={fill} strokeWidth={STROKE_WIDTH} />
    </G>
  );
});

const TextShape = memo<{mark: TextMark} & Size>(({mark, ...canvas}) => {
  const {fill, outline} = MARK_PAINT[mark.color];
  const {fontSize, lines} = layOutText(mark, canvas);
  return lines.map(({text, x, y}) => {
    const textProps = {
      x,
      y,
      fontSize,
      fontFamily: SVG_FONT_FAMILY,
      fontWeight: '600',
      textAnchor: 'middle',
    } as const;
    return (
      <G key={y}>
        <Text
          {...textProps}
          fill={outline}
          stroke={outline}
          strokeLinejoin="round"
          strokeWidth={fontSize * TEXT_OUTLINE_EM}>
          {text}
        </Text>
        <Text {...textProps} fill={fill}>
          {text}
        </Text>
      </G>
    );
  });
});

interface MarkLayerProps {
  marks: readonly Mark[];
  canvas: Size;
}

/** Covers its parent, which must have the photo's shape. */
export const MarkLayer: FC<MarkLayerProps> = ({marks, canvas}) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      preserveAspectRatio="none">
      {marks.map((mark, index) =>
        mark.tool === 'text' ? (
          <TextShape key={index} mark={mark} {...canvas} />
        ) : (
          <StrokeShape key={index} mark={mark} {...canvas} />
        ),
      )}
    </Svg>
  </View>
);
