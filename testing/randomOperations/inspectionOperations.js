import {deleteBoat} from '../../store/rig/boatDeletion';
import {editBoat} from '../../store/rig/boatEditing';
import {resolveBoatFinding} from '../../store/inspections/resolveBoatFinding';
import {
  editComponent,
  replaceComponents,
} from '../../store/rig/componentEditing';
import {addCorrection} from '../../store/inspections/corrections';
import {completeInspection} from '../../store/inspections/completeInspection';
import {discardInspection} from '../../store/inspections/discardInspection';
import {answerItem} from '../../store/inspections/editInspection';
import {saveQuickRating} from '../../store/inspections/quickRate';
import {saveItemTensions} from '../../store/tension/inspectionTensions';
import {deletePhotoImage} from '../../store/photos/photoDeletion';
import {addPhoto} from '../../store/photos/photoEditing';
import {addReading, deleteReading} from '../../store/tension/tensionEditing';
import {createBoatPlan} from '../boats';
import {
  ensureOpenInspection,
  pickComponent,
  pickPage,
  pickRecord,
} from './targets';

const answerPage = (operation, createAnswer) => {
  const {key, ratings} = pickPage(operation);
  return answerItem({
    ...key,
    withdrawalReason: operation.reason,
    ...createAnswer(ratings),
  });
};

/** Each returns a thunk. The store refuses many of them, which is intended. */
export const INSPECTION_OPERATIONS = {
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
      isStillFair: operation.flag,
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
