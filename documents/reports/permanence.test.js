import {editBoat} from '../../store/rig/boatEditing';
import {
  editComponent,
  replaceComponents,
} from '../../store/rig/componentEditing';
import {addCorrection} from '../../store/inspections/corrections';
import {saveCalibration} from '../../store/tension/gaugeCalibrations';
import {resolveBoatFinding} from '../../store/inspections/resolveBoatFinding';
import {
  insurerFormDeleted,
  saveInsurerForm,
} from '../../store/inspections/insurerForms';
import {savePhotoCaption} from '../../store/photos/photoEditing';
import {refreshToday} from '../../store/runtime';
import {settingsChanged} from '../../store/settings';
import {addReading, deleteReading} from '../../store/tension/tensionEditing';
import {createBoatPlan, setBoatDetails} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  createDefectAnswer,
  openInspection,
  rateComponent,
  recordItemTension,
  runInspection,
  skipRemainingAndComplete,
  unwrapResult,
} from '../../testing/inspections';
import {markPhoto, takePhoto} from '../../testing/photos';
import {
  getInspectionDocument,
  getReportText,
  INSURER_FORM_DRAFT,
} from '../../testing/reports';
import {CALIBRATION} from '../../testing/tension';
import {createTestStore} from '../../testing/testStore';

/** The document without its addendum. */
const getBody = (store, inspectionId) => {
  const {blocks, ...header} = getInspectionDocument(store, inspectionId);
  const addendumIndex = blocks.findIndex(({text}) => text === 'Addendum');
  return {...header, blocks: blocks.slice(0, addendumIndex)};
};

const addGaugeReading = ({store, portId}, value, date) =>
  unwrapResult(
    store.dispatch(
      addReading({componentId: portId, value, unit: 'gauge', date}),
    ),
  );

/** An Annual with every kind of finding, a photo and a compared reading. */
const createAnnualFixture = async () => {
  const fixture = await createInspectionFixture({installDate: '2016-06-15'});
  const {store, boatId, portId, starboardId} = fixture;
  addGaugeReading(fixture, 30, '2025-05-01');
  const [earlierReadingId] = Object.keys(store.getState().tensionReadings);
  rateComponent(store, starboardId, 'fair', {note: 'Rust stripe'});
  const inspectionId = openInspection(store, {
    boatId,
    templateId: 'annual',
    answers: {
      stockingTest: createDefectAnswer(portId, 'poor', {note: 'Snag'}),
      toggles: {rating: 'good'},
      spreaderAngle: {
        rating: 'fair',
        boatDefect: {rating: 'fair', description: 'Spreader droops'},
      },
    },
  });
  recordItemTension(store, inspectionId, portId, '27');
  const photo = await takePhoto(store, {
    boatId,
    inspectionId,
    itemId: 'stockingTest',
  });
  skipRemainingAndComplete(store, inspectionId);
  return {...fixture, inspectionId, earlierReadingId, photoId: photo.id};
};

const LATER_CHANGES = {
  'a component is renamed and redated': ({store, portId}) =>
    store.dispatch(
      editComponent(portId, {
        label: 'Front lower',
        material: 'rod',
        installDate: {date: '1999-01-01', precision: 'year'},
      }),
    ),
  'components are replaced': ({store, boatId, portId, starboardId}) =>
    store.dispatch(
      replaceComponents(boatId, {
        componentIds: [portId, starboardId],
        installDate: {date: '2026-01-01', precision: 'day'},
        note: '',
      }),
    ),
  'the boat is renamed and stays are removed': ({store, boatId}) =>
    unwrapResult(
      store.dispatch(
        editBoat(boatId, createBoatPlan({name: 'Fulmar', spreaderCounts: [1]})),
      ),
    ),
  'boat details are entered': ({store, boatId}) =>
    setBoatDetails(store, boatId, {hullNumber: 'ABC123'}),
  'its findings are closed': ({store, portId, starboardId}) => {
    rateComponent(store, portId, 'good', {reason: 'repaired'});
    rateComponent(store, starboardId, 'good', {reason: 'mistake'});
    const [findingId] = Object.keys(store.getState().boatFindings);
    unwrapResult(
      store.dispatch(resolveBoatFinding({findingId, reason: 'repaired'})),
    );
  },
  'a defect is recorded with the clock set back': ({store, starboardId}) => {
    store.device.clock.setNow('2020-01-01T12:00');
    rateComponent(store, starboardId, 'poor');
  },
  'a reading is backdated': fixture =>
    addGaugeReading(fixture, 40, '2026-01-01'),
  'the previous reading is deleted': ({store, earlierReadingId}) =>
    unwrapResult(store.dispatch(deleteReading(earlierReadingId))),
  'the gauge is calibrated': ({store, portId}) =>
    store.dispatch(
      saveCalibration({...CALIBRATION, gaugeName: '', stayIds: [portId]}),
    ),
  'its photo is marked up and captioned': async ({store, photoId}) => {
    await markPhoto(store, photoId);
    store.dispatch(savePhotoCaption(photoId, 'Later caption'));
  },
  'settings change': ({store}) =>
    store.dispatch(
      settingsChanged({
        warningYears: 5,
        tensionUnit: 'kg',
        inspectorName: 'B. Crew',
      }),
    ),
};

test('the body compares a reading with the one before it', async () => {
  const {store, inspectionId} = await createAnnualFixture();

  expect(getReportText(store, inspectionId).body).toContain(
    'Port D1F | 27 gauge units | 15 Jun 2026 | 30 gauge units | 1 May 2025 | Reading down 10%',
  );
});

test.each(Object.entries(LATER_CHANGES))(
  'the body is unchanged when, three years later, %s',
  async (_name, applyChange) => {
    const fixture = await createAnnualFixture();
    const {store, inspectionId} = fixture;
    const expectedBody = getBody(store, inspectionId);
    store.device.clock.setNow('2029-06-15T12:00');
    store.dispatch(refreshToday());
    const stateBefore = store.getState();

    await applyChange(fixture);

    expect(store.getState()).not.toBe(stateBefore);
    expect(getBody(store, inspectionId)).toEqual(expectedBody);
  },
);

test('a new mast does not rename a stay that was measured and then replaced', async () => {
  const {store, boatId, portId} = await createInspectionFixture();
  const inspectionId = openInspection(store, {boatId, templateId: 'annual'});
  recordItemTension(store, inspectionId, portId, '27');
  store.dispatch(replaceComponents(boatId, {componentIds: [portId], note: ''}));
  skipRemainingAndComplete(store, inspectionId);
  const expectedBody = getBody(store, inspectionId);

  store.dispatch(editBoat(boatId, createBoatPlan({rigType: 'ketch'})));

  expect(getBody(store, inspectionId)).toEqual(expectedBody);
});

test('the body is unchanged after a restart', async () => {
  const {store, inspectionId} = await createAnnualFixture();
  await store.saveChanges();

  const restartedStore = await createTestStore({device: store.device});

  expect(getBody(restartedStore, inspectionId)).toEqual(
    getBody(store, inspectionId),
  );
});

test('a correction adds only a notice ahead of the body', async () => {
  const {store, inspectionId} = await createAnnualFixture();
  const {blocks} = getBody(store, inspectionId);
  const [{readingId}] =
    store.getState().inspections[inspectionId].readingComparisons;

  store.dispatch(
    addCorrection({
      inspectionId,
      note: 'Wrong wire',
      mistakenReadingIds: [readingId],
    }),
  );

  expect(getBody(store, inspectionId).blocks).toEqual([
    expect.objectContaining({
      title: expect.stringContaining('Corrected on 15 Jun 2026'),
    }),
    ...blocks,
  ]);
});

test.each([
  [
    'edited',
    formId =>
      saveInsurerForm(
        {
          ...INSURER_FORM_DRAFT,
          name: 'RC-3',
          declaration: 'New',
          items: INSURER_FORM_DRAFT.items.slice(1),
        },
        formId,
      ),
  ],
  ['deleted', insurerFormDeleted],
])(
  "the body is unchanged when its insurer's form is %s",
  async (_name, createAction) => {
    const {store, boatId} = await createInspectionFixture();
    const templateId = unwrapResult(
      store.dispatch(saveInsurerForm(INSURER_FORM_DRAFT)),
    );
    const inspectionId = runInspection(store, {boatId, templateId});
    const expectedBody = getBody(store, inspectionId);

    store.dispatch(createAction(templateId));

    expect(getBody(store, inspectionId)).toEqual(expectedBody);
  },
);
