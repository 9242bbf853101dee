import {isStay} from '../componentKinds';
import type {Mast} from '../records/boat';
import {SIDES, type ComponentRole, type Side} from '../records/component';
import type {Rig} from '../records/inspection';
import {spreadValues} from './geometry';
import {drawHullFromAstern, listHullLines} from './hullShapes';
import {
  createMastFrame,
  drawMast,
  drawSpar,
  placeRigging,
  type MastFrame,
  type Placement,
} from './mastFrame';
import {DIAGRAM_WIDTH, MARKER_SPACING, WATER_DEPTH, type Scene} from './types';

const MAST_BASE = {x: DIAGRAM_WIDTH / 2, y: 312};
const MAST_LINE = {start: MAST_BASE, end: {x: MAST_BASE.x, y: 16}};
const WATERLINE_Y = 342;
// The beam is exaggerated, so that a thumb can tell the shrouds apart.
const HALF_BEAM = 92;
const SPREADER_LENGTH = 64;
const CAPTION_OFFSET = 118;

/** Seen from astern, port is on the left. */
const X_DIRECTIONS: Record<Side, number> = {port: -1, center: 0, starboard: 1};

const DECK_OFFSETS: Partial<Record<ComponentRole, number>> = {
  backstay: 17,
  forwardLower: 33,
  mastChainplate: 40,
  singleLower: 46,
  aftLower: 53,
  capShroud: 72,
  runner: 88,
};

const createFrame = (rig: Rig, mast: Mast, side: Side): MastFrame =>
  createMastFrame(
    mast,
    rig.boat.rigType,
    MAST_LINE,
    SPREADER_LENGTH * X_DIRECTIONS[side],
  );

const listPlacements = (rig: Rig, mast: Mast, side: Side): Placement[] => {
  const frame = createFrame(rig, mast, side);
  const components = rig.components.filter(
    component =>
      component.mastId === mast.id &&
      component.side === side &&
      // The mast hides the stays on the centerline.
      !(side === 'center' && isStay(component)),
  );
  const preferredOffsets = new Map(
    components.flatMap(({id, role}): [string, number][] => {
      const offset = DECK_OFFSETS[role];
      return offset === undefined ? [] : [[id, offset]];
    }),
  );
  const offsets = spreadValues(preferredOffsets, MARKER_SPACING, HALF_BEAM);
  return components.map(component => {
    const offset = offsets.get(component.id);
    const hullPoint =
      offset === undefined
        ? undefined
        : {x: MAST_BASE.x + offset * X_DIRECTIONS[side], y: MAST_BASE.y};
    return {components: [component], role: component.role, frame, hullPoint};
  });
};

export const createAsternScene = (rig: Rig, mast: Mast): Scene => {
  const sides: Side[] = ['port', 'starboard'];
  const spreaders = sides.flatMap(
    side => createFrame(rig, mast, side).spreaders,
  );
  const placements = SIDES.flatMap(side => listPlacements(rig, mast, side));
  return {
    height: WATERLINE_Y + WATER_DEPTH,
    shapes: [
      drawMast(createFrame(rig, mast, 'center')),
      ...drawHullFromAstern(MAST_BASE, HALF_BEAM, WATERLINE_Y),
      ...spreaders.map(drawSpar),
    ],
    structure: [
      ...spreaders,
      ...listHullLines(
        MAST_BASE.x - HALF_BEAM,
        MAST_BASE.x + HALF_BEAM,
        WATERLINE_Y,
      ),
    ],
    divider: {
      start: MAST_LINE.end,
      end: {x: MAST_BASE.x, y: WATERLINE_Y + WATER_DEPTH},
    },
    ...placeRigging(placements, rig.components),
    captions: sides.map(side => ({
      subject: side,
      center: {
        x: MAST_BASE.x + CAPTION_OFFSET * X_DIRECTIONS[side],
        y: WATERLINE_Y + WATER_DEPTH / 2,
      },
    })),
  };
};
