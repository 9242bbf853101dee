import type {Id} from '../domain/records/common';
import {formatComponentName} from '../i18n/componentNames';
import {selectComponent} from '../store/rig/components';
import {useStoreSelector} from '../store/hooks';
import {selectRigWithHistory} from '../store/rig/rig';
import {useFormatter} from './services';

/** Undefined when the component has been deleted. */
export const useComponentName = (componentId: Id): string | undefined => {
  const formatter = useFormatter();
  const component = useStoreSelector(state =>
    selectComponent(state, componentId),
  );
  const rig = useStoreSelector(
    state => component && selectRigWithHistory(state, component.boatId),
  );
  return component && rig && formatComponentName(formatter, component, rig);
};
