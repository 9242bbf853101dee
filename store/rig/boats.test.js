import {BOAT_DETAIL_FIELDS} from '../../domain/records/boat';
import {addBoat} from '../../testing/boats';
import {createTestStore} from '../../testing/testStore';
import {saveBoatDetails, selectBoat, setBoatArchived} from './boats';
import {selectCurrentBoat, selectRig} from './rig';

const BLANK_DETAILS = Object.fromEntries(
  BOAT_DETAIL_FIELDS.map(field => [field, '']),
);

let app;
let firstRig;
let secondRig;

beforeEach(async () => {
  app = await createTestStore();
  firstRig = addBoat(app, {name: 'Petrel'});
  secondRig = addBoat(app, {name: 'Fulmar'});
});

test('a new boat becomes the current boat', () => {
  expect(selectCurrentBoat(app.getState())).toEqual(secondRig.boat);
});

test('archiving the current boat switches to another', () => {
  app.dispatch(setBoatArchived(secondRig.boat.id, true));
  expect(selectCurrentBoat(app.getState())).toEqual(firstRig.boat);
});

test('restoring undoes archiving', () => {
  const boatId = secondRig.boat.id;
  app.dispatch(setBoatArchived(boatId, true));
  app.dispatch(setBoatArchived(boatId, false));
  expect(selectRig(app.getState(), boatId)).toEqual(secondRig);
});

describe('saveBoatDetails', () => {
  const saveDetails = values => {
    app.dispatch(
      saveBoatDetails(firstRig.boat.id, {...BLANK_DETAILS, ...values}),
    );
    return selectBoat(app.getState(), firstRig.boat.id).details;
  };

  test('dates only the values that changed', () => {
    const before = saveDetails({make: 'Contessa 32'});
    app.device.clock.setNow('2028-01-01T12:00');
    const after = saveDetails({make: 'Contessa 32 ', year: '1978'});
    expect(after.make).toEqual(before.make);
    expect(after.year.updatedAt).toMatch(/^2028-01-01/);
  });

  test('removes a detail that is left blank', () => {
    saveDetails({make: 'Contessa 32'});
    expect(saveDetails({make: ' '})).toEqual({});
  });
});
