import {getWorstCondition, type Condition} from '../condition';
import type {Table} from '../records/common';
import type {Component} from '../records/component';
import type {Rig} from '../records/inspection';
import {createAsternScene} from './asternScene';
import {placeLabels} from './labels';
import {createSideScene} from './sideScene';
import type {Diagram, Scene, Viewpoint} from './types';

const MAX_LABELLED_MAST_COUNT = 2;

export const getWholeBoatViewpoint = ({masts}: Rig): Viewpoint => ({
  kind: masts.length > MAX_LABELLED_MAST_COUNT ? 'overview' : 'side',
});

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
