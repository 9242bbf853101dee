import {groupByKey} from './collections';
import type {Mast} from './records/boat';
import {
  COMPONENT_KINDS,
  COMPONENT_ROLES,
  SIDES,
  type Component,
} from './records/component';

/** A stay with its fittings, or a component that belongs to no stay. */
export interface ComponentGroup {
  parent: Component;
  fittings: Component[];
}

/** Keeps input order. A fitting whose stay is absent becomes its own group. */
export const groupByStay = (
  components: readonly Component[],
): ComponentGroup[] => {
  const componentIds = new Set(components.map(({id}) => id));
  const fittingsByStayId = groupByKey(components, ({stayId}) => stayId);
  return components
    .filter(({stayId}) => stayId === undefined || !componentIds.has(stayId))
    .map(parent => ({parent, fittings: fittingsByStayId.get(parent.id) ?? []}));
};

const compareText = (left: string, right: string): number =>
  Number(left > right) - Number(left < right);

/** Bow to stern by mast, port before starboard, each stay before its fittings. */
export const sortComponents = (
  components: readonly Component[],
  masts: readonly Mast[],
): Component[] => {
  const getMastIndex = ({mastId}: Component): number =>
    masts.find(mast => mast.id === mastId)?.sortIndex ?? masts.length;
  const sorted = [...components].sort(
    (left, right) =>
      getMastIndex(left) - getMastIndex(right) ||
      COMPONENT_ROLES.indexOf(left.role) -
        COMPONENT_ROLES.indexOf(right.role) ||
      COMPONENT_KINDS.indexOf(left.kind) -
        COMPONENT_KINDS.indexOf(right.kind) ||
      SIDES.indexOf(left.side) - SIDES.indexOf(right.side) ||
      compareText(left.label, right.label) ||
      compareText(left.id, right.id),
  );
  return groupByStay(sorted).flatMap(({parent, fittings}) => [
    parent,
    ...fittings,
  ]);
};

/**
 * Rows of one or two components: a port component beside its starboard
 * counterpart. `rigComponents` supplies the stays that fittings belong to.
 */
export const pairBySide = (
  components: readonly Component[],
  rigComponents: readonly Component[],
): Component[][] => {
  const componentsById = new Map(rigComponents.map(item => [item.id, item]));
  const getPairKey = (component: Component): string => {
    const parent = componentsById.get(component.stayId ?? '') ?? component;
    const isCustom =
      parent.role === 'customStay' || parent.role === 'customPart';
    const label = isCustom ? parent.label : '';
    return [parent.mastId, parent.role, label, component.kind].join('/');
  };
  return [...groupByKey(components, getPairKey).values()].flatMap(group => {
    const port = group.find(({side}) => side === 'port');
    const starboard = group.find(({side}) => side === 'starboard');
    const pair = port && starboard ? [port, starboard] : [];
    const singles = group
      .filter(item => !pair.includes(item))
      .map(item => [item]);
    return pair.length > 0 ? [pair, ...singles] : singles;
  });
};
