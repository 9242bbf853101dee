import {
  addBoat,
  createBoatPlan,
  createCustomSlot,
  filterByMast,
  findComponent,
  toggleVariation,
} from '../../testing/boats';
import {
  createDefectAnswer,
  openInspection,
  rateComponent,
  runInspection,
} from '../../testing/inspections';
import {getRecords} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {editBoat} from './boatEditing';
import {replaceComponents} from './componentEditing';
import {selectRig} from './rig';
import {selectConditionsById} from './rigStatus';
import {addReading, deleteReading} from '../tension/tensionEditing';

const createFixture = async options => {
  const {store} = await createTestStore();
  const rig = addBoat(store, options);
  const boatId = rig.boat.id;
  return {
    store,
    rig,
    applyEdit: (planOptions, reason) =>
      store.dispatch(editBoat(boatId, createBoatPlan(planOptions), reason)),
    getRig: () => selectRig(store.getState(), boatId),
  };
};

const addHistory = (store, {id}) =>
  store.dispatch(addReading({componentId: id, value: 30, unit: 'gauge'}));

describe('adding', () => {
  test.each([
    ['a third spreader', {spreaderCounts: [3]}, 10],
    ['a change to cutter', {rigType: 'cutter'}, 5],
    ['a foremast', {rigType: 'schooner', spreaderCounts: [1, 2]}, 40],
  ])(
    '%s leaves the existing records untouched',
    async (_name, plan, addedCount) => {
      const {rig, applyEdit, getRig} = await createFixture({
        installDate: '2020-05-01',
      });
      applyEdit(plan);
      expect(getRig().components).toHaveLength(50 + addedCount);
      expect(getRig().components).toEqual(
        expect.arrayContaining(rig.components),
      );
    },
  );

  test('an added stay is unrated', async () => {
    const {store, rig, applyEdit, getRig} = await createFixture();
    runInspection(store, {boatId: rig.boat.id});
    applyEdit({spreaderCounts: [3]});
    const {id} = findComponent(getRig(), 'D3', 'port');
    expect(selectConditionsById(store.getState(), rig.boat.id)[id]).toBe(
      'unrated',
    );
  });

  test('a fitting restored to an old stay does not take the date of new stays', async () => {
    const toggleKey = 'main/backstay/center/toggle';
    const {applyEdit, getRig} = await createFixture({
      inclusionByKey: {[toggleKey]: false},
    });
    applyEdit({
      rigType: 'cutter',
      installDate: '2026-01-01',
      inclusionByKey: {[toggleKey]: true},
    });
    expect(
      findComponent(getRig(), 'Backstay', 'center', 'toggle').installDate,
    ).toBeUndefined();
  });
});

describe("the owner's earlier changes", () => {
  const customizedPlan = toggleVariation(
    createBoatPlan({
      labelsByKey: {'main/forestay/center': 'Headstay'},
      inclusionByKey: {'main/backstay/center/toggle': false},
      customSlots: [
        createCustomSlot({label: 'Jumper', role: 'customStay'}),
        createCustomSlot({
          key: 'custom1',
          label: 'Upper swage',
          role: 'stayFitting',
          kind: 'swage',
          stayKey: 'main/forestay/center',
        }),
      ],
    }),
    'singleLowers',
  );

  test('an edit that changes nothing leaves every record as it was', async () => {
    const {store, applyEdit} = await createFixture(customizedPlan);
    const expected = getRecords(store);
    applyEdit();
    expect(getRecords(store)).toEqual(expected);
  });

  test('survive a change of rig type', async () => {
    const {rig, applyEdit, getRig} = await createFixture(customizedPlan);
    applyEdit({rigType: 'cutter'});
    const innerForestayId = findComponent(getRig(), 'Inner forestay').id;
    const others = getRig().components.filter(
      ({id, stayId}) => (stayId ?? id) !== innerForestayId,
    );
    expect(others).toEqual(rig.components);
  });

  test('a replacement keeps the position of its predecessor', async () => {
    const {store, rig, applyEdit, getRig} = await createFixture();
    const componentIds = [findComponent(rig, 'Forestay').id];
    store.dispatch(replaceComponents(rig.boat.id, {componentIds, note: ''}));
    const expected = getRig().components;
    applyEdit();
    expect(getRig().components).toEqual(expected);
  });
});

describe('removing', () => {
  test('deletes components with no history', async () => {
    const {store, applyEdit} = await createFixture();
    applyEdit({spreaderCounts: [1]});
    expect(Object.keys(store.getState().components)).toHaveLength(40);
  });

  test('retires a component with history', async () => {
    const {store, rig, applyEdit} = await createFixture();
    const intermediate = findComponent(rig, 'D2', 'port');
    addHistory(store, intermediate);
    applyEdit({spreaderCounts: [1]});
    expect(store.getState().components[intermediate.id].status).toBe('retired');
  });

  test('retires a stay that only a retired fitting refers to', async () => {
    const {store, rig, applyEdit} = await createFixture();
    const toggle = findComponent(rig, 'D2', 'port', 'toggle');
    const reading = addHistory(store, toggle).value;
    applyEdit({inclusionByKey: {'main/intermediate/port/toggle': false}});
    store.dispatch(deleteReading(reading.id));

    applyEdit({spreaderCounts: [1]});

    expect(store.getState().components[toggle.stayId]?.status).toBe('retired');
  });

  test('a stay takes the fittings that were added to it by hand', async () => {
    const fitting = createCustomSlot({
      label: 'Tip cup',
      role: 'stayFitting',
      side: 'port',
      stayKey: 'main/intermediate/port',
    });
    const {applyEdit, getRig} = await createFixture({customSlots: [fitting]});
    applyEdit({spreaderCounts: [1]});
    expect(getRig().components).toHaveLength(40);
  });

  test('deletes a mast with no history', async () => {
    const {store, rig, applyEdit} = await createFixture({rigType: 'ketch'});
    applyEdit({rigType: 'sloop'});
    expect(Object.values(store.getState().masts)).toEqual([rig.masts[0]]);
  });

  test('retires a mast whose component has history', async () => {
    const {store, rig, applyEdit} = await createFixture({rigType: 'ketch'});
    const shroud = findComponent(filterByMast(rig, 'mizzen'), 'V1', 'port');
    addHistory(store, shroud);
    applyEdit({rigType: 'sloop'});
    expect(store.getState().masts[shroud.mastId].status).toBe('retired');
  });
});

describe.each([
  ['an open finding', (store, {id}) => rateComponent(store, id, 'poor')],
  [
    'a defect in an unfinished inspection',
    (store, {id, boatId}) =>
      openInspection(store, {
        boatId,
        answers: {shrouds: createDefectAnswer(id, 'fair')},
      }),
  ],
])('removing a component with %s', (_name, recordDefect) => {
  const singleLowers = toggleVariation(createBoatPlan(), 'singleLowers');
  let fixture;
  let component;

  beforeEach(async () => {
    fixture = await createFixture();
    component = findComponent(fixture.rig, 'D1F', 'port');
    recordDefect(fixture.store, component);
  });

  test('is refused without a reason', () => {
    const expected = getRecords(fixture.store);
    expect(fixture.applyEdit(singleLowers, ' ').error).toBe('reasonRequired');
    expect(getRecords(fixture.store)).toEqual(expected);
  });

  test('records the reason', () => {
    fixture.applyEdit(singleLowers, 'New mast');
    expect(fixture.store.getState().components[component.id]).toMatchObject({
      status: 'retired',
      removal: {note: 'New mast'},
    });
  });
});

test('editing a deleted boat is refused', async () => {
  const {dispatch} = await createTestStore();
  expect(dispatch(editBoat('missing', createBoatPlan())).error).toBe(
    'boatMissing',
  );
});
