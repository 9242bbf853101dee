import {memo} from 'react';
import Svg, {Path, Text} from 'react-native-svg';
import {
  PATH_DEFAULTS,
  TEXT_DEFAULTS,
  type DrawingElement,
} from '../documents/diagram/elements';
import {SVG_FONT_FAMILY} from '../helpers/theme';

interface DrawingProps {
  elements: readonly DrawingElement[];
  /** The size of the view box. The drawing scales to fill its parent. */
  width: number;
  height: number;
}

export const Drawing = memo(({elements, width, height}: DrawingProps) => (
  <Svg
    aria-hidden
    width="100%"
    height="100%"
    viewBox={`0 0 ${width} ${height}`}>
    {elements.map((element, index) =>
      element.tag === 'path' ? (
        <Path key={index} {...PATH_DEFAULTS} {...element.attributes} />
      ) : (
        <Text
          key={index}
          fontFamily={SVG_FONT_FAMILY}
          {...TEXT_DEFAULTS}
          {...element.attributes}>
          {element.text}
        </Text>
      ),
    )}
  </Svg>
));
