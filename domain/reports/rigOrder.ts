import type {Id} from '../records/common';
import type {Rig} from '../records/inspection';

export const sortInRigOrder = <TItem>(
  rig: Rig,
  items: readonly TItem[],
  getComponentId: (item: TItem) => Id,
): TItem[] => {
  const componentIds = rig.components.map(({id}) => id);
  const getIndex = (item: TItem): number =>
    componentIds.indexOf(getComponentId(item));
  return [...items].sort((left, right) => getIndex(left) - getIndex(right));
};
