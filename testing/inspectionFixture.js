import {selectConditionsById} from '../store/rig/rigStatus';
import {addBoat, findComponent} from './boats';
import {createTestStore} from './testStore';

/** A store with one sloop. The pre-sail item `shrouds` covers both D1F. */
export const createInspectionFixture = async boatOptions => {
  const store = await createTestStore();
  const rig = addBoat(store, boatOptions);
  const boatId = rig.boat.id;
  return {
    store,
    rig,
    boatId,
    portId: findComponent(rig, 'D1F', 'port').id,
    starboardId: findComponent(rig, 'D1F', 'starboard').id,
    getCondition: componentId =>
      selectConditionsById(store.getState(), boatId)[componentId],
  };
};
