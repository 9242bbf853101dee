import {groupByKey} from '../collections';
import type {Component, ComponentRole} from '../records/component';
import type {Rig} from '../records/inspection';
import {spreadValues, type Segment} from './geometry';
import {BOW_OVERHANG, drawHullFromSide, listHullLines} from './hullShapes';
import {drawMast, drawSpar, placeRigging, type Placement} from './mastFrame';
import {
  createProfile,
  getDeckPoint,
  type Profile,
  type ProfileMast,
} from './profile';
import {drawHeadsails, drawMainsail} from './sailShapes';
import {MARKER_SPACING, WATER_DEPTH, type Scene, type Viewpoint} from './types';

const getDeckX = (
  role: ComponentRole,
  {frame, foreX, aftX}: ProfileMast,
): number | undefined => {
  const {x} = frame.base;
  const sweep = x - (frame.spreaders[0]?.end.x ?? x - MARKER_SPACING);
  const deckXByRole: Partial<Record<ComponentRole, number>> = {
    forestay: foreX,
    innerForestay: x + (foreX - x) * 0.74,
    babyStay: x + (foreX - x) * 0.5,
    forwardLower: x + Math.min(sweep * 1.2, (foreX - x) * 0.28),
    singleLower: x + Math.min(sweep * 0.6, (foreX - x) * 0.2),
    capShroud: x - sweep * 0.8,
    mastChainplate: x - sweep,
    aftLower: x - Math.min(sweep * 1.9, (x - aftX) * 0.6),
    runner: x - (x - aftX) * 0.76,
    backstay: aftX,
  };
  return deckXByRole[role];
};

/** The foremost mast also takes the components that belong to no mast. */
const filterByMast = (
  components: readonly Component[],
  {mast}: ProfileMast,
): Component[] =>
  components.filter(({mastId}) =>
    mastId ? mastId === mast.id : mast.sortIndex === 0,
  );

const listPlacements = (
  {components}: Rig,
  {hull, masts}: Profile,
  footSpacing: number,
): Placement[] => {
  const placements: Placement[] = [];
  const deckXs = new Map<Placement, number>();
  for (const mast of masts) {
    const groups = groupByKey(filterByMast(components, mast), ({role}) => role);
    for (const [role, group] of groups) {
      const placement: Placement = {components: group, role, frame: mast.frame};
      const deckX = getDeckX(role, mast);
      if (deckX !== undefined) {
        deckXs.set(placement, deckX);
      } else if (role === 'bobstay') {
        const x = hull.bow.x - BOW_OVERHANG + 5;
        placement.hullPoint = {x, y: hull.waterlineY - 4};
        placement.head = getDeckPoint(hull, mast.foreX);
      }
      placements.push(placement);
    }
  }
  const maxX = Math.max(...masts.map(({foreX}) => foreX));
  for (const [placement, x] of spreadValues(deckXs, footSpacing, maxX)) {
    placement.hullPoint = getDeckPoint(hull, x);
  }
  return placements;
};

/** A bowsprit or a boomkin, wherever the rig reaches beyond the hull. */
const listOverhangingSpars = ({hull, masts}: Profile): Segment[] =>
  masts
    .flatMap(({foreX, aftX}) => [foreX, aftX])
    .filter(x => x > hull.bow.x || x < hull.stern.x)
    .map(x => ({
      start: getDeckPoint(
        hull,
        x > hull.bow.x ? hull.bow.x - 12 : hull.stern.x + 8,
      ),
      end: getDeckPoint(hull, x),
    }));

/** An overview has room for one marker and one name per mast. */
const summarizeByMast = (
  {lines, markers}: Pick<Scene, 'lines' | 'markers'>,
  {hull, masts}: Profile,
): Pick<Scene, 'markers' | 'captions'> => {
  const positioned = [...lines, ...markers].flatMap(
    ({components}) => components,
  );
  return {
    markers: masts
      .map(mast => ({
        components: filterByMast(positioned, mast),
        stays: [],
        center: {x: mast.frame.base.x, y: mast.frame.base.y + 9},
      }))
      .filter(({components}) => components.length > 0),
    captions: masts.map(({mast, frame}, index) => ({
      subject: mast,
      center: {
        x: frame.base.x,
        y: hull.waterlineY + (masts.length > 4 ? 10 + (index % 2) * 16 : 18),
      },
    })),
  };
};

export const createSideScene = (rig: Rig, viewpoint: Viewpoint): Scene => {
  const profile = createProfile(rig, viewpoint);
  const {hull, masts} = profile;
  const isOverview = viewpoint.kind === 'overview';
  const riggedMasts = masts.filter(
    ({mast}) => !viewpoint.mast || mast.id === viewpoint.mast.id,
  );
  const placements = listPlacements(
    rig,
    {hull, masts: riggedMasts},
    isOverview ? 0 : MARKER_SPACING,
  );
  const {lines, markers} = placeRigging(placements, rig.components);
  const spars = [
    ...masts.flatMap(({frame, boom}) => [boom, ...frame.spreaders]),
    ...listOverhangingSpars(profile),
  ];
  return {
    height: hull.waterlineY + WATER_DEPTH,
    shapes: [
      ...drawHeadsails(rig, lines),
      ...masts.flatMap(mast => drawMainsail(mast, rig.boat.rigType)),
      ...masts.map(({frame}) => drawMast(frame)),
      ...drawHullFromSide(hull),
      ...spars.map(drawSpar),
    ],
    structure: [
      ...spars,
      ...listHullLines(hull.stern.x, hull.bow.x, hull.waterlineY),
      ...masts.map(({frame}) => ({start: frame.base, end: frame.masthead})),
    ],
    lines,
    ...(isOverview
      ? summarizeByMast({lines, markers}, profile)
      : {markers, captions: []}),
  };
};
