import {INSURER_FORM_LIMITS} from '../../domain/insurerForms/insurerForm';
import {TEXT_LIMITS} from '../../domain/records/common';
import {addBoat, findComponent} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  createDefectAnswer,
  openInspection,
  rateComponent,
  skipRemainingAndComplete,
} from '../../testing/inspections';
import {createTestStore} from '../../testing/testStore';
import {replaceComponents} from '../rig/componentEditing';
import {selectDraftAnswer} from './draftAnswers';
import {selectPendingDefectComponentIds} from './findings';
import {inspectionCompleted} from './inspections';
import {completeInspection} from './completeInspection';
import {discardInspection} from './discardInspection';
import {
  answerItem,
  goToItem,
  saveInspectionDetails,
  saveItemDiameter,
  saveItemNote,
} from './editInspection';
import {startInspection} from './startInspection';

let store, boatId, portId, starboardId, getCondition, inspectionId;

beforeEach(async () => {
  ({store, boatId, portId, starboardId, getCondition} =
    await createInspectionFixture());
  inspectionId = openInspection(store, {boatId});
});

const answerShrouds = answer =>
  store.dispatch(answerItem({inspectionId, itemId: 'shrouds', ...answer}));

const getShroudsAnswer = ({getState} = store) =>
  selectDraftAnswer(getState(), inspectionId, 'shrouds')?.answer;

describe('starting', () => {
  test('a boat has one open inspection at most', () => {
    const result = store.dispatch(
      startInspection({boatId, templateId: 'annual'}),
    );
    expect(result.error).toBe('inspectionAlreadyOpen');
  });

  test('another boat can have its own open inspection', () => {
    const other = addBoat(store, {name: 'Fulmar'});
    const result = store.dispatch(
      startInspection({boatId: other.boat.id, templateId: 'annual'}),
    );
    expect(result.ok).toBe(true);
  });
});

describe('answering', () => {
  test('an answer changes only the draft tables and the counter', () => {
    answerShrouds({rating: 'na'});
    const before = store.getState();
    answerShrouds({rating: 'good', shouldAdvance: true});
    const after = store.getState();
    const changedTables = Object.keys(after).filter(
      name => after[name] !== before[name],
    );
    expect(changedTables.sort()).toEqual([
      'counters',
      'draftAnswers',
      'openInspections',
    ]);
  });

  test('a Poor with no component yet survives a restart', async () => {
    answerShrouds({rating: 'poor'});
    await store.saveChanges();
    const restarted = await createTestStore({device: store.device});
    expect(getShroudsAnswer(restarted).rating).toBe('poor');
  });

  test('the others cannot be good until the defect has a component', () => {
    answerShrouds({rating: 'poor', coversRemaining: true});
    expect(getShroudsAnswer().coversRemaining).toBe(false);
  });

  test.each(['good', 'fair', 'na', 'notChecked'])(
    'an item answered %s with a Poor component is Poor',
    rating => {
      answerShrouds({...createDefectAnswer(portId, 'poor'), rating});
      expect(getShroudsAnswer()).toMatchObject({
        rating: 'poor',
        coversRemaining: false,
      });
    },
  );

  test('an unfinished defect marks the component and leaves its color', () => {
    answerShrouds(createDefectAnswer(portId, 'poor'));
    expect(selectPendingDefectComponentIds(store.getState(), boatId)).toEqual([
      portId,
    ]);
    expect(getCondition(portId)).toBe('unrated');
  });

  test('the marked ids keep their identity while other pages are answered', () => {
    answerShrouds(createDefectAnswer(portId, 'poor'));
    const before = selectPendingDefectComponentIds(store.getState(), boatId);
    store.dispatch(
      answerItem({inspectionId, itemId: 'toggles', rating: 'good'}),
    );
    expect(selectPendingDefectComponentIds(store.getState(), boatId)).toBe(
      before,
    );
  });

  test('a rating from the other scheme is refused', () => {
    expect(answerShrouds({rating: 'pass'}).error).toBe('invalidRating');
  });

  test('a component of another boat is refused', () => {
    const foreign = findComponent(
      addBoat(store, {name: 'Fulmar'}),
      'D1F',
      'port',
    );
    const result = answerShrouds(createDefectAnswer(foreign.id, 'poor'));
    expect(result.error).toBe('componentNotActive');
  });

  test('a defect can be made worse after its component is replaced', () => {
    answerShrouds(createDefectAnswer(portId, 'fair'));
    store.dispatch(
      replaceComponents(boatId, {componentIds: [portId], note: ''}),
    );
    expect(answerShrouds(createDefectAnswer(portId, 'poor')).ok).toBe(true);
  });

  test("a defect on the boat can be described by an insurer's longest title", () => {
    const description = 'x'.repeat(INSURER_FORM_LIMITS.itemTitle);
    const result = answerShrouds({
      rating: 'poor',
      boatDefect: {rating: 'poor', description},
    });
    expect(result.ok).toBe(true);
  });

  test('a note over the limit is refused rather than truncated', () => {
    const note = 'x'.repeat(TEXT_LIMITS.note + 1);
    const result = store.dispatch(
      saveItemNote({inspectionId, itemId: 'shrouds', note}),
    );
    expect(result.error).toBe('textTooLong');
  });
});

describe('rating over an unfinished defect', () => {
  beforeEach(() => {
    answerShrouds(createDefectAnswer(portId, 'poor'));
  });

  test.each([
    ['Good', () => ({rating: 'good'})],
    ['N/A', () => ({rating: 'na'})],
    ['Skip', () => ({rating: 'notChecked'})],
    ['Fair', () => createDefectAnswer(portId, 'fair')],
    ['another component', () => createDefectAnswer(starboardId, 'poor')],
  ])('with %s needs a reason', (_name, createAnswer) => {
    expect(answerShrouds(createAnswer()).error).toBe('reasonRequired');
  });

  test('records a repair on the new answer', () => {
    answerShrouds({rating: 'good', withdrawalReason: 'repaired'});
    expect(getShroudsAnswer().revision).toEqual({
      previousRating: 'poor',
      reason: 'repaired',
    });
  });

  test('records nothing of a mistake', () => {
    answerShrouds({rating: 'good', withdrawalReason: 'mistake'});
    expect(getShroudsAnswer()).toMatchObject({
      rating: 'good',
      revision: undefined,
    });
  });

  test('does not close an earlier finding on the same component', () => {
    rateComponent(store, portId, 'poor');
    answerShrouds({rating: 'good', withdrawalReason: 'mistake'});
    skipRemainingAndComplete(store, inspectionId);
    expect(getCondition(portId)).toBe('poor');
  });
});

describe('a completed inspection', () => {
  const getItemKey = () => ({inspectionId, itemId: 'shrouds'});
  const diameter = {millimeters: 8, unit: 'mm', text: '8 mm'};

  beforeEach(() => skipRemainingAndComplete(store, inspectionId));

  test.each([
    ['an answer', () => answerItem({...getItemKey(), rating: 'good'})],
    ['a note', () => saveItemNote({...getItemKey(), note: 'Late'})],
    [
      'a diameter',
      () => saveItemDiameter({...getItemKey(), componentId: portId, diameter}),
    ],
    ['new details', () => saveInspectionDetails(inspectionId, {notes: 'Late'})],
    ['a page change', () => goToItem(inspectionId, 1)],
    [
      'a second completion',
      () => completeInspection(inspectionId, {skipRemaining: true}),
    ],
    ['a discard', () => discardInspection(inspectionId, {keepRecords: false})],
  ])('refuses %s', async (_name, createThunk) => {
    const before = store.getState();
    const result = store.dispatch(createThunk());
    expect(store.getState()).toBe(before);
    expect((await result).ok).toBe(false);
  });

  test('is not overwritten by a plain action with its id', () => {
    const original = store.getState().inspections[inspectionId];
    store.dispatch(inspectionCompleted({...original, notes: 'Rewritten'}));
    expect(store.getState().inspections[inspectionId]).toBe(original);
  });
});
