import {
  CALIBRATION,
  createTensionStore,
  WIRE_DIAMETER,
} from '../../testing/tension';
import {
  calibrationDeleted,
  saveCalibration,
  selectCalibrations,
} from './gaugeCalibrations';

let store;
beforeEach(async () => {
  store = await createTensionStore();
  store.addPortReading(30, {gaugeName: CALIBRATION.gaugeName});
});

const savePoints = overrides =>
  store.dispatch(
    saveCalibration({
      ...CALIBRATION,
      id: undefined,
      stayIds: [store.portId],
      ...overrides,
    }),
  );

test('gives a load to the earlier readings of a chosen stay', () => {
  savePoints();
  expect(store.getPortSeries()[0].load).toEqual({value: 660, unit: 'lbf'});
});

test('does not overwrite the diameter of a stay that has one', () => {
  savePoints();
  savePoints({wireDiameter: {millimeters: 10, unit: 'mm', text: '10 mm'}});
  expect(store.getState().components[store.portId].diameter).toEqual(
    WIRE_DIAMETER,
  );
});

test('sorts points that were entered out of order', () => {
  savePoints({points: [...CALIBRATION.points].reverse()});
  expect(selectCalibrations(store.getState())[0].points).toEqual(
    CALIBRATION.points,
  );
});

test('refuses a second set of points for one gauge and size', () => {
  savePoints();
  expect(savePoints({gaugeName: 'loos pt3'}).error).toBe('duplicate');
});

test('replaces a set of points that is saved again', () => {
  savePoints({id: savePoints().value, loadUnit: 'kg'});
  expect(selectCalibrations(store.getState())).toMatchObject([
    {loadUnit: 'kg'},
  ]);
});

test('keeps the readings, without loads, when the points are deleted', () => {
  store.dispatch(calibrationDeleted(savePoints().value));
  expect(store.getPortSeries()).toMatchObject([{load: undefined}]);
});

test.each([
  [[[27, 500]], 'tooFewPoints'],
  [
    [
      [27, 500],
      [130, 660],
    ],
    'invalidPoint',
  ],
  [
    [
      [27, 500],
      [30, 66],
    ],
    'notAscending',
  ],
  [
    [
      [27, 500],
      [27, 660],
    ],
    'notAscending',
  ],
])('refuses the points %j as %s', (pairs, error) => {
  const points = pairs.map(([reading, load]) => ({reading, load}));
  expect(savePoints({points})).toEqual({ok: false, error});
});
