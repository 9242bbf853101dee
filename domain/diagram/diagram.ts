import {getWorstCondition, type Condition} from '../condition';
import type {Table} from '../records/common';
import type {Component} from '../records/component';
import type {Rig} from '../records/inspection';
import {isStandardRole} from '../rig/slots';
import {createAsternScene} from './asternScene';
import {placeLabels} from './labels';
import {createSideScene} from './sideScene';
import type {Diagram, Scene, Viewpoint} from './types';

const MAX_SIDE_VIEW_MAST_COUNT = 2;
const MAX_SIDE_VIEW_LABEL_COUNT = 15;

/** Port and starboard share a label. */
const countSideViewLabels = ({components}: Rig): number =>
  new Set(
    components
      .filter(({role}) => isStandardRole(role))
      .map(({mastId, role}) => `${mastId}/${role}`),
  ).size;

export const getWholeBoatViewpoint = (rig: Rig): Viewpoint => {
  const isCrowded =
    rig.masts.length > MAX_SIDE_VIEW_MAST_COUNT ||
    countSideViewLabels(rig) > MAX_SIDE_VIEW_LABEL_COUNT;
  return {kind: isCrowded ? 'overview' : 'side'};
};

/** The whole boat comes first. */
export const listViewpoints = (rig: Rig): [Viewpoint, ...Viewpoint[]] => {
  const wholeBoat = getWholeBoatViewpoint(rig);
  const closeUpMasts = wholeBoat.kind === 'overview' ? rig.masts : [];
  return [
    wholeBoat,
    ...closeUpMasts.map((mast): Viewpoint => ({kind: 'closeUp', mast})),
    ...rig.masts.map((mast): Viewpoint => ({kind: 'astern', mast})),
  ];
};

export const createDiagram = (rig: Rig, viewpoint: Viewpoint): Diagram => {
  const scene =
    viewpoint.kind === 'astern'
      ? createAsternScene(rig, viewpoint.mast)
      : createSideScene(rig, viewpoint);
  const labels = viewpoint.kind === 'overview' ? [] : placeLabels(scene);
  return {...scene, labels};
};

/** The components of `rig` that no line or marker of `scene` stands for. */
export const listOmittedComponents = (rig: Rig, scene: Scene): Component[] => {
  const drawnComponents = new Set(
    [...scene.lines, ...scene.markers].flatMap(({components}) => components),
  );
  return rig.components.filter(component => !drawnComponents.has(component));
};

/** The components that no view shows: those that the owner added by hand. */
export const listUnpositionedComponents = (rig: Rig): Component[] =>
  listOmittedComponents(rig, createSideScene(rig, getWholeBoatViewpoint(rig)));

/** Components that share a line or a marker show the worst of their conditions. */
export const getGroupCondition = (
  components: readonly Component[],
  conditionsById: Table<Condition>,
): Condition =>
  getWorstCondition(components.map(({id}) => conditionsById[id] ?? 'unrated'));
