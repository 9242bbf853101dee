import {isStay} from './componentKinds';
import type {Id, Timestamp} from './records/common';
import type {Component, InstallDate} from './records/component';
import {getSpecLifespan} from './rig/componentSpecs';
import type {ComponentSpec} from './rig/plan';

export interface Replacement {
  componentIds: readonly Id[];
  installDate?: InstallDate;
  /** Absent when each new component is of its predecessor's material. */
  newMaterial?: Pick<ComponentSpec, 'material' | 'lifespanYears'>;
  note: string;
}

interface ReplacementContext {
  createId: () => Id;
  recordedAt: Timestamp;
}

/** Replacing a wire also replaces its swage, which is pressed onto it. */
export const includeSwages = (
  selected: readonly Component[],
  rigComponents: readonly Component[],
): Component[] =>
  rigComponents.filter(component =>
    selected.some(
      ({id}) =>
        id === component.id ||
        (id === component.stayId && component.kind === 'swage'),
    ),
  );

// The old lifespan and diameter say nothing about a part of another material.
const getMaterialChanges = (
  predecessor: Component,
  newMaterial: Replacement['newMaterial'],
): Partial<Component> => {
  if (
    !newMaterial ||
    (newMaterial.material === predecessor.material &&
      newMaterial.material !== 'other')
  ) {
    return {};
  }
  return {
    material: newMaterial.material,
    ...getSpecLifespan(newMaterial),
    diameter: undefined,
  };
};

/**
 * The records that a replacement adds or changes: each predecessor, its
 * successor, and the kept fittings, which move to the new stay.
 */
export const listReplacementChanges = (
  activeComponents: readonly Component[],
  {componentIds, installDate, newMaterial, note}: Replacement,
  {createId, recordedAt}: ReplacementContext,
): Component[] => {
  const predecessors = activeComponents.filter(({id}) =>
    componentIds.includes(id),
  );
  const successorIds = new Map<Id | undefined, Id>(
    predecessors.map(({id}) => [id, createId()]),
  );
  const includesStay = predecessors.some(isStay);

  return activeComponents.flatMap((component): Component[] => {
    const successorId = successorIds.get(component.id);
    const stayId = successorIds.get(component.stayId) ?? component.stayId;
    if (!successorId) {
      return stayId === component.stayId ? [] : [{...component, stayId}];
    }
    // New Dyneema stays do not make their turnbuckles Dyneema.
    const takesMaterial = isStay(component) || !includesStay;
    return [
      {
        ...component,
        status: 'replaced',
        replacedById: successorId,
        removal: {recordedAt, note},
      },
      {
        ...component,
        ...getMaterialChanges(
          component,
          takesMaterial ? newMaterial : undefined,
        ),
        id: successorId,
        stayId,
        installDate,
        lifeRevisions: undefined,
        createdAt: recordedAt,
        replacesId: component.id,
      },
    ];
  });
};
