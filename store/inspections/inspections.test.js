import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  createDefectAnswer,
  rateComponent,
  runInspection,
} from '../../testing/inspections';
import {selectCompletedInspections, selectRatingHistory} from './inspections';

let store, boatId, portId, starboardId;

beforeEach(async () => {
  ({store, boatId, portId, starboardId} = await createInspectionFixture());
});

const getHistory = componentId =>
  selectRatingHistory(store.getState(), componentId);

test('a quick rating is a completed inspection with one item', () => {
  rateComponent(store, portId, 'fair');
  expect(selectCompletedInspections(store.getState(), boatId)).toMatchObject([
    {templateId: 'quickRate', answers: [{rating: 'fair'}]},
  ]);
});

test('inspections are listed newest first even after the clock is set back', () => {
  const firstId = runInspection(store, {boatId});
  store.device.clock.setNow('2020-01-01T10:00');
  const secondId = runInspection(store, {boatId});
  const inspections = selectCompletedInspections(store.getState(), boatId);
  expect(inspections.map(({id}) => id)).toEqual([secondId, firstId]);
});

describe("a component's rating history", () => {
  test('gives each rating with its source and details, latest first', () => {
    runInspection(store, {boatId, templateId: 'insurance'});
    runInspection(store, {
      boatId,
      answers: {
        shrouds: createDefectAnswer(portId, 'poor', {
          location: 'lowerEnd',
          note: 'Broken strand',
        }),
      },
    });
    rateComponent(store, portId, 'good', {reason: 'mistake'});
    expect(getHistory(portId)).toMatchObject([
      {rating: 'good', sourceName: 'Quick rate', reason: 'mistake'},
      {
        rating: 'poor',
        sourceName: 'Pre-Sail Quick Check',
        location: 'lowerEnd',
        note: 'Broken strand',
      },
      {rating: 'pass', sourceName: 'Insurance Rig Inspection'},
    ]);
  });

  test("has only an inspection's worst result", () => {
    runInspection(store, {
      boatId,
      templateId: 'annual',
      answers: {stockingTest: createDefectAnswer(portId, 'fair')},
    });
    expect(getHistory(portId)).toMatchObject([{rating: 'fair'}]);
  });

  test('has no entry for a Good that left its finding open', () => {
    rateComponent(store, portId, 'poor');
    runInspection(store, {boatId});
    expect(getHistory(portId)).toMatchObject([{rating: 'poor'}]);
  });

  test("does not show the note about another component's defect", () => {
    const shrouds = createDefectAnswer(portId, 'poor', {
      coversRemaining: true,
      note: 'Broken strand',
    });
    runInspection(store, {boatId, answers: {shrouds}});
    expect(getHistory(starboardId)).toMatchObject([{rating: 'good', note: ''}]);
  });
});
