import type {UnitSystem} from '../domain/records/settings';
import {useStoreSelector} from '../store/hooks';
import {selectSetting} from '../store/settings';
import {useDevice} from './services';

export const useUnitSystem = (): UnitSystem => {
  const {region} = useDevice();
  const unitSystem = useStoreSelector(state =>
    selectSetting(state, 'unitSystem'),
  );
  return unitSystem ?? (region.usesMetricSystem ? 'metric' : 'imperial');
};
