import {RATINGS_BY_SCHEME} from '../domain/inspections/ratings';
import {selectInspectionTemplate} from '../store/inspections/checklistSnapshots';
import {completeInspection} from '../store/inspections/completeInspection';
import {answerItem, saveItemNote} from '../store/inspections/editInspection';
import {saveQuickRating} from '../store/inspections/quickRate';
import {startInspection} from '../store/inspections/startInspection';
import {saveItemTensions} from '../store/tension/inspectionTensions';
import {selectInspectionReadings} from '../store/tension/tensionReadings';

export const unwrapResult = result => {
  if (!result.ok) {
    throw new Error(`Expected a successful result, got error ${result.error}`);
  }
  return result.value;
};

/** The answer that gives one component a defect by name. */
export const createDefectAnswer = (componentId, rating, details = {}) => {
  const {location, reason, ...rest} = details;
  return {
    rating,
    componentRatings: [{componentId, rating, location, reason}],
    ...rest,
  };
};

/** `answers` maps an item id to an `AnswerInput` with an optional `note`. */
export const answerItems = ({dispatch}, inspectionId, answers) => {
  for (const [itemId, {note, ...answer}] of Object.entries(answers)) {
    unwrapResult(dispatch(answerItem({inspectionId, itemId, ...answer})));
    if (note) {
      unwrapResult(dispatch(saveItemNote({inspectionId, itemId, note})));
    }
  }
};

/** Starts an inspection, answers only `answers`, and returns its id. */
export const openInspection = (
  store,
  {boatId, templateId = 'preSail', answers = {}},
) => {
  const id = unwrapResult(
    store.dispatch(startInspection({boatId, templateId})),
  );
  answerItems(store, id, answers);
  return id;
};

/** Completes an inspection whose other items are Good or Pass. Returns its id. */
export const runInspection = (store, {boatId, templateId, answers = {}}) => {
  const id = openInspection(store, {boatId, templateId});
  const {items, ratingScheme} = selectInspectionTemplate(store.getState(), id);
  const goodAnswer = {rating: RATINGS_BY_SCHEME[ratingScheme].good};
  answerItems(store, id, {
    ...Object.fromEntries(items.map(item => [item.id, goodAnswer])),
    ...answers,
  });
  unwrapResult(store.dispatch(completeInspection(id)));
  return id;
};

export const skipRemainingAndComplete = ({dispatch}, inspectionId) =>
  unwrapResult(
    dispatch(completeInspection(inspectionId, {skipRemaining: true})),
  );

/** Returns the id of the quick rating's inspection. */
export const rateComponent = ({dispatch}, componentId, rating, details = {}) =>
  unwrapResult(dispatch(saveQuickRating({componentId, rating, ...details})));

/** Types one gauge reading on the tension page. Returns the reading's id. */
export const recordItemTension = (store, inspectionId, componentId, text) => {
  unwrapResult(
    store.dispatch(
      saveItemTensions({
        inspectionId,
        itemId: 'tensionReadings',
        unit: 'gauge',
        gaugeName: '',
        retuned: false,
        textByComponentId: {[componentId]: text},
      }),
    ),
  );
  return selectInspectionReadings(store.getState(), inspectionId).find(
    reading => reading.componentId === componentId,
  )?.id;
};
