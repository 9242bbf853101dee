import {createInspectionFixture} from '../testing/inspectionFixture';
import {
  openInspection,
  recordItemTension,
  skipRemainingAndComplete,
} from '../testing/inspections';
import {markPhoto, takePhoto} from '../testing/photos';
import {getRecords} from '../testing/storedRecords';
import {transactionCommitted} from './databaseActions';
import {photosDeleted, photosSaved} from './photos/photos';
import {readingsDeleted, readingsSaved} from './tension/tensionReadings';

const createCompletedAnnual = async () => {
  const {store, boatId, portId} = await createInspectionFixture();
  const inspectionId = openInspection(store, {boatId, templateId: 'annual'});
  const readingId = recordItemTension(store, inspectionId, portId, '30');
  const target = {boatId, inspectionId, itemId: 'tensionReadings'};
  const photo = await markPhoto(store, (await takePhoto(store, target)).id);
  skipRemainingAndComplete(store, inspectionId);
  return {store, photo, reading: store.getState().tensionReadings[readingId]};
};

test.each([
  ['changes a reading', ({reading}) => readingsSaved([{...reading, value: 9}])],
  [
    'detaches a reading',
    ({reading}) => readingsSaved([{...reading, inspectionId: undefined}]),
  ],
  ['adds a reading', ({reading}) => readingsSaved([{...reading, id: 'new'}])],
  ['deletes a reading', ({reading}) => readingsDeleted([reading.id])],
  ['changes a caption', ({photo}) => photosSaved([{...photo, caption: 'New'}])],
  ['deletes markup', ({photo}) => photosSaved([{...photo, markedCopies: []}])],
  ['adds a photo', ({photo}) => photosSaved([{...photo, id: 'new'}])],
  ['deletes a photo', ({photo}) => photosDeleted([photo.id])],
  [
    'deletes a photo in a transaction',
    ({photo}) => transactionCommitted([photosDeleted([photo.id])]),
  ],
])(
  'a completed inspection ignores an action that %s',
  async (_name, createAction) => {
    const fixture = await createCompletedAnnual();
    const records = getRecords(fixture.store);
    fixture.store.dispatch(createAction(fixture));
    expect(getRecords(fixture.store)).toEqual(records);
  },
);
