import {setInstallDates} from '../../store/rig/componentEditing';
import {saveInspectionDetails} from '../../store/inspections/editInspection';
import {setBoatDetails} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {openInspection, rateComponent} from '../../testing/inspections';
import {completeAndGetBody, runAndGetBody} from '../../testing/reports';

test('identifies the boat', async () => {
  const fixture = await createInspectionFixture();
  setBoatDetails(fixture.store, fixture.boatId, {
    make: 'Cruiser 36',
    year: '1988',
    hullNumber: 'ABC123',
    ownerName: 'A. Owner',
  });

  expect(runAndGetBody(fixture)).toContain(
    'Make and model | Cruiser 36 | Year built | 1988 | Hull number | ABC123 | Owner | A. Owner',
  );
});

test('omits the policy number', async () => {
  const fixture = await createInspectionFixture();
  setBoatDetails(fixture.store, fixture.boatId, {policyNumber: 'HM-22'});

  expect(runAndGetBody(fixture)).not.toContain('HM-22');
});

test('states the dates, inspector and method', async () => {
  const {store, boatId} = await createInspectionFixture();
  const id = openInspection(store, {boatId});
  store.dispatch(
    saveInspectionDetails(id, {inspectorName: 'A. Owner', method: 'aloft'}),
  );
  store.device.clock.setNow('2026-06-17T12:00');

  expect(completeAndGetBody(store, id)).toContain(
    '15 Jun 2026 to 17 Jun 2026 | Inspected by | A. Owner | Method | Aloft',
  );
});

test('gives the chainplates their own age', async () => {
  const fixture = await createInspectionFixture({
    installDate: '2020-06-15',
    chainplateInstallDate: {date: '1988-01-01', precision: 'year'},
  });

  expect(runAndGetBody(fixture)).toContain(
    'Rig age | 6.0 years | Oldest installed 15 Jun 2020 | Chainplate age | 38.5 years | Oldest installed 1988',
  );
});

test('gives the rig age as a minimum when a stay is undated', async () => {
  const fixture = await createInspectionFixture({installDate: '2020-06-15'});
  fixture.store.dispatch(
    setInstallDates(fixture.boatId, [fixture.portId], undefined),
  );

  expect(runAndGetBody(fixture)).toContain(
    'Rig age | At least 6.0 years | 1 of 10 undated',
  );
});

test('counts neither skipped nor N/A items as checked', async () => {
  const {store, boatId} = await createInspectionFixture();
  const id = openInspection(store, {
    boatId,
    templateId: 'annual',
    answers: {toggles: {rating: 'good'}, bowsprit: {rating: 'na'}},
  });

  expect(completeAndGetBody(store, id)).toContain(
    '1 of 48 checked | 1 | Good | 0 | Fair | 0 | Poor | 1 | N/A | 46 | Not checked',
  );
});

test('names an older red finding before any number of amber ones', async () => {
  const fixture = await createInspectionFixture();
  rateComponent(fixture.store, fixture.portId, 'poor');
  const componentRatings = fixture.rig.components
    .filter(({kind}) => kind === 'toggle')
    .map(({id}) => ({componentId: id, rating: 'fair'}));

  const body = runAndGetBody(fixture, {
    templateId: 'annual',
    answers: {toggles: {rating: 'fair', componentRatings}},
  });

  expect(body).toMatch(/items \| Poor: Port D1F .* 8 more findings, 11 in all/);
});
