import {countItems} from '../../domain/inspections/itemCounts';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  answerItems,
  createDefectAnswer,
  openInspection,
  rateComponent,
  runInspection,
  skipRemainingAndComplete,
} from '../../testing/inspections';
import {createTestStore} from '../../testing/testStore';
import {componentsSaved} from '../rig/components';
import {selectLastCompletions} from './inspections';
import {completeInspection} from './completeInspection';
import {saveInspectionDetails, saveItemNote} from './editInspection';

const GOOD = {rating: 'good'};

let store, rig, boatId, portId, starboardId, getCondition;

beforeEach(async () => {
  ({store, rig, boatId, portId, starboardId, getCondition} =
    await createInspectionFixture());
});

// The Annual items `stockingTest` and `staysAloft` both cover every wire.
const openAnnual = answers =>
  openInspection(store, {boatId, templateId: 'annual', answers});

const completeAnnual = answers => {
  const inspectionId = openAnnual(answers);
  skipRemainingAndComplete(store, inspectionId);
  return store.getState().inspections[inspectionId];
};

describe('what an answer rates', () => {
  test('Good rates only the components that the item applies to', () => {
    completeAnnual({turnbuckleLocking: GOOD});
    const rated = rig.components.filter(({id}) => getCondition(id) === 'good');
    expect(rated.map(({kind}) => kind)).toEqual(Array(10).fill('turnbuckle'));
  });

  test('Good for a straight mast rates no component', () => {
    completeAnnual({mastStraightness: GOOD});
    expect(store.getState().latestRatings).toEqual({});
  });

  test('the components that were not picked stay unrated', () => {
    completeAnnual({stockingTest: createDefectAnswer(portId, 'poor')});
    expect([portId, starboardId].map(getCondition)).toEqual([
      'poor',
      'unrated',
    ]);
  });

  test('"the others are good" rates the components that were not picked', () => {
    completeAnnual({
      stockingTest: createDefectAnswer(portId, 'poor', {coversRemaining: true}),
    });
    expect([portId, starboardId].map(getCondition)).toEqual(['poor', 'good']);
  });

  test('Good does not cover a component that was fitted after it', () => {
    const inspectionId = openAnnual({stockingTest: GOOD});
    const added = {...store.getState().components[portId], id: 'added'};
    store.dispatch(componentsSaved([added]));
    skipRemainingAndComplete(store, inspectionId);
    expect(getCondition('added')).toBe('unrated');
  });

  test.each(['na', 'notChecked'])('%s displaces no rating', rating => {
    const quickRatingId = rateComponent(store, portId, 'good');
    completeAnnual({stockingTest: {rating}});
    expect(store.getState().latestRatings[portId].inspectionId).toBe(
      quickRatingId,
    );
  });
});

describe('which rating wins', () => {
  test.each([
    ['stockingTest', 'staysAloft'],
    ['staysAloft', 'stockingTest'],
  ])('Poor on %s beats a later Good on %s', (poorItemId, goodItemId) => {
    completeAnnual({
      [poorItemId]: createDefectAnswer(portId, 'poor'),
      [goodItemId]: GOOD,
    });
    expect(getCondition(portId)).toBe('poor');
  });

  test('a quick Poor on 5 Mar beats a Good from 1 Mar that is completed on 10 Mar', () => {
    store.device.clock.setNow('2027-03-01T10:00');
    const inspectionId = openAnnual({stockingTest: GOOD});
    store.device.clock.setNow('2027-03-05T10:00');
    rateComponent(store, portId, 'poor');
    store.device.clock.setNow('2027-03-10T10:00');
    skipRemainingAndComplete(store, inspectionId);
    expect(getCondition(portId)).toBe('poor');
  });

  test('a clock set back does not reorder ratings', () => {
    runInspection(store, {boatId});
    store.device.clock.setNow('2020-01-01T10:00');
    rateComponent(store, portId, 'poor');
    expect(getCondition(portId)).toBe('poor');
  });

  test('a repair recorded before completion beats the older Poor', () => {
    const inspectionId = openAnnual({
      stockingTest: createDefectAnswer(portId, 'poor'),
    });
    rateComponent(store, portId, 'good', {reason: 'repaired'});
    skipRemainingAndComplete(store, inspectionId);
    expect(getCondition(portId)).toBe('good');
  });

  test('a Fair found after that repair is not hidden by the older Poor', () => {
    const inspectionId = openAnnual({
      stockingTest: createDefectAnswer(portId, 'poor'),
    });
    rateComponent(store, portId, 'good', {reason: 'repaired'});
    answerItems(store, inspectionId, {
      staysAloft: createDefectAnswer(portId, 'fair'),
    });
    skipRemainingAndComplete(store, inspectionId);
    expect(getCondition(portId)).toBe('fair');
  });

  test('adding a location to a Fair does not move it after a newer Poor', () => {
    const inspectionId = openAnnual({
      stockingTest: createDefectAnswer(portId, 'fair'),
    });
    rateComponent(store, portId, 'poor');
    answerItems(store, inspectionId, {
      stockingTest: createDefectAnswer(portId, 'fair', {location: 'middle'}),
    });
    skipRemainingAndComplete(store, inspectionId);
    expect(getCondition(portId)).toBe('poor');
  });
});

describe('completion', () => {
  test('is refused while an item is neither rated nor skipped', () => {
    const inspectionId = openAnnual({stockingTest: GOOD});
    expect(store.dispatch(completeInspection(inspectionId)).error).toBe(
      'itemsUnanswered',
    );
  });

  test('counts neither N/A nor a skipped item as checked', () => {
    const {answers} = completeAnnual({
      stockingTest: GOOD,
      boom: {rating: 'poor'},
      rodStays: {rating: 'na'},
    });
    expect(countItems(answers)).toMatchObject({
      total: 48,
      checked: 2,
      good: 1,
      poor: 1,
      na: 1,
      notChecked: 45,
    });
  });

  test('keeps the note of an item that was never answered', () => {
    const inspectionId = openAnnual({});
    store.dispatch(
      saveItemNote({
        inspectionId,
        itemId: 'serviceRecords',
        note: 'Invoices at home',
      }),
    );
    skipRemainingAndComplete(store, inspectionId);
    expect(store.getState().inspections[inspectionId].answers[0]).toMatchObject(
      {rating: 'notChecked', note: 'Invoices at home'},
    );
  });

  test('with nothing checked does not count as last done', () => {
    const checked = completeAnnual({stockingTest: GOOD});
    completeAnnual({});
    expect(selectLastCompletions(store.getState(), boatId).annual).toBe(
      checked,
    );
  });

  test('remembers the inspector but not the method', () => {
    const firstId = openAnnual({});
    store.dispatch(
      saveInspectionDetails(firstId, {
        inspectorName: 'The skipper ',
        method: 'aloft',
      }),
    );
    skipRemainingAndComplete(store, firstId);
    const secondId = openAnnual({});
    const {inspectorName, method} = store.getState().openInspections[secondId];
    expect([inspectorName, method]).toEqual(['The skipper', undefined]);
  });
});

describe('snapshots', () => {
  const countStoredBytes = () =>
    Buffer.byteLength([...store.device.storage.rows.values()].join(''));

  test('a repeat all-good pre-sail adds at most 8 KB, also after a restart', async () => {
    runInspection(store, {boatId});
    await store.saveChanges();
    const bytesBefore = countStoredBytes();
    const restarted = await createTestStore({device: store.device});
    runInspection(restarted, {boatId});
    await restarted.saveChanges();
    expect(countStoredBytes() - bytesBefore).toBeGreaterThan(0);
    expect(countStoredBytes() - bytesBefore).toBeLessThanOrEqual(8000);
  });

  test('each inspection keeps the label that the component had then', () => {
    const first = completeAnnual({stockingTest: GOOD});
    store.dispatch(
      componentsSaved([
        {...store.getState().components[portId], label: 'Renamed'},
      ]),
    );
    const second = completeAnnual({stockingTest: GOOD});
    const getLabel = ({rigSnapshotId}) =>
      store
        .getState()
        .rigSnapshots[rigSnapshotId].components.find(({id}) => id === portId)
        .label;
    expect([first, second].map(getLabel)).toEqual(['D1F', 'Renamed']);
  });
});
