import {listApplicableComponents} from '../domain/componentKinds';
import {selectInspectionTemplate} from '../store/inspections/checklistSnapshots';
import {replaceComponents} from '../store/rig/componentEditing';
import {addCorrection} from '../store/inspections/corrections';
import {saveCalibration} from '../store/tension/gaugeCalibrations';
import {saveItemDiameter} from '../store/inspections/editInspection';
import {resolveBoatFinding} from '../store/inspections/resolveBoatFinding';
import {saveItemTensions} from '../store/tension/inspectionTensions';
import {saveInsurerForm} from '../store/inspections/insurerForms';
import {addPart} from '../store/quotes/partEditing';
import {createQuote} from '../store/quotes/quoteEditing';
import {addLine, addPartLine} from '../store/quotes/quoteLines';
import {sheetDraftChanged} from '../store/tension/tensionDrafts';
import {addReading} from '../store/tension/tensionEditing';
import {addBoat, findComponent, setBoatDetails} from './boats';
import {
  createDefectAnswer,
  openInspection,
  rateComponent,
  runInspection,
  skipRemainingAndComplete,
  unwrapResult,
} from './inspections';
import {markPhoto, takePhoto} from './photos';
import {createPartDraft} from './quotes';
import {createTestStore} from './testStore';

const WIRE_DIAMETER = {millimeters: 8, unit: 'mm', text: '8 mm'};
const READING_OPTIONS = {
  unit: 'gauge',
  gaugeName: 'Deck gauge',
  retuned: false,
};

const addInsurerInspection = (app, boatId, stay) => {
  const templateId = unwrapResult(
    app.dispatch(
      saveInsurerForm({
        name: 'Rig declaration',
        insurerName: 'Example Mutual',
        ratingLabels: {pass: 'OK', attention: 'Watch', fail: 'Renew'},
        declaration: 'I inspected the rig myself.',
        items: [
          {
            id: 'wires',
            section: 'A',
            number: '1',
            title: 'Wires',
            appliesTo: ['lower'],
          },
          {
            id: 'spars',
            section: 'A',
            number: '2',
            title: 'Spars',
            appliesTo: [],
          },
        ],
      }),
    ),
  );
  return runInspection(app, {
    boatId,
    templateId,
    answers: {
      wires: createDefectAnswer(stay.id, 'fail', {
        note: 'Two broken strands',
        location: 'lowerEnd',
      }),
      spars: {
        rating: 'attention',
        boatDefect: {rating: 'attention', description: 'Loose spreader'},
      },
    },
  });
};

const addMeasurements = (app, boatId, stay) => {
  const {dispatch, getState} = app;
  const componentId = stay.id;
  const points = [
    {reading: 20, load: 300},
    {reading: 35, load: 900},
  ];
  const {gaugeName} = READING_OPTIONS;
  unwrapResult(
    dispatch(
      saveCalibration({
        gaugeName,
        wireDiameter: WIRE_DIAMETER,
        loadUnit: 'kg',
        points,
        stayIds: [componentId],
      }),
    ),
  );
  unwrapResult(
    dispatch(
      addReading({
        ...READING_OPTIONS,
        componentId,
        value: 30,
        date: '2026-04-01',
      }),
    ),
  );

  const inspectionId = openInspection(app, {boatId, templateId: 'annual'});
  const {items} = selectInspectionTemplate(getState(), inspectionId);
  const getPage = measurement => ({
    inspectionId,
    itemId: items.find(
      item =>
        item.measurement === measurement &&
        listApplicableComponents(item, [stay]).length > 0,
    ).id,
  });
  const textByComponentId = {[componentId]: '25'};
  unwrapResult(
    dispatch(
      saveItemTensions({
        ...getPage('tension'),
        ...READING_OPTIONS,
        textByComponentId,
      }),
    ),
  );
  unwrapResult(
    dispatch(
      saveItemDiameter({
        ...getPage('diameter'),
        componentId,
        diameter: WIRE_DIAMETER,
      }),
    ),
  );
  skipRemainingAndComplete(app, inspectionId);
  dispatch(
    sheetDraftChanged({
      ...READING_OPTIONS,
      boatId,
      dateText: '',
      textByComponentId,
    }),
  );
};

const addQuote = ({dispatch}, boatId) => {
  const currency = 'GBP';
  const partId = unwrapResult(dispatch(addPart(createPartDraft({currency}))));
  const quoteId = unwrapResult(
    dispatch(createQuote({boatId, title: 'Refit', currency})),
  );
  unwrapResult(dispatch(addPartLine(quoteId, partId)));
  unwrapResult(dispatch(addLine(quoteId, {description: 'Crane', quantity: 1})));
};

/**
 * A saved store with records in every table, made by the app's own thunks.
 * `rig` is the sloop Måke, and `stay` its port D1F, which is rated Fail.
 * `otherRig` is the catboat Wren.
 */
export const createPopulatedStore = async options => {
  const app = await createTestStore(options);
  const otherRig = addBoat(app, {
    name: 'Wren',
    rigType: 'cat',
    spreaderCounts: [0],
  });
  const [otherComponent] = otherRig.components;
  rateComponent(app, otherComponent.id, 'good');
  await takePhoto(app, {
    boatId: otherRig.boat.id,
    componentId: otherComponent.id,
  });

  const rig = addBoat(app, {
    name: 'Måke',
    spreaderCounts: [1],
    installDate: '2016-06-15',
  });
  const boatId = rig.boat.id;
  const stay = findComponent(rig, 'D1F', 'port');
  setBoatDetails(app, boatId, {
    year: '1988',
    hullNumber: 'HULL-0042',
    ageLimitYears: 10,
  });
  const componentIds = [findComponent(rig, 'Forestay').id];
  app.dispatch(replaceComponents(boatId, {componentIds, note: 'Kinked'}));
  addMeasurements(app, boatId, stay);
  addQuote(app, boatId);
  const inspectionId = addInsurerInspection(app, boatId, stay);
  unwrapResult(
    app.dispatch(addCorrection({inspectionId, note: 'Seen from the deck'})),
  );
  const [findingId] = Object.keys(app.getState().boatFindings);
  unwrapResult(
    app.dispatch(resolveBoatFinding({findingId, reason: 'repaired'})),
  );
  const {id: photoId} = await takePhoto(app, {boatId, componentId: stay.id});
  const photo = await markPhoto(app, photoId);
  const openInspectionId = openInspection(app, {
    boatId,
    answers: {shrouds: {rating: 'good'}},
  });

  await app.saveChanges();
  return {...app, rig, otherRig, stay, photo, openInspectionId};
};
