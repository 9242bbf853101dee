import type {Id} from '../../domain/records/common';
import type {Rig} from '../../domain/records/inspection';
import {formatComponentName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';

type GetComponentName = (
  rig: Rig | undefined,
  componentId: Id,
) => string | undefined;

/** Names repeat across thousands of rows, so each rig's are formatted once. */
export const createComponentNameCache = (
  formatter: Formatter,
): GetComponentName => {
  const namesByRig = new Map<Rig | undefined, Map<Id, string>>();
  return (rig, componentId) => {
    if (rig && !namesByRig.has(rig)) {
      const names = rig.components.map(
        component =>
          [
            component.id,
            formatComponentName(formatter, component, rig),
          ] as const,
      );
      namesByRig.set(rig, new Map(names));
    }
    return namesByRig.get(rig)?.get(componentId);
  };
};
