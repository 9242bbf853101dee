import {
  ITEM_TARGETS,
  type ChecklistItem,
  type ItemTarget,
} from './records/checklist';
import {STAY_ROLES, type Component} from './records/component';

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
