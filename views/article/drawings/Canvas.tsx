import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';

const VIEW_BOX_WIDTH = 320;

const styles = StyleSheet.create({canvas: {maxWidth: 420, width: '100%'}});

/** A drawing area 320 units wide and `height` units high, scaled to the page. */
export const Canvas: FC<PropsWithChildren<{height: number}>> = ({
  height,
  children,
}) => (
  <View style={styles.canvas}>
    <View style={{aspectRatio: VIEW_BOX_WIDTH / height}}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}>
        <G fill="none" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  </View>
);
