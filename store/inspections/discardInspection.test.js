import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  answerItems,
  createDefectAnswer,
  openInspection,
  rateComponent,
  recordItemTension,
} from '../../testing/inspections';
import {takePhoto} from '../../testing/photos';
import {selectComponentPhotos} from '../photos/componentPhotos';
import {getPhotoPath} from '../directories';
import {selectOpenFindings} from './findings';
import {selectContentCounts} from './contentCounts';
import {discardInspection} from './discardInspection';

let store, boatId, portId, starboardId, getCondition;
let inspectionId, readingId, defectPhoto, routinePhoto;

beforeEach(async () => {
  ({store, boatId, portId, starboardId, getCondition} =
    await createInspectionFixture());
  inspectionId = openInspection(store, {
    boatId,
    templateId: 'annual',
    answers: {
      stockingTest: createDefectAnswer(portId, 'poor', {
        coversRemaining: true,
        note: 'Broken strand',
      }),
      boom: {rating: 'fair'},
      gooseneck: {rating: 'good'},
    },
  });
  readingId = recordItemTension(store, inspectionId, portId, '30');
  defectPhoto = await takePhoto(store, {
    boatId,
    inspectionId,
    itemId: 'stockingTest',
  });
  routinePhoto = await takePhoto(store, {
    boatId,
    inspectionId,
    itemId: 'gooseneck',
  });
});

const discardAnnual = keepRecords =>
  store.dispatch(discardInspection(inspectionId, {keepRecords}));

const hasFile = ({original}) =>
  store.device.files.contents.has(
    getPhotoPath(store.device.files, original.fileName),
  );

const listPhotoIds = componentId =>
  selectComponentPhotos(store.getState(), componentId).map(({id}) => id);

test('counts what a discard would delete', () => {
  expect(selectContentCounts(store.getState(), inspectionId)).toEqual({
    answers: 3,
    defects: 2,
    notes: 1,
    photos: 2,
    readings: 1,
    diameters: 0,
  });
});

describe('discarding everything', () => {
  beforeEach(() => discardAnnual(false));

  test.each([
    'openInspections',
    'draftAnswers',
    'inspections',
    'latestRatings',
    'photos',
    'tensionReadings',
  ])('leaves no record in %s', tableName => {
    expect(store.getState()[tableName]).toEqual({});
  });

  test('deletes the photo files', () => {
    expect([defectPhoto, routinePhoto].map(hasFile)).toEqual([false, false]);
  });
});

describe('keeping the records', () => {
  test('turns each defect into a quick rating', async () => {
    await discardAnnual(true);
    expect(selectOpenFindings(store.getState(), boatId)).toMatchObject([
      {
        id: portId,
        rating: 'poor',
        note: 'Broken strand',
        sourceName: 'Quick rate',
      },
      {
        description: 'Boom, gaff or yard',
        rating: 'fair',
        sourceName: 'Quick rate',
      },
    ]);
  });

  test('leaves a defect on the boat on its page for the next inspection', async () => {
    await discardAnnual(true);
    expect(selectOpenFindings(store.getState(), boatId)[1].itemId).toBe('boom');
  });

  test("keeps the note of a component's lesser defect", async () => {
    answerItems(store, inspectionId, {
      stockingTest: {
        ...createDefectAnswer(portId, 'fair'),
        withdrawalReason: 'mistake',
      },
      staysAloft: createDefectAnswer(portId, 'poor'),
    });
    await discardAnnual(true);
    expect(selectOpenFindings(store.getState(), boatId)[0].note).toBe(
      'Broken strand',
    );
  });

  test('keeps no Good', async () => {
    await discardAnnual(true);
    expect(getCondition(starboardId)).toBe('unrated');
  });

  test("keeps a component's worst defect, not its last", async () => {
    answerItems(store, inspectionId, {
      staysAloft: createDefectAnswer(portId, 'fair'),
    });
    await discardAnnual(true);
    expect(getCondition(portId)).toBe('poor');
  });

  test('does not reopen a defect that was repaired since', async () => {
    rateComponent(store, portId, 'good', {reason: 'repaired'});
    await discardAnnual(true);
    expect(getCondition(portId)).toBe('good');
  });

  test('keeps a reading outside any inspection', async () => {
    await discardAnnual(true);
    expect(store.getState().tensionReadings[readingId]).toMatchObject({
      value: 30,
      inspectionId: undefined,
    });
  });

  test("shows a page's photo under each component with a defect on it", async () => {
    const componentRatings = [portId, starboardId].map(componentId => ({
      componentId,
      rating: 'poor',
    }));
    answerItems(store, inspectionId, {
      stockingTest: {rating: 'poor', componentRatings},
    });
    await discardAnnual(true);
    expect([portId, starboardId].map(listPhotoIds)).toEqual([
      [defectPhoto.id],
      [defectPhoto.id],
    ]);
  });

  test('deletes only the files of the other photos', async () => {
    await discardAnnual(true);
    expect([defectPhoto, routinePhoto].map(hasFile)).toEqual([true, false]);
  });
});
