import {groupByKey} from '../collections';
import {isStay} from '../componentKinds';
import {pairBySide} from '../componentOrder';
import type {Dimension} from '../records/common';
import {COMPONENT_KINDS, type Component} from '../records/component';
import {includeSwages} from '../replacement';
import type {ComponentStatus} from '../rigStatus';

/** The poor, overdue and nearly due components, and the swages of those stays. */
export const listDueComponents = (
  statuses: readonly ComponentStatus[],
): Component[] =>
  includeSwages(
    statuses
      .filter(
        ({condition, life}) => condition === 'poor' || life.state === 'warning',
      )
      .map(({component}) => component),
    statuses.map(({component}) => component),
  );

/** The unselected stays whose counterpart on the other side is in `selected`. */
export const listOppositeStays = (
  selected: readonly Component[],
  rigComponents: readonly Component[],
): Component[] => {
  const selectedIds = new Set(selected.map(({id}) => id));
  return pairBySide(rigComponents.filter(isStay), rigComponents)
    .filter(pair => pair.some(({id}) => selectedIds.has(id)))
    .flat()
    .filter(({id}) => !selectedIds.has(id));
};

/** Components that one quote line can stand for. */
export interface ReplacementGroup {
  /** The first of `components`. */
  representative: Component;
  components: Component[];
  /** For fittings, the diameter of their stays. */
  stayDiameter?: Dimension;
}

const getSizeKey = (dimension: Dimension | undefined): number | undefined =>
  dimension && Math.round(dimension.millimeters * 100);

/** Groups by kind, material and every recorded size. Stays come first. */
export const groupReplacements = (
  selected: readonly Component[],
  rigComponents: readonly Component[],
): ReplacementGroup[] => {
  const getStayDiameter = ({stayId}: Component): Dimension | undefined =>
    rigComponents.find(({id}) => id === stayId)?.diameter;

  const getGroupKey = (component: Component): string => {
    const {kind, role, label, mastId, pinToPinLength} = component;
    // Without a length, only a port and starboard pair is known to be alike.
    const needsPosition = isStay(component) && !pinToPinLength;
    return JSON.stringify([
      kind,
      component.material,
      getSizeKey(component.diameter),
      getSizeKey(pinToPinLength),
      getSizeKey(component.pinSize),
      getSizeKey(getStayDiameter(component)),
      needsPosition && [mastId, role],
      (kind === 'other' || role === 'customStay') && label,
    ]);
  };

  const getSortIndex = ({representative}: ReplacementGroup): number =>
    isStay(representative) ? -1 : COMPONENT_KINDS.indexOf(representative.kind);

  return [...groupByKey(selected, getGroupKey).values()]
    .flatMap((components): ReplacementGroup[] => {
      const [representative] = components;
      return representative
        ? [
            {
              representative,
              components,
              stayDiameter: getStayDiameter(representative),
            },
          ]
        : [];
    })
    .sort((left, right) => getSortIndex(left) - getSortIndex(right));
};
