import fc from 'fast-check';
import {isStay} from '../domain/componentKinds';
import {RATINGS_BY_SCHEME} from '../domain/inspections/ratings';
import {RIG_TYPES} from '../domain/records/boat';
import {BUNDLED_TEMPLATE_IDS} from '../domain/records/checklist';
import {deleteBoat} from '../store/boatDeletion';
import {editBoat} from '../store/boatEditing';
import {resolveBoatFinding} from '../store/boatFindings';
import {selectInspectionTemplate} from '../store/checklistSnapshots';
import {replaceComponents} from '../store/componentEditing';
import {addCorrection} from '../store/corrections';
import {completeInspection} from '../store/inspecting/completeInspection';
import {discardInspection} from '../store/inspecting/discardInspection';
import {answerItem, saveItemNote} from '../store/inspecting/editInspection';
import {saveQuickRating} from '../store/inspecting/quickRate';
import {startInspection} from '../store/inspecting/startInspection';
import {saveItemTensions} from '../store/inspectionTensions';
import {selectBoatOpenInspection} from '../store/openInspections';
import {deletePhotoImage} from '../store/photoDeletion';
import {addPhoto} from '../store/photoEditing';
import {selectRig} from '../store/rig';
import {addReading, deleteReading} from '../store/tensionEditing';
import {addBoat, createBoatPlan} from './boats';
import {markPhoto} from './photos';

/** Each returns the action for a step's context. A thunk is free to refuse. */
const ACTIONS = {
  addBoat:
    ({app, pick}) =>
    () =>
      addBoat(app, {rigType: pick(RIG_TYPES)}),
  editBoat: ({boatId, pick}) =>
    editBoat(boatId, createBoatPlan({rigType: pick(RIG_TYPES)}), 'Converted'),
  deleteBoat: ({boatId}) => deleteBoat(boatId),
  replace: ({boatId, componentId, note}) =>
    replaceComponents(boatId, {componentIds: [componentId], note}),
  quickRate: ({componentId, note, pick}) =>
    saveQuickRating({
      componentId,
      note,
      rating: pick(['good', 'fair', 'poor']),
      reason: 'repaired',
    }),
  answerGood: ({page, ratings}) =>
    answerItem({...page, rating: ratings.good, withdrawalReason: 'repaired'}),
  answerDefect: ({page, ratings, componentId}) =>
    answerItem({
      ...page,
      rating: ratings.poor,
      componentRatings: [{componentId, rating: ratings.poor}],
      coversRemaining: true,
    }),
  answerUnassigned: ({page, ratings}) =>
    answerItem({...page, rating: ratings.fair}),
  writeNote: ({page, note}) => saveItemNote({...page, note}),
  measure: ({page, items, stayId, pick}) =>
    saveItemTensions({
      ...page,
      itemId:
        items.find(item => item.measurement === 'tension')?.id ?? page.itemId,
      unit: 'gauge',
      gaugeName: '',
      retuned: false,
      textByComponentId: {[stayId]: pick(['0', '25,5', 'slack'])},
    }),
  complete: ({page}) =>
    completeInspection(page.inspectionId, {skipRemaining: true}),
  discard: ({page, pick}) =>
    discardInspection(page.inspectionId, {keepRecords: pick([true, false])}),
  correct: ({pickRecord, note}) =>
    addCorrection({inspectionId: pickRecord('inspections')?.id, note}),
  resolveFinding: ({pickRecord, note}) =>
    resolveBoatFinding({
      findingId: pickRecord('boatFindings')?.id,
      reason: 'repaired',
      note,
    }),
  addReading: ({stayId, pick}) =>
    addReading({componentId: stayId, value: 30, unit: pick(['gauge', 'kg'])}),
  deleteReading: ({pickRecord}) =>
    deleteReading(pickRecord('tensionReadings')?.id),
  addPhoto: ({boatId, componentId, page, pick}) =>
    addPhoto({boatId, ...pick([{componentId}, page])}, 'camera'),
  markPhoto:
    ({app, photo}) =>
    () =>
      photo && markPhoto(app, photo.id),
  deletePhoto: ({photo}) =>
    deletePhotoImage(photo?.id, photo?.original.fileName),
};

/** Adds a boat and opens an inspection where the step would lack one. */
const createStepContext = (app, {choice, note}) => {
  const pick = values => values[choice % values.length];
  const pickRecord = tableName =>
    pick(Object.values(app.getState()[tableName]));
  const boatId = (pickRecord('boats') ?? addBoat(app).boat).id;
  app.dispatch(
    startInspection({boatId, templateId: pick(BUNDLED_TEMPLATE_IDS)}),
  );
  const inspectionId = selectBoatOpenInspection(app.getState(), boatId).id;
  const {items, ratingScheme} = selectInspectionTemplate(
    app.getState(),
    inspectionId,
  );
  const {components} = selectRig(app.getState(), boatId);
  return {
    app,
    note,
    pick,
    pickRecord,
    boatId,
    items,
    page: {inspectionId, itemId: pick(items).id},
    ratings: RATINGS_BY_SCHEME[ratingScheme],
    componentId: pick(components).id,
    stayId: pick(components.filter(isStay)).id,
    photo: pickRecord('photos'),
  };
};

export const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    choice: fc.nat(60),
    note: fc.string({unit: 'binary', maxLength: 20}),
  }),
  {maxLength: 60, size: 'max'},
);

/** Uses the app through its own thunks, as `stepsArbitrary` dictates. */
export const runSteps = async (app, steps) => {
  for (const step of steps) {
    await app.dispatch(ACTIONS[step.action](createStepContext(app, step)));
  }
};
