import {addBoat, findComponent} from '../../testing/boats';
import {rateComponent, runInspection} from '../../testing/inspections';
import {createTestStore} from '../../testing/testStore';
import {setInstallDates} from './componentEditing';
import {
  selectAgeSummary,
  selectBoatCondition,
  selectConditionsById,
} from './rigStatus';
import {refreshToday} from '../runtime';

const createSloop = async options => {
  const store = await createTestStore();
  const rig = addBoat(store, options);
  return {
    store,
    rig,
    boatId: rig.boat.id,
    forestay: findComponent(rig, 'Forestay'),
  };
};

test('a boat is unrated while any component is', async () => {
  const {store, boatId, forestay} = await createSloop();
  rateComponent(store, forestay.id, 'good');
  expect(selectBoatCondition(store.getState(), boatId)).toBe('unrated');
});

test('a fair component outranks unrated ones', async () => {
  const {store, boatId, forestay} = await createSloop();
  rateComponent(store, forestay.id, 'fair');
  expect(selectBoatCondition(store.getState(), boatId)).toBe('fair');
});

test('a boat is good once every component is', async () => {
  const {store, boatId} = await createSloop();
  runInspection(store, {boatId});
  expect(selectBoatCondition(store.getState(), boatId)).toBe('good');
});

test('a finding on the boat itself makes the boat poor', async () => {
  const {store, boatId} = await createSloop();
  const boatDefect = {rating: 'poor', description: 'Cracked spreader'};
  runInspection(store, {
    boatId,
    answers: {shrouds: {rating: 'poor', boatDefect, coversRemaining: true}},
  });
  expect(selectBoatCondition(store.getState(), boatId)).toBe('poor');
});

test('a component rated good turns poor on the day it becomes overdue', async () => {
  const {store, boatId, forestay} = await createSloop({
    installDate: '2016-06-15',
  });
  rateComponent(store, forestay.id, 'good');
  store.device.clock.setNow('2028-06-15T12:00');
  store.dispatch(refreshToday());
  expect(selectConditionsById(store.getState(), boatId)[forestay.id]).toBe(
    'poor',
  );
});

test('rig age is the oldest stay, not an older chainplate', async () => {
  const {store, boatId, forestay} = await createSloop({
    installDate: '2020-06-15',
    chainplateInstallDate: {date: '1988-01-01', precision: 'year'},
  });
  store.dispatch(
    setInstallDates(boatId, [forestay.id], {
      date: '2018-06-15',
      precision: 'day',
    }),
  );
  expect(selectAgeSummary(store.getState(), boatId).rigAgeYears).toBe(8);
});
