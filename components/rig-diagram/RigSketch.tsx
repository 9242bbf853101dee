import {useMemo, type FC} from 'react';
import {View} from 'react-native';
import {createPath} from '../../documents/diagram/elements';
import {drawScenery} from '../../documents/diagram/scenery';
import {getWholeBoatViewpoint} from '../../domain/diagram/diagram';
import {formatPolyline} from '../../domain/diagram/geometry';
import {createSideScene} from '../../domain/diagram/sideScene';
import {DIAGRAM_WIDTH, listLinePoints} from '../../domain/diagram/types';
import type {Rig} from '../../domain/records/inspection';
import {useColors} from '../../helpers/theme';
import {Drawing} from '../Drawing';

// At this size the sails are what tells one rig from another.
const SAIL_OPACITY = 0.24;

/** A decorative side view, with no labels and no conditions. */
export const RigSketch: FC<{rig: Rig; height: number}> = ({rig, height}) => {
  const colors = useColors();
  const drawing = useMemo(() => {
    const scene = createSideScene(rig, getWholeBoatViewpoint(rig));
    // Keeps the stays a hairline wide at any size.
    const strokeWidth = (0.6 * scene.height) / height;
    const stays = scene.lines.map(line =>
      createPath(formatPolyline(listLinePoints(line)), {
        stroke: colors.action,
        strokeWidth,
      }),
    );
    const scenery = drawScenery(scene.shapes, colors, SAIL_OPACITY);
    return {elements: [...scenery, ...stays], height: scene.height};
  }, [colors, height, rig]);

  return (
    <View style={{height}}>
      <Drawing width={DIAGRAM_WIDTH} {...drawing} />
    </View>
  );
};
