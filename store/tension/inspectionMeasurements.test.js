import {
  openInspection,
  skipRemainingAndComplete,
} from '../../testing/inspections';
import {createTensionStore} from '../../testing/tension';
import {selectInspectionTemplate} from '../inspections/checklistSnapshots';
import {componentsSaved} from '../rig/components';
import {addCorrection} from '../inspections/corrections';
import {saveDiameterText, selectLastDiameters} from './diameters';
import {selectDraftAnswer} from '../inspections/draftAnswers';
import {saveItemTensions} from './inspectionTensions';
import {
  selectInvalidMeasurementItemIds,
  selectMeasurementDraft,
} from './tensionDrafts';
import {deleteReading, editReading} from './tensionEditing';

let store;
let inspectionId;

const openAnnual = () =>
  openInspection(store, {boatId: store.boatId, templateId: 'annual'});

beforeEach(async () => {
  store = await createTensionStore();
  inspectionId = openAnnual();
});

const getItemId = measurement =>
  selectInspectionTemplate(store.getState(), inspectionId).items.find(
    item => item.measurement === measurement,
  ).id;

const listInvalidItemIds = () =>
  selectInvalidMeasurementItemIds(store.getState(), inspectionId);

const typeTension = (text, unit = 'gauge') =>
  store.dispatch(
    saveItemTensions({
      inspectionId,
      itemId: getItemId('tension'),
      unit,
      gaugeName: '',
      retuned: false,
      textByComponentId: {[store.portId]: text},
    }),
  );

const typeDiameter = text =>
  store.dispatch(
    saveDiameterText({
      inspectionId,
      itemId: getItemId('diameter'),
      componentId: store.portId,
      text,
      unitSystem: 'metric',
    }),
  );

describe("an open inspection's tension page", () => {
  test('stores one reading per stay, however often its text changes', () => {
    ['2', '25', '25,5'].forEach(text => typeTension(text));
    expect(store.getPortSeries()).toMatchObject([
      {reading: {value: 25.5, inspectionId}},
    ]);
  });

  test.each(['', '450'])(
    'removes the reading when its text becomes %j',
    text => {
      typeTension('45');
      typeTension(text);
      expect(store.getPortSeries()).toEqual([]);
    },
  );

  test('keeps invalid text across a restart', async () => {
    typeTension('450');
    const draft = selectMeasurementDraft(
      await store.getStateAfterRestart(),
      inspectionId,
      getItemId('tension'),
    );
    expect(draft.textByComponentId).toEqual({[store.portId]: '450'});
  });

  test('is listed as invalid while its text does not parse', () => {
    typeTension('450');
    expect(listInvalidItemIds()).toEqual([getItemId('tension')]);
  });

  test('is valid again once the unit fits the text', () => {
    typeTension('450');
    typeTension('450', 'kg');
    expect(listInvalidItemIds()).toEqual([]);
  });

  test('keeps the reading of a stay that was replaced meanwhile', () => {
    typeTension('25');
    const stay = store.getState().components[store.portId];
    store.dispatch(componentsSaved([{...stay, status: 'replaced'}]));
    typeTension('25', 'kg');
    expect(store.getPortSeries()[0].reading.unit).toBe('gauge');
  });

  test('leaves the state identical when nothing changed', () => {
    typeTension('25');
    const state = store.getState();
    typeTension('25.');
    expect(store.getState()).toBe(state);
  });
});

describe("a completed inspection's reading", () => {
  let reading;
  beforeEach(() => {
    typeTension('3');
    skipRemainingAndComplete(store, inspectionId);
    [{reading}] = store.getPortSeries();
  });

  test.each([
    [
      'edited',
      () => store.dispatch(editReading(reading.id, {value: 30, unit: 'gauge'})),
    ],
    ['deleted', () => store.dispatch(deleteReading(reading.id))],
    ['typed again', () => typeTension('30')],
  ])('cannot be %s', (_description, changeReading) => {
    expect(changeReading().error).toBe('readOnly');
    expect(store.getState().tensionReadings[reading.id]).toBe(reading);
  });

  test('leaves comparisons when a correction marks it as mistaken', () => {
    store.addPortReading(30);
    store.dispatch(
      addCorrection({
        inspectionId,
        note: 'Mistyped',
        mistakenReadingIds: [reading.id],
      }),
    );
    expect(store.getPortSeries()[1].sincePrevious).toBeUndefined();
  });
});

describe("an open inspection's diameter page", () => {
  test('removes the measurement when its text becomes invalid', () => {
    typeDiameter('5');
    typeDiameter('5/');
    expect(
      selectDraftAnswer(store.getState(), inspectionId, getItemId('diameter'))
        .diameters,
    ).toEqual([]);
  });

  test('is listed as invalid while its text does not parse', () => {
    typeDiameter('5/');
    expect(listInvalidItemIds()).toEqual([getItemId('diameter')]);
  });

  test('is valid again once its text is finished', () => {
    typeDiameter('5/');
    typeDiameter('5/16');
    expect(listInvalidItemIds()).toEqual([]);
  });
});

test('selectLastDiameters takes the latest inspection that measured the stay', () => {
  for (const text of ['8', '7.9', '']) {
    typeDiameter(text);
    skipRemainingAndComplete(store, inspectionId);
    inspectionId = openAnnual();
  }
  expect(
    selectLastDiameters(store.getState(), store.boatId)[store.portId].diameter
      .text,
  ).toBe('7.9 mm');
});
