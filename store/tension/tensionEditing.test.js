import {addBoat, findComponent} from '../../testing/boats';
import {createTensionStore} from '../../testing/tension';
import {replaceComponents} from '../rig/componentEditing';
import {componentsSaved} from '../rig/components';
import {settingsChanged} from '../settings';
import {selectSheetDraft, sheetDraftChanged} from './tensionDrafts';
import {deleteReading, editReading, saveTensionSheet} from './tensionEditing';
import {selectSeries} from './tensionSeries';

let store;
beforeEach(async () => {
  store = await createTensionStore();
});

const listPortValues = () =>
  store.getPortSeries().map(({reading}) => reading.value);
const isLastFlagged = () =>
  store.getPortSeries().at(-1).sincePrevious.isFlagged;

describe('addReading', () => {
  test.each([undefined, '2025-05-01'])(
    'keeps the order of entry within the day %s',
    date => {
      const values = [30, 25, 28, 21, 33, 27];
      values.forEach(value => store.addPortReading(value, {date}));
      expect(listPortValues()).toEqual(values);
    },
  );

  test('a backdated reading recomputes the flag after it', () => {
    store.addPortReading(30, {date: '2024-05-01'});
    store.addPortReading(25);
    store.addPortReading(27.5, {date: '2025-05-01'});
    expect(isLastFlagged()).toBe(false);
  });

  test('the unit setting does not relabel a reading', () => {
    store.addPortReading(30);
    store.dispatch(settingsChanged({tensionUnit: 'kg'}));
    expect(store.getPortSeries()[0].reading).toMatchObject({
      value: 30,
      unit: 'gauge',
    });
  });

  test("does not rebuild another component's series", () => {
    store.addPortReading(30, {componentId: store.starboardId});
    const series = selectSeries(store.getState(), store.starboardId);
    store.addPortReading(30);
    expect(selectSeries(store.getState(), store.starboardId)).toBe(series);
  });

  test.each([
    [{value: 101}, 'invalidValue'],
    [{value: NaN}, 'invalidValue'],
    [{value: 0, unit: 'kg'}, 'invalidValue'],
    [{date: '2026-06-16'}, 'futureDate'],
    [{gaugeName: 'x'.repeat(61)}, 'gaugeNameTooLong'],
    [{componentId: 'missing'}, 'componentNotFound'],
  ])('refuses %p as %s', (details, error) => {
    expect(store.addPortReading(30, details)).toEqual({ok: false, error});
    expect(store.getState().tensionReadings).toEqual({});
  });

  test('refuses a replaced component', () => {
    store.dispatch(
      componentsSaved([
        {...store.getState().components[store.portId], status: 'replaced'},
      ]),
    );
    expect(store.addPortReading(30).error).toBe('componentNotFound');
  });
});

describe('an existing reading', () => {
  let firstId;
  let secondId;
  beforeEach(() => {
    firstId = store.addPortReading(30, {gaugeName: 'Mine'}).value.id;
    secondId = store.addPortReading(25).value.id;
  });

  test('keeps its position when its value is edited', () => {
    store.dispatch(
      editReading(firstId, {value: 26, unit: 'gauge', date: '2026-06-15'}),
    );
    expect(listPortValues()).toEqual([26, 25]);
  });

  test('moves when its date is edited', () => {
    store.dispatch(
      editReading(secondId, {value: 25, unit: 'gauge', date: '2025-01-01'}),
    );
    expect(listPortValues()).toEqual([25, 30]);
  });

  test('loses its gauge name when the name is cleared', () => {
    store.dispatch(
      editReading(firstId, {value: 30, unit: 'gauge', gaugeName: ' '}),
    );
    expect(store.getPortSeries()[0].gaugeName).toBeUndefined();
  });

  test('can be deleted', () => {
    store.dispatch(deleteReading(firstId));
    expect(listPortValues()).toEqual([25]);
  });

  test('cannot be edited after it is deleted', () => {
    store.dispatch(deleteReading(firstId));
    expect(
      store.dispatch(editReading(firstId, {value: 1, unit: 'gauge'})).error,
    ).toBe('readingNotFound');
  });
});

describe('the tension sheet', () => {
  const saveSheet = (starboardOverrides = {}) =>
    store.dispatch(
      saveTensionSheet({
        boatId: store.boatId,
        date: '2026-05-01',
        gaugeName: 'Mine',
        retuned: true,
        tensions: [
          {componentId: store.portId, value: 30, unit: 'gauge'},
          {
            componentId: store.starboardId,
            value: 31,
            unit: 'gauge',
            ...starboardOverrides,
          },
        ],
      }),
    );
  const getDraft = () => selectSheetDraft(store.getState(), store.boatId);

  beforeEach(() => {
    store.dispatch(
      sheetDraftChanged({
        boatId: store.boatId,
        unit: 'gauge',
        dateText: '1 May 2026',
        gaugeName: '',
        retuned: false,
        textByComponentId: {[store.portId]: '24-26'},
      }),
    );
  });

  test('gives every reading the same date, gauge and retuned mark', () => {
    saveSheet();
    const details = {
      takenAt: expect.stringMatching(/^2026-05-01/),
      gaugeName: 'Mine',
      retuned: true,
    };
    expect(Object.values(store.getState().tensionReadings)).toMatchObject([
      details,
      details,
    ]);
  });

  test('clears the draft when it is saved', () => {
    saveSheet();
    expect(getDraft()).toBeUndefined();
  });

  test('changes nothing when one value is invalid', () => {
    const state = store.getState();
    saveSheet({value: 450});
    expect(store.getState()).toBe(state);
  });

  test("refuses another boat's stay", () => {
    const componentId = findComponent(addBoat(store.store), 'Forestay').id;
    expect(saveSheet({componentId}).error).toBe('componentNotFound');
  });

  test('keeps its draft across a restart', async () => {
    const draft = selectSheetDraft(
      await store.getStateAfterRestart(),
      store.boatId,
    );
    expect(draft.textByComponentId).toEqual({[store.portId]: '24-26'});
  });

  test('keeps a reading that was typed before its stay was replaced', () => {
    store.dispatch(
      replaceComponents(store.boatId, {componentIds: [store.portId], note: ''}),
    );
    saveSheet();
    expect(listPortValues()).toEqual([30]);
  });
});
