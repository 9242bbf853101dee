import {replaceComponents} from '../../store/rig/componentEditing';
import {addCorrection} from '../../store/inspections/corrections';
import {resolveBoatFinding} from '../../store/inspections/resolveBoatFinding';
import {refreshToday} from '../../store/runtime';
import {addBoat, findComponent, setBoatDetails} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  createDefectAnswer,
  openInspection,
  rateComponent,
  runInspection,
  skipRemainingAndComplete,
} from '../../testing/inspections';
import {markPhoto, takePhoto} from '../../testing/photos';
import {getReportText} from '../../testing/reports';

/** Port D1F was found Poor on 15 Jun 2026. The clock is now at 1 Aug 2026. */
const createDefectFixture = async () => {
  const fixture = await createInspectionFixture();
  const {store, boatId, portId} = fixture;
  const inspectionId = openInspection(store, {
    boatId,
    answers: {shrouds: createDefectAnswer(portId, 'poor', {note: 'Snag'})},
  });
  const photo = await takePhoto(store, {
    boatId,
    inspectionId,
    itemId: 'shrouds',
  });
  skipRemainingAndComplete(store, inspectionId);
  store.device.clock.setNow('2026-08-01T12:00');
  store.dispatch(refreshToday());
  return {
    ...fixture,
    inspectionId,
    photo,
    getAddendum: () => getReportText(store, inspectionId).addendum,
  };
};

const EMPTY_ADDENDUM =
  'Up to 1 Aug 2026, no correction, repair or new defect has been recorded.';

test('a later all-Good run is not listed as a repair', async () => {
  const {store, boatId, getAddendum} = await createDefectFixture();

  runInspection(store, {boatId});

  expect(getAddendum()).toBe(EMPTY_ADDENDUM);
});

test('a defect in an unfinished inspection is listed', async () => {
  const {store, boatId, starboardId, getAddendum} = await createDefectFixture();
  openInspection(store, {
    boatId,
    answers: {shrouds: createDefectAnswer(starboardId, 'poor', {note: 'Kink'})},
  });
  expect(getAddendum()).toContain(
    '1 Aug 2026 | Starboard D1F (forward lower) | Rated Poor in an unfinished inspection | Pre-Sail Quick Check · Kink',
  );
});

test("another boat's defects are not listed", async () => {
  const {store, getAddendum} = await createDefectFixture();

  rateComponent(store, findComponent(addBoat(store), 'Forestay').id, 'poor');

  expect(getAddendum()).toBe(EMPTY_ADDENDUM);
});

test('a correction is dated and printed beside the original entry', async () => {
  const {store, inspectionId, getAddendum} = await createDefectFixture();

  store.dispatch(
    addCorrection({inspectionId, itemId: 'shrouds', note: 'It was starboard'}),
  );

  expect(getAddendum()).toContain(
    '1 Aug 2026 | 8. Shrouds: Poor | Snag | It was starboard',
  );
});

test('a replacement is dated', async () => {
  const {store, boatId, portId, getAddendum} = await createDefectFixture();

  store.dispatch(
    replaceComponents(boatId, {
      componentIds: [portId],
      installDate: {date: '2026-07-20', precision: 'day'},
      note: 'New wire',
    }),
  );

  expect(getAddendum()).toContain(
    '1 Aug 2026 | Port D1F (forward lower) | Replaced: new part installed 20 Jul 2026 | New wire',
  );
});

test('a defect that returns is listed after its repair', async () => {
  const {store, portId, getAddendum} = await createDefectFixture();

  rateComponent(store, portId, 'good', {reason: 'repaired'});
  rateComponent(store, portId, 'poor');

  expect(getAddendum()).toMatch(
    /Rated Good: repaired .* Rated Poor \| Quick rate$/,
  );
});

test('a clock set back does not list a repair after the defect that followed it', async () => {
  const {store, portId, getAddendum} = await createDefectFixture();
  rateComponent(store, portId, 'good', {reason: 'repaired'});
  store.device.clock.setNow('2026-07-01T12:00');

  rateComponent(store, portId, 'poor');

  expect(getAddendum()).toMatch(/Rated Good: repaired .* Rated Poor/);
});

test('a repair that predates the reported defect is not listed', async () => {
  const {store, boatId, portId} = await createDefectFixture();
  const componentRatings = [
    {componentId: portId, rating: 'good', reason: 'repaired'},
  ];
  const openId = openInspection(store, {
    boatId,
    answers: {shrouds: {rating: 'good', componentRatings}},
  });
  const quickRatingId = rateComponent(store, portId, 'poor');

  skipRemainingAndComplete(store, openId);

  expect(getReportText(store, quickRatingId).addendum).toBe(EMPTY_ADDENDUM);
});

test('a repair made while the inspection was still open is listed', async () => {
  const {store, boatId, portId} = await createInspectionFixture();
  const id = openInspection(store, {
    boatId,
    answers: {shrouds: createDefectAnswer(portId, 'poor')},
  });
  rateComponent(store, portId, 'good', {reason: 'repaired'});

  skipRemainingAndComplete(store, id);

  expect(getReportText(store, id).addendum).toContain('Rated Good: repaired');
});

test('closing a boat finding that was recorded twice is listed once', async () => {
  const {store, boatId} = await createInspectionFixture();
  const answers = {
    shrouds: {
      rating: 'poor',
      boatDefect: {rating: 'poor', description: 'Spreader'},
    },
  };
  runInspection(store, {boatId, answers});
  const id = runInspection(store, {boatId, answers});
  const [findingId] = Object.keys(store.getState().boatFindings);

  store.dispatch(resolveBoatFinding({findingId, reason: 'repaired'}));

  expect(getReportText(store, id).addendum).toMatch(
    /What happened \| 15 Jun 2026 \| Spreader \| Finding closed: repaired$/,
  );
});

test('a hull number entered afterwards is dated', async () => {
  const {store, boatId, getAddendum} = await createDefectFixture();

  setBoatDetails(store, boatId, {hullNumber: 'ABC123'});

  expect(getAddendum()).toContain('1 Aug 2026 | Hull number | ABC123');
});

test('later markup is appended with its date', async () => {
  const {store, photo, getAddendum} = await createDefectFixture();

  await markPhoto(store, photo.id);

  expect(getAddendum()).toContain('8. Shrouds · Marked up 1 Aug 2026');
});
