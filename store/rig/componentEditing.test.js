import {addBoat, findComponent} from '../../testing/boats';
import {rateComponent} from '../../testing/inspections';
import {createTestStore} from '../../testing/testStore';
import {editComponent, replaceComponents} from './componentEditing';
import {selectOpenFindings} from '../inspections/findings';
import {selectRig} from './rig';
import {selectConditionsById} from './rigStatus';
import {addReading} from '../tension/tensionEditing';
import {selectSeries} from '../tension/tensionSeries';
import {selectTimeline} from './timeline';

const DIAMETER = {millimeters: 8, unit: 'mm', text: '8 mm'};

let store;
let boatId;

const findLower = fittingKind =>
  findComponent(
    selectRig(store.getState(), boatId),
    'D1F',
    'port',
    fittingKind,
  );

const replaceParts = (components, details) =>
  store.dispatch(
    replaceComponents(boatId, {
      componentIds: components.map(({id}) => id),
      installDate: {date: '2026-06-15', precision: 'day'},
      note: '',
      ...details,
    }),
  );

const listEventTypes = ({id}) =>
  selectTimeline(store.getState(), id).map(({type}) => type);

beforeEach(async () => {
  store = await createTestStore();
  boatId = addBoat(store, {
    defaultStaySpec: {material: 'wire1x19', diameter: DIAMETER},
  }).boat.id;
});

describe('replacing a component', () => {
  test('keeps its label and position and links to the predecessor', () => {
    const {id, label, role, side, mastId} = findLower();
    replaceParts([findLower()]);
    expect(findLower()).toMatchObject({
      label,
      role,
      side,
      mastId,
      replacesId: id,
    });
  });

  test('leaves the successor unrated', () => {
    rateComponent(store, findLower().id, 'good');
    replaceParts([findLower()]);
    expect(selectConditionsById(store.getState(), boatId)[findLower().id]).toBe(
      'unrated',
    );
  });

  test('closes its finding', () => {
    rateComponent(store, findLower().id, 'poor');
    replaceParts([findLower()]);
    expect(selectOpenFindings(store.getState(), boatId)).toEqual([]);
  });

  test('moves a kept fitting to the new wire with its finding', () => {
    rateComponent(store, findLower('chainplate').id, 'poor');
    replaceParts([findLower(), findLower('swage')]);
    expect(selectOpenFindings(store.getState(), boatId)).toMatchObject([
      {component: {kind: 'chainplate', stayId: findLower().id}},
    ]);
  });

  test('starts a new tension series', () => {
    store.dispatch(
      addReading({componentId: findLower().id, value: 30, unit: 'gauge'}),
    );
    replaceParts([findLower()]);
    expect(selectSeries(store.getState(), findLower().id)).toEqual([]);
  });

  test('keeps the history of the predecessor', () => {
    const predecessor = findLower();
    rateComponent(store, predecessor.id, 'poor');
    replaceParts([predecessor]);
    expect(listEventTypes(predecessor)).toEqual([
      'removal',
      'rating',
      'installation',
    ]);
  });

  test('does nothing the second time', () => {
    const predecessor = findLower();
    replaceParts([predecessor]);
    const {components} = store.getState();
    replaceParts([predecessor]);
    expect(store.getState().components).toBe(components);
  });

  test('gives a new material its own lifespan and no diameter', () => {
    store.dispatch(
      editComponent(findLower().id, {
        material: 'wire1x19',
        customLifespanYears: 15,
      }),
    );
    replaceParts([findLower()], {newMaterial: {material: 'pbo'}});
    expect(findLower()).toMatchObject({
      material: 'pbo',
      lifespanYears: 5,
      diameter: undefined,
    });
  });

  test('does not give the material of a stay to its fittings', () => {
    replaceParts([findLower(), findLower('turnbuckle')], {
      newMaterial: {material: 'dyneema'},
    });
    expect(findLower('turnbuckle').material).toBe('stainlessHardware');
  });
});

describe('changing material', () => {
  test('resets the lifespan', () => {
    store.dispatch(editComponent(findLower().id, {material: 'rod'}));
    expect(findLower().lifespanYears).toBe(15);
  });

  test('keeps a lifespan that the owner set', () => {
    store.dispatch(
      editComponent(findLower().id, {material: 'rod', customLifespanYears: 10}),
    );
    expect(findLower().lifespanYears).toBe(10);
  });
});

describe('editing the age of a component', () => {
  const OLD_DATE = {date: '2005-01-01', precision: 'year'};
  const editLower = fields =>
    store.dispatch(
      editComponent(findLower().id, {
        material: 'wire1x19',
        installDate: OLD_DATE,
        ...fields,
      }),
    );

  beforeEach(() => editLower({}));

  test.each([
    ['a later date', {installDate: {date: '2025-01-01', precision: 'year'}}],
    ['an unknown date', {installDate: undefined}],
    ['a longer lifespan', {customLifespanYears: 40}],
    ['another material', {material: 'rod'}],
  ])('with %s leaves the previous values on its timeline', (_name, fields) => {
    editLower(fields);
    expect(selectTimeline(store.getState(), findLower().id)[0]).toMatchObject({
      revision: {installDate: OLD_DATE, lifespanYears: 12},
    });
  });

  test('adds no event for its first date or for a size', () => {
    editLower({pinSize: DIAMETER});
    expect(listEventTypes(findLower())).toEqual(['installation']);
  });

  test('adds no event to its successor', () => {
    editLower({material: 'rod'});
    replaceParts([findLower()]);
    expect(listEventTypes(findLower())).toEqual(['installation']);
  });
});

describe('the timeline', () => {
  test('orders a backdated reading by the day it was taken', () => {
    rateComponent(store, findLower().id, 'good');
    store.dispatch(
      addReading({
        componentId: findLower().id,
        value: 30,
        unit: 'gauge',
        date: '2025-01-01',
      }),
    );
    expect(listEventTypes(findLower())).toEqual([
      'rating',
      'reading',
      'installation',
    ]);
  });

  test('keeps ratings in sequence when the clock was set back', () => {
    rateComponent(store, findLower().id, 'good');
    store.device.clock.setNow('2020-01-01T12:00');
    rateComponent(store, findLower().id, 'poor');
    expect(
      selectTimeline(store.getState(), findLower().id)[0].entry.rating,
    ).toBe('poor');
  });
});
