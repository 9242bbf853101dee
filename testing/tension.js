import {buildSeries} from '../domain/tension/series';
import {addReading} from '../store/tension/tensionEditing';
import {selectSeries} from '../store/tension/tensionSeries';
import {addBoat, findComponent} from './boats';
import {restartStore} from './storedRecords';
import {createTestStore} from './testStore';

export const WIRE_DIAMETER = {millimeters: 7.9375, unit: 'in', text: '5/16 in'};

export const CALIBRATION = {
  id: 'calibration',
  gaugeName: 'Loos PT-3',
  wireDiameter: WIRE_DIAMETER,
  loadUnit: 'lbf',
  points: [
    {reading: 27, load: 500},
    {reading: 30, load: 660},
  ],
};

/**
 * One reading a year from 1 May 2020, with ids `reading-0` and so on. Each input
 * is a value in gauge units, or the fields of a `TensionReading`.
 */
export const createSeries = (inputs, context = {}) =>
  buildSeries(
    inputs.map((input, index) => ({
      id: `reading-${index}`,
      boatId: 'boat',
      componentId: 'stay',
      unit: 'gauge',
      takenAt: `${2020 + index}-05-01T12:00:00.000Z`,
      retuned: false,
      ...(typeof input === 'number' ? {value: input} : input),
    })),
    {calibrations: [], mistakenReadingIds: new Set(), ...context},
  );

export const createComponentSeries = (side, inputs, context) => ({
  component: {id: `${side}-stay`, side},
  series: createSeries(inputs, context),
});

/** A loaded store with a sloop, and shortcuts to its two cap shrouds. */
export const createTensionStore = async () => {
  const testStore = await createTestStore();
  const rig = addBoat(testStore.store);
  const portId = findComponent(rig, 'V1', 'port').id;
  return {
    ...testStore,
    boatId: rig.boat.id,
    portId,
    starboardId: findComponent(rig, 'V1', 'starboard').id,
    addPortReading: (value, details) =>
      testStore.dispatch(
        addReading({componentId: portId, value, unit: 'gauge', ...details}),
      ),
    getPortSeries: () => selectSeries(testStore.getState(), portId),
    /** The state of a second store, loaded from the same device. */
    getStateAfterRestart: async () =>
      (await restartStore(testStore)).getState(),
  };
};
