import {
  ITEM_TARGETS,
  type ChecklistItem,
  type ItemTarget,
} from './records/checklist';
import {
  STAY_KINDS,
  STAY_ROLES,
  type Component,
  type ComponentKind,
  type Material,
} from './records/component';

/** Decided by role, because a triatic or a bobstay has kind `other`. */
export const isStay = (component: Pick<Component, 'role'>): boolean =>
  STAY_ROLES.some(role => role === component.role);

const getItemTarget = ({kind, role}: Component): ItemTarget =>
  kind === 'other'
    ? (ITEM_TARGETS.find(target => target === role) ?? 'other')
    : kind;

export const listApplicableComponents = (
  item: Pick<ChecklistItem, 'appliesTo' | 'materials'>,
  components: readonly Component[],
): Component[] =>
  components.filter(
    component =>
      item.appliesTo.includes(getItemTarget(component)) &&
      (!item.materials || item.materials.includes(component.material)),
  );

export const isShroud = ({kind}: Component): boolean =>
  kind === 'capShroud' || kind === 'intermediate' || kind === 'lower';

/** The material that a part of `kind` most often has. */
export const getTypicalMaterial = (kind: ComponentKind): Material => {
  if (kind === 'other') {
    return 'other';
  }
  return STAY_KINDS.some(stayKind => stayKind === kind)
    ? 'wire1x19'
    : 'stainlessHardware';
};

/** Chainplates are often far older than the wire, so they are dated separately. */
export const listComponentsDatedTogether = (
  components: readonly Component[],
): readonly Component[] => {
  const others = components.filter(({kind}) => kind !== 'chainplate');
  return others.length > 0 ? others : components;
};
