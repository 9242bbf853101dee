import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {selectBoatOpenInspection} from '../../store/inspections/openInspections';
import {selectRig} from '../../store/rig/rig';
import {openInspection} from '../inspections';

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

export const pickItem = (items, index) => items[index % items.length];

export const pickComponent = ({store, boatId, index}) =>
  pickItem(
    selectRig(store.getState(), boatId).components.filter(({role}) =>
      ROLES.includes(role),
    ),
    index,
  );

export const pickRecord = ({store, boatId, index}, tableName) =>
  pickItem(
    Object.values(store.getState()[tableName]).filter(
      record => !record.boatId || record.boatId === boatId,
    ),
    index,
  );

export const ensureOpenInspection = ({store, boatId, templateId}) =>
  selectBoatOpenInspection(store.getState(), boatId)?.id ??
  openInspection(store, {boatId, templateId});

export const pickPage = operation => {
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
