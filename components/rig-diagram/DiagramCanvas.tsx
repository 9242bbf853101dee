import {useMemo, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {formatViewpointTitle} from '../../documents/diagram/diagramText';
import {drawDiagram} from '../../documents/diagram/drawDiagram';
import {
  findNearestComponents,
  listTapTargets,
  type TapTarget,
} from '../../domain/diagram/hitTest';
import {
  DIAGRAM_WIDTH,
  MARKER_RADIUS,
  type Diagram,
  type Viewpoint,
} from '../../domain/diagram/types';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {Drawing} from '../Drawing';
import {messages} from './messages';
import {
  appendStatus,
  formatGroupName,
  type RigConditions,
} from './rigConditions';

const MAX_TAP_DRIFT = 10;

const styles = StyleSheet.create({
  canvas: {alignSelf: 'center', maxWidth: 480, width: '100%'},
  focusTarget: {
    height: 2 * MARKER_RADIUS,
    margin: -MARKER_RADIUS,
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
  },
});

interface DiagramCanvasProps extends RigConditions {
  diagram: Diagram;
  viewpoint: Viewpoint;
  /** Receives every component that the tapped line or marker stands for. */
  onSelect: (components: Component[]) => void;
}

export const DiagramCanvas: FC<DiagramCanvasProps> = ({
  diagram,
  viewpoint,
  onSelect,
  ...conditions
}) => {
  const {rig, conditionsById, pendingDefectIds} = conditions;
  const formatter = useFormatter();
  const colors = useColors();
  const [scale, setScale] = useState(1);
  const elements = useMemo(
    () =>
      drawDiagram(diagram, {
        conditionsById,
        pendingDefectIds,
        colors,
        formatter,
      }),
    [colors, conditionsById, diagram, formatter, pendingDefectIds],
  );

  // Android hit-tests only a path's own stroke, so one gesture covers the canvas.
  const tapGesture = Gesture.Tap()
    .maxDistance(MAX_TAP_DRIFT)
    .runOnJS(true)
    .onStart(({x, y}) =>
      onSelect(findNearestComponents(diagram, {x: x / scale, y: y / scale})),
    );

  const formatTargetName = ({components, stays}: TapTarget): string => {
    const name =
      stays.length > 0
        ? formatter.formatText(messages.fittings, {
            name: formatGroupName(formatter, stays, rig),
          })
        : formatGroupName(formatter, components, rig);
    return appendStatus(formatter, name, components, conditions);
  };
  // The mast chips lead a screen reader from the overview to each close-up.
  const targets = viewpoint.kind === 'overview' ? [] : listTapTargets(diagram);

  return (
    <View style={styles.canvas}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({nativeEvent}) =>
            setScale(nativeEvent.layout.width / DIAGRAM_WIDTH)
          }
          style={{aspectRatio: DIAGRAM_WIDTH / diagram.height}}>
          <View
            accessible
            role="img"
            aria-label={formatViewpointTitle(formatter, viewpoint, rig)}
            style={StyleSheet.absoluteFill}>
            <Drawing
              elements={elements}
              width={DIAGRAM_WIDTH}
              height={diagram.height}
            />
          </View>
          {targets.map(target => (
            <View
              key={target.components[0]?.id}
              accessible
              role="button"
              aria-label={formatTargetName(target)}
              // VoiceOver sends a tap, and TalkBack the `activate` action.
              onAccessibilityTap={() => onSelect(target.components)}
              accessibilityActions={[{name: 'activate'}]}
              onAccessibilityAction={() => onSelect(target.components)}
              style={[
                styles.focusTarget,
                {left: target.center.x * scale, top: target.center.y * scale},
              ]}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
};
