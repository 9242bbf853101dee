import {addBoat} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  createDefectAnswer,
  openInspection,
  rateComponent,
  runInspection,
} from '../../testing/inspections';
import {
  selectFindingsAtCompletion,
  selectOpenFindings,
  selectPendingDefectComponentIds,
} from './findings';
import {answerItem} from './editInspection';
import {saveQuickRating} from './quickRate';
import {resolveBoatFinding} from './resolveBoatFinding';
import {selectBoatCondition} from '../rig/rigStatus';

const CRACKED_SPREADER = {
  rating: 'poor',
  boatDefect: {rating: 'poor', description: 'Cracked port spreader'},
  note: 'At the root',
};

let store, boatId, portId, starboardId, getCondition;

beforeEach(async () => {
  ({store, boatId, portId, starboardId, getCondition} =
    await createInspectionFixture());
});

const listFindings = () => selectOpenFindings(store.getState(), boatId);

describe('a finding on a component', () => {
  test.each([
    ['fair', 'preSail'],
    ['poor', 'preSail'],
    ['poor', 'insurance'],
  ])('stays %s through an all-good %s inspection', (rating, templateId) => {
    rateComponent(store, portId, rating);
    runInspection(store, {boatId, templateId});
    expect([portId, starboardId].map(getCondition)).toEqual([rating, 'good']);
  });

  test.each(['good', 'fair'])(
    'is not quick rated %s without a reason',
    rating => {
      rateComponent(store, portId, 'poor');
      const result = store.dispatch(
        saveQuickRating({componentId: portId, rating}),
      );
      expect(result.error).toBe('reasonRequired');
    },
  );

  test('is not improved on a checklist page without a reason', () => {
    rateComponent(store, portId, 'poor');
    const inspectionId = openInspection(store, {
      boatId,
      templateId: 'insurance',
    });
    const result = store.dispatch(
      answerItem({
        inspectionId,
        itemId: 'lowerShrouds',
        ...createDefectAnswer(portId, 'attention'),
      }),
    );
    expect(result.error).toBe('reasonRequired');
  });

  test('closes with a better rating by name and a reason', () => {
    rateComponent(store, portId, 'poor');
    rateComponent(store, portId, 'good', {reason: 'repaired'});
    expect(listFindings()).toEqual([]);
  });

  test('keeps its opening date and note when it gets worse', () => {
    store.device.clock.setNow('2027-03-12T10:00');
    rateComponent(store, portId, 'fair', {note: 'Rust stripe'});
    store.device.clock.setNow('2027-05-03T10:00');
    rateComponent(store, portId, 'poor');
    expect(listFindings()).toMatchObject([
      {
        rating: 'poor',
        note: 'Rust stripe',
        openedAt: expect.stringContaining('2027-03-12'),
        ratedAt: expect.stringContaining('2027-05-03'),
      },
    ]);
  });

  test('is listed red before amber', () => {
    rateComponent(store, portId, 'fair');
    rateComponent(store, starboardId, 'poor');
    expect(listFindings().map(({id}) => id)).toEqual([starboardId, portId]);
  });
});

describe('a defect in an unfinished inspection', () => {
  beforeEach(() => {
    openInspection(store, {
      boatId,
      answers: {shrouds: createDefectAnswer(portId, 'poor')},
    });
  });

  test('is not quick rated better without a reason', () => {
    const result = store.dispatch(
      saveQuickRating({componentId: portId, rating: 'good'}),
    );
    expect(result.error).toBe('reasonRequired');
  });

  test('loses its mark once it is rated over with a reason', () => {
    rateComponent(store, portId, 'good', {reason: 'repaired'});
    expect(selectPendingDefectComponentIds(store.getState(), boatId)).toEqual(
      [],
    );
  });
});

describe('a finding on the boat', () => {
  const recordCrackedSpreader = () => {
    runInspection(store, {boatId, answers: {viewAloft: CRACKED_SPREADER}});
    return listFindings()[0].id;
  };

  test('keeps the boat red through an all-good inspection', () => {
    recordCrackedSpreader();
    runInspection(store, {boatId});
    expect(selectBoatCondition(store.getState(), boatId)).toBe('poor');
  });

  test('has its description and note', () => {
    recordCrackedSpreader();
    expect(listFindings()).toMatchObject([
      {description: 'Cracked port spreader', note: 'At the root'},
    ]);
  });

  test('is made from a Poor that never got a component', () => {
    runInspection(store, {boatId, answers: {shrouds: {rating: 'poor'}}});
    expect(listFindings()).toMatchObject([
      {type: 'boat', rating: 'poor', description: 'Shrouds'},
    ]);
  });

  test('is not closed without a reason', () => {
    const findingId = recordCrackedSpreader();
    expect(store.dispatch(resolveBoatFinding({findingId})).error).toBe(
      'reasonRequired',
    );
  });

  test('closes with a reason', () => {
    const findingId = recordCrackedSpreader();
    store.dispatch(resolveBoatFinding({findingId, reason: 'repaired'}));
    expect(listFindings()).toEqual([]);
  });

  test('goes from Poor to Fair with a reason, and stays on its page', () => {
    const findingId = recordCrackedSpreader();
    store.dispatch(
      resolveBoatFinding({findingId, reason: 'repaired', isStillFair: true}),
    );
    expect(listFindings()).toMatchObject([
      {
        rating: 'fair',
        description: 'Cracked port spreader',
        itemId: 'viewAloft',
      },
    ]);
  });

  test('recorded again as Fair stays one Poor finding with its first date', () => {
    recordCrackedSpreader();
    const [{openedAt}] = listFindings();
    store.device.clock.setNow('2027-05-03T10:00');
    const boatDefect = {rating: 'fair', description: 'cracked port spreader'};
    runInspection(store, {
      boatId,
      answers: {viewAloft: {rating: 'fair', boatDefect}},
    });
    expect(listFindings()).toMatchObject([{rating: 'poor', openedAt}]);
  });

  test('closes together with its repeats, but not with another defect', () => {
    recordCrackedSpreader();
    const findingId = recordCrackedSpreader();
    const boatDefect = {rating: 'fair', description: 'Bent wind vane'};
    runInspection(store, {
      boatId,
      answers: {viewAloft: {rating: 'fair', boatDefect}},
    });
    store.dispatch(resolveBoatFinding({findingId, reason: 'repaired'}));
    expect(listFindings()).toMatchObject([boatDefect]);
  });

  test('does not show on another boat', () => {
    recordCrackedSpreader();
    const other = addBoat(store, {name: 'Fulmar'});
    expect(selectOpenFindings(store.getState(), other.boat.id)).toEqual([]);
  });
});

test('the findings open at a completion stay the same after they are closed', () => {
  rateComponent(store, portId, 'poor');
  const inspectionId = runInspection(store, {
    boatId,
    answers: {viewAloft: CRACKED_SPREADER},
  });
  const findingsThen = listFindings();
  rateComponent(store, portId, 'good', {reason: 'repaired'});
  store.dispatch(
    resolveBoatFinding({findingId: findingsThen[1].id, reason: 'repaired'}),
  );
  rateComponent(store, starboardId, 'fair');
  expect(selectFindingsAtCompletion(store.getState(), inspectionId)).toEqual(
    findingsThen,
  );
});
