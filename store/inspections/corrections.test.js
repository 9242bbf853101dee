import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  openInspection,
  recordItemTension,
  skipRemainingAndComplete,
  unwrapResult,
} from '../../testing/inspections';
import {
  addCorrection,
  selectCorrections,
  selectMistakenReadingIds,
} from './corrections';

let store, boatId, inspectionId, readingId;

beforeEach(async () => {
  const fixture = await createInspectionFixture();
  ({store, boatId} = fixture);
  inspectionId = openInspection(store, {boatId, templateId: 'annual'});
  readingId = recordItemTension(store, inspectionId, fixture.portId, '30');
  skipRemainingAndComplete(store, inspectionId);
});

const correctInspection = input =>
  store.dispatch(addCorrection({inspectionId, note: 'Wrong side', ...input}));

test('a correction is a dated note beside the untouched inspection', () => {
  const original = store.getState().inspections[inspectionId];
  store.device.clock.setNow('2027-05-03T10:00');
  correctInspection({itemId: 'stockingTest'});
  expect(selectCorrections(store.getState(), inspectionId)).toMatchObject([
    {note: 'Wrong side', createdAt: expect.stringContaining('2027-05-03')},
  ]);
  expect(store.getState().inspections[inspectionId]).toBe(original);
});

test('a correction can mark a reading as mistaken', () => {
  unwrapResult(correctInspection({mistakenReadingIds: [readingId]}));
  expect([...selectMistakenReadingIds(store.getState())]).toEqual([readingId]);
});

test('an open inspection takes no correction', () => {
  const result = correctInspection({
    inspectionId: openInspection(store, {boatId}),
  });
  expect(result.error).toBe('inspectionNotFound');
});

test.each([
  ['noteRequired', {note: '  '}],
  ['textTooLong', {note: 'x'.repeat(4001)}],
  ['itemNotFound', {itemId: 'shrouds'}],
  ['readingNotFound', {mistakenReadingIds: ['missing']}],
])('an invalid correction fails with %s', (expectedError, input) => {
  expect(correctInspection(input).error).toBe(expectedError);
});
