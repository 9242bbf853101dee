import {replaceComponents} from '../../store/rig/componentEditing';
import {addCorrection} from '../../store/inspections/corrections';
import {selectRigSummaryReport} from '../../store/reports/rigSummary';
import {refreshToday} from '../../store/runtime';
import {addReading} from '../../store/tension/tensionEditing';
import {setBoatDetails} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  answerItems,
  createDefectAnswer,
  openInspection,
  rateComponent,
  runInspection,
} from '../../testing/inspections';
import {getDocumentText, getRigSummaryDocument} from '../../testing/reports';

const getSummaryText = ({store, boatId}) =>
  getDocumentText(store, getRigSummaryDocument(store, boatId));

test('says that a new boat has not been inspected', async () => {
  const text = getSummaryText(await createInspectionFixture());

  expect(text).toContain('Not rated: 50 of 50 components');
  expect(text).toContain('No checklist inspection has been completed.');
});

test('ages the rig to today', async () => {
  const fixture = await createInspectionFixture({installDate: '2016-06-15'});
  fixture.store.device.clock.setNow('2029-06-15T12:00');

  fixture.store.dispatch(refreshToday());

  expect(getSummaryText(fixture)).toContain(
    'Overdue for replacement: 10 stays',
  );
});

test('gives each rating its date and source', async () => {
  const fixture = await createInspectionFixture();

  runInspection(fixture.store, {boatId: fixture.boatId});

  expect(getSummaryText(fixture)).toContain(
    'Port D1F (forward lower) | 1x19 wire | Age unknown | Good, 15 Jun 2026 | Pre-Sail Quick Check',
  );
});

test('keeps a finding open after an all-Good run', async () => {
  const fixture = await createInspectionFixture();
  rateComponent(fixture.store, fixture.portId, 'poor');

  runInspection(fixture.store, {boatId: fixture.boatId});

  expect(getSummaryText(fixture)).toContain(
    'Poor: Port D1F (finding 1, open since 15 Jun 2026)',
  );
});

test('drops the finding of a replaced component', async () => {
  const fixture = await createInspectionFixture();
  const {store, boatId, portId} = fixture;
  rateComponent(store, portId, 'poor');

  store.dispatch(replaceComponents(boatId, {componentIds: [portId], note: ''}));

  expect(getSummaryText(fixture)).toContain('No finding is open');
});

test('lists a defect in an unfinished inspection', async () => {
  const fixture = await createInspectionFixture();
  const {store, boatId, portId} = fixture;

  openInspection(store, {
    boatId,
    answers: {shrouds: createDefectAnswer(portId, 'poor')},
  });

  expect(getSummaryText(fixture)).toContain(
    'Poor: Port D1F (finding 1, unfinished inspection)',
  );
});

test.each([
  [10, true],
  [11, false],
])(
  "ten-year-old stays against an insurer's limit of %i years: reached is %s",
  async (ageLimitYears, isReached) => {
    const fixture = await createInspectionFixture({installDate: '2016-06-15'});

    setBoatDetails(fixture.store, fixture.boatId, {ageLimitYears});

    const text = getSummaryText(fixture);
    expect(text).toContain(`Insurer’s age limit | ${ageLimitYears} years`);
    expect(text.includes('At or past the insurer’s age limit: 10 stays')).toBe(
      isReached,
    );
  },
);

test('says when a listed inspection was corrected', async () => {
  const fixture = await createInspectionFixture();
  const inspectionId = runInspection(fixture.store, {boatId: fixture.boatId});

  fixture.store.dispatch(addCorrection({inspectionId, note: 'Rushed'}));

  expect(getSummaryText(fixture)).toContain('15 of 15 checked | Corrected');
});

test('flags the latest reading', async () => {
  const fixture = await createInspectionFixture();
  const reading = {componentId: fixture.portId, unit: 'gauge'};

  fixture.store.dispatch(
    addReading({...reading, value: 30, date: '2025-05-01'}),
  );
  fixture.store.dispatch(addReading({...reading, value: 25}));

  expect(getSummaryText(fixture)).toContain('Reading down 17% (flagged)');
});

test('a Good answer in the runner does not rebuild an open summary', async () => {
  const {store, boatId} = await createInspectionFixture();
  const inspectionId = openInspection(store, {boatId});
  const report = selectRigSummaryReport(store.getState(), boatId);

  answerItems(store, inspectionId, {shrouds: {rating: 'good'}});

  expect(selectRigSummaryReport(store.getState(), boatId)).toBe(report);
});
