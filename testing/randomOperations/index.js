import fc from 'fast-check';
import {RATINGS_BY_SCHEME} from '../domain/inspections/ratings';
import {RERATE_REASONS} from '../domain/records/inspection';
import {deleteBoat} from '../store/boatDeletion';
import {editBoat} from '../store/boatEditing';
import {resolveBoatFinding} from '../store/inspecting/resolveBoatFinding';
import {selectInspectionTemplate} from '../store/checklistSnapshots';
import {editComponent, replaceComponents} from '../store/componentEditing';
import {addCorrection} from '../store/corrections';
import {completeInspection} from '../store/inspecting/completeInspection';
import {discardInspection} from '../store/inspecting/discardInspection';
import {answerItem} from '../store/inspecting/editInspection';
import {saveQuickRating} from '../store/inspecting/quickRate';
import {saveItemTensions} from '../store/inspectionTensions';
import {selectBoatOpenInspection} from '../store/openInspections';
import {deletePhotoImage} from '../store/photoDeletion';
import {addPhoto} from '../store/photoEditing';
import {selectRig} from '../store/rig';
import {addReading, deleteReading} from '../store/tensionEditing';
import {createBoatPlan} from './boats';
import {openInspection} from './inspections';

// Few items and components, so that random operations often meet on one.
const ITEM_IDS = [
  'shrouds',
  'stockingTest',
  'staysAloft',
  'lowerShrouds',
  'intermediateShrouds',
  'gooseneck',
];
const ROLES = ['forwardLower', 'intermediate'];

const pickItem = (items, index) => items[index % items.length];

const pickComponent = ({store, boatId, index}) =>
  pickItem(
    selectRig(store.getState(), boatId).components.filter(({role}) =>
      ROLES.includes(role),
    ),
    index,
  );

const pickRecord = ({store, boatId, index}, tableName) =>
  pickItem(
    Object.values(store.getState()[tableName]).filter(
      record => record.boatId === boatId,
    ),
    index,
  );

const ensureOpenInspection = ({store, boatId, templateId}) =>
  selectBoatOpenInspection(store.getState(), boatId)?.id ??
  openInspection(store, {boatId, templateId});

const pickPage = operation => {
  const inspectionId = ensureOpenInspection(operation);
  const template = selectInspectionTemplate(
    operation.store.getState(),
    inspectionId,
  );
  const items = template.items.filter(({id}) => ITEM_IDS.includes(id));
  return {
    key: {inspectionId, itemId: pickItem(items, operation.itemIndex).id},
    ratings: RATINGS_BY_SCHEME[template.ratingScheme],
  };
};

const answerPage = (operation, createAnswer) => {
  const {key, ratings} = pickPage(operation);
  return answerItem({
    ...key,
    withdrawalReason: operation.reason,
    ...createAnswer(ratings),
  });
};

/** Each returns a thunk. The store refuses many of them, which is intended. */
const THUNK_CREATORS = {
  rateItemGood: operation =>
    answerPage(operation, ({good}) => ({rating: good})),
  rateItemPoor: operation =>
    answerPage(operation, ({poor}) => ({rating: poor})),
  skipItem: operation =>
    answerPage(operation, () => ({
      rating: operation.flag ? 'na' : 'notChecked',
    })),
  rateByName: operation =>
    answerPage(operation, ratings => {
      const {condition, reason, flag} = operation;
      const rating = ratings[condition];
      const componentId = pickComponent(operation).id;
      return {
        rating,
        componentRatings: [{componentId, rating, reason}],
        coversRemaining: flag,
      };
    }),
  quickRate: operation =>
    saveQuickRating({
      componentId: pickComponent(operation).id,
      rating: operation.condition,
      reason: operation.reason,
      photoIds: Object.keys(operation.store.getState().photos),
    }),
  complete: operation =>
    completeInspection(ensureOpenInspection(operation), {skipRemaining: true}),
  discard: operation =>
    discardInspection(ensureOpenInspection(operation), {
      keepRecords: operation.flag,
    }),
  resolveFinding: operation =>
    resolveBoatFinding({
      findingId: pickRecord(operation, 'boatFindings')?.id,
      reason: operation.reason,
    }),
  addCorrection: operation =>
    addCorrection({
      inspectionId: pickRecord(operation, 'inspections')?.id,
      note: 'Wrong side',
    }),
  replaceComponent: operation =>
    replaceComponents(operation.boatId, {
      componentIds: [pickComponent(operation).id],
      note: '',
    }),
  editComponent: operation =>
    editComponent(pickComponent(operation).id, {
      label: `Stay ${operation.itemIndex}`,
      material: operation.flag ? 'rod' : 'wire1x19',
    }),
  editSpreaders: ({boatId, index, reason}) =>
    editBoat(
      boatId,
      createBoatPlan({spreaderCounts: [1 + (index % 3)]}),
      reason,
    ),
  measureItem: operation =>
    saveItemTensions({
      inspectionId: ensureOpenInspection(operation),
      itemId: 'tensionReadings',
      unit: 'gauge',
      gaugeName: '',
      retuned: false,
      textByComponentId: {
        [pickComponent(operation).id]: String(operation.itemIndex),
      },
    }),
  addReading: operation =>
    addReading({
      componentId: pickComponent(operation).id,
      value: 30,
      unit: 'gauge',
    }),
  deleteReading: operation =>
    deleteReading(pickRecord(operation, 'tensionReadings')?.id),
  addPhoto: operation => {
    const target = operation.flag
      ? pickPage(operation).key
      : {componentId: pickComponent(operation).id};
    return addPhoto({boatId: operation.boatId, ...target}, 'camera');
  },
  deletePhoto: operation => {
    const photo = pickRecord(operation, 'photos');
    return deletePhotoImage(photo?.id, photo?.original.fileName);
  },
  deleteBoat: ({boatId}) => deleteBoat(boatId),
};

const DEFAULT_WEIGHT = 4;
const WEIGHTS = {
  rateItemGood: 16,
  rateByName: 20,
  quickRate: 14,
  complete: 12,
  deleteBoat: 1,
};

export const operationArbitrary = fc.record({
  type: fc.oneof(
    ...Object.keys(THUNK_CREATORS).map(type => ({
      arbitrary: fc.constant(type),
      weight: WEIGHTS[type] ?? DEFAULT_WEIGHT,
    })),
  ),
  boatIndex: fc.constantFrom(0, 0, 0, 1),
  templateId: fc.constantFrom('annual', 'insurance', 'preSail'),
  index: fc.nat(11),
  itemIndex: fc.nat(5),
  condition: fc.constantFrom('good', 'fair', 'poor'),
  reason: fc.constantFrom(undefined, undefined, ...RERATE_REASONS),
  flag: fc.boolean(),
  // The clock also moves backwards.
  dayOfMonth: fc.integer({min: 10, max: 28}),
});

export const applyOperation = async (store, boatId, operation) => {
  store.device.clock.setNow(`2027-03-${operation.dayOfMonth}T10:00`);
  await store.dispatch(
    THUNK_CREATORS[operation.type]({...operation, store, boatId}),
  );
};
