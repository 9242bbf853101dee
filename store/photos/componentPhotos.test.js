import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  answerItems,
  createDefectAnswer,
  openInspection,
  rateComponent,
  skipRemainingAndComplete,
} from '../../testing/inspections';
import {takePhoto} from '../../testing/photos';
import {selectComponentPhotos, selectFindingPhoto} from './componentPhotos';
import {selectOpenFindings} from '../inspections/findings';

let store;
let boatId;
let portId;
let starboardId;

beforeEach(async () => {
  ({store, boatId, portId, starboardId} = await createInspectionFixture());
});

const takeComponentPhoto = () =>
  takePhoto(store, {boatId, componentId: portId});

/** Photographs the shrouds in a new inspection, and then gives `answer`. */
const takeItemPhoto = async (answer = createDefectAnswer(portId, 'poor')) => {
  const inspectionId = openInspection(store, {boatId});
  const photo = await takePhoto(store, {
    boatId,
    inspectionId,
    itemId: 'shrouds',
  });
  store.device.clock.setNow('2026-06-20T09:00');
  answerItems(store, inspectionId, {shrouds: answer});
  return photo;
};

const getFindingPhoto = () => {
  const [finding] = selectOpenFindings(store.getState(), boatId);
  return selectFindingPhoto(store.getState(), finding);
};

describe("an item's photo", () => {
  test('shows under the named component before completion', async () => {
    const photo = await takeItemPhoto();
    expect(selectComponentPhotos(store.getState(), portId)).toEqual([photo]);
  });

  test('shows under the named component after completion', async () => {
    const photo = await takeItemPhoto();
    skipRemainingAndComplete(store, photo.inspectionId);
    expect(selectComponentPhotos(store.getState(), portId)).toEqual([photo]);
  });

  test('does not show under the other components of the item', async () => {
    const photo = await takeItemPhoto(
      createDefectAnswer(portId, 'poor', {coversRemaining: true}),
    );
    skipRemainingAndComplete(store, photo.inspectionId);
    expect(selectComponentPhotos(store.getState(), starboardId)).toEqual([]);
  });
});

describe("a finding's photo", () => {
  test('can predate the rating within the same inspection', async () => {
    const photo = await takeItemPhoto();
    skipRemainingAndComplete(store, photo.inspectionId);
    expect(getFindingPhoto()).toEqual(photo);
  });

  test('is the newest one since the finding opened', async () => {
    rateComponent(store, portId, 'poor');
    await takeComponentPhoto();
    store.device.clock.setNow('2026-07-01T09:00');
    const newestPhoto = await takeComponentPhoto();
    expect(getFindingPhoto()).toEqual(newestPhoto);
  });

  test('is never one from before the defect', async () => {
    await takeComponentPhoto();
    store.device.clock.setNow('2027-06-01T09:00');
    rateComponent(store, portId, 'poor');
    expect(getFindingPhoto()).toBeUndefined();
  });

  test("is the item's photo for a finding on the boat", async () => {
    const photo = await takeItemPhoto({
      rating: 'poor',
      boatDefect: {rating: 'poor', description: 'Cracked spreader'},
    });
    skipRemainingAndComplete(store, photo.inspectionId);
    expect(getFindingPhoto()).toEqual(photo);
  });
});
