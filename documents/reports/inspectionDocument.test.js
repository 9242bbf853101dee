import {saveItemDiameter} from '../../store/inspections/editInspection';
import {findComponent} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  answerItems,
  createDefectAnswer,
  openInspection,
  rateComponent,
  runInspection,
  skipRemainingAndComplete,
} from '../../testing/inspections';
import {markPhoto, takePhoto} from '../../testing/photos';
import {
  completeAndGetBody,
  getInspectionDocument,
  getReportText,
  runAndGetBody,
} from '../../testing/reports';

describe('an all-Good run', () => {
  test('lists a finding that was already open, with its note and source', async () => {
    const fixture = await createInspectionFixture();
    rateComponent(fixture.store, fixture.portId, 'poor', {
      note: 'Broken strand',
    });

    expect(runAndGetBody(fixture)).toContain(
      'Finding 1: Port D1F (forward lower) | Poor | Still open from Quick rate, 15 Jun 2026 | Broken strand',
    );
  });

  test('names the open finding in the row of the item that was rated Good', async () => {
    const fixture = await createInspectionFixture();
    rateComponent(fixture.store, fixture.portId, 'poor');

    expect(runAndGetBody(fixture)).toContain(
      'Shrouds | Good | Still Poor: Port D1F (finding 1) | Good: 7 stays',
    );
  });

  test('draws a component red when it was rated Poor after its page', async () => {
    const {store, boatId, portId} = await createInspectionFixture();
    const id = openInspection(store, {
      boatId,
      answers: {shrouds: {rating: 'good'}},
    });
    rateComponent(store, portId, 'poor');
    skipRemainingAndComplete(store, id);

    const diagram = getInspectionDocument(store, id).blocks.find(
      ({type}) => type === 'diagram',
    );

    expect(diagram.conditionsById[portId]).toBe('poor');
  });

  test('lists an open finding on the boat itself', async () => {
    const fixture = await createInspectionFixture();
    const boatDefect = {rating: 'poor', description: 'Cracked spreader'};
    runAndGetBody(fixture, {answers: {shrouds: {rating: 'poor', boatDefect}}});

    expect(runAndGetBody(fixture)).toContain(
      'Poor: Cracked spreader (finding 1, open since 15 Jun 2026)',
    );
  });

  test.each([
    ['2013-06-15', 'Overdue for replacement: 10 stays'],
    ['2015-01-15', 'Near end of life: 10 stays'],
    ['2020-06-15', 'Age unknown: 10 chainplates'],
  ])('on wire from %s says "%s"', async (installDate, expectedLine) => {
    const fixture = await createInspectionFixture({installDate});

    expect(runAndGetBody(fixture)).toContain(expectedLine);
  });

  test('marks an overdue stay as overdue in the inventory', async () => {
    const fixture = await createInspectionFixture({installDate: '2013-06-15'});

    expect(runAndGetBody(fixture)).toContain(
      'Forestay | 1x19 wire | 15 Jun 2013 | 13.0 years | Overdue by 1.0 years | Overdue | Good',
    );
  });
});

test('an earlier Good does not color a component that this inspection skipped', async () => {
  const {store, boatId} = await createInspectionFixture();
  runInspection(store, {boatId});

  expect(completeAndGetBody(store, openInspection(store, {boatId}))).toContain(
    'Not rated in this inspection: 50 of 50 components',
  );
});

test('defects of one component on two pages are one finding with both notes', async () => {
  const fixture = await createInspectionFixture();
  const swageId = findComponent(fixture.rig, 'V1', 'port', 'swage').id;

  const body = runAndGetBody(fixture, {
    templateId: 'annual',
    answers: {
      swageMagnification: createDefectAnswer(swageId, 'fair', {note: 'Stain'}),
      terminalDyeTest: createDefectAnswer(swageId, 'poor', {note: 'Crack'}),
    },
  });

  expect(body).toMatch(
    /Finding 1: Port V1 \(cap shroud\), swage \| Poor \| [^|]+ \| Stain\nCrack \| Checklist/,
  );
});

test('a defect that was repaired before completion stays on record', async () => {
  const {store, boatId, portId} = await createInspectionFixture();
  const id = openInspection(store, {
    boatId,
    answers: {shrouds: createDefectAnswer(portId, 'fair')},
  });
  answerItems(store, id, {
    shrouds: {rating: 'good', withdrawalReason: 'repaired'},
  });

  expect(completeAndGetBody(store, id)).toContain(
    'First rated Fair, then changed: repaired',
  );
});

test('a diameter is compared with the measurement before it', async () => {
  const {store, boatId, portId} = await createInspectionFixture();
  const [, secondId] = [8, 7.9, 7.5].map(millimeters => {
    const inspectionId = openInspection(store, {boatId, templateId: 'annual'});
    const diameter = {millimeters, unit: 'mm', text: `${millimeters} mm`};
    store.dispatch(
      saveItemDiameter({
        inspectionId,
        itemId: 'wireDiameter',
        componentId: portId,
        diameter,
      }),
    );
    skipRemainingAndComplete(store, inspectionId);
    return inspectionId;
  });

  expect(getReportText(store, secondId).body).toContain(
    'Port D1F | 7.9 mm | 1.3% under the last measurement, 8 mm',
  );
});

describe('photos', () => {
  const photographShrouds = async ({store, boatId}, answer) => {
    const inspectionId = openInspection(store, {
      boatId,
      answers: {shrouds: answer},
    });
    const {id} = await takePhoto(store, {
      boatId,
      inspectionId,
      itemId: 'shrouds',
    });
    const photo = await markPhoto(store, id);
    skipRemainingAndComplete(store, inspectionId);
    const {blocks} = getInspectionDocument(store, inspectionId);
    return {
      photo,
      photoBlocks: blocks.filter(({photos}) => photos?.length > 0),
    };
  };

  test('a finding shows the marked copy', async () => {
    const fixture = await createInspectionFixture();

    const {photo, photoBlocks} = await photographShrouds(
      fixture,
      createDefectAnswer(fixture.portId, 'poor'),
    );

    expect(photoBlocks).toMatchObject([
      {type: 'finding', photos: [{image: photo.markedCopies[0]}]},
    ]);
  });

  test('a photo that two findings share is printed once', async () => {
    const fixture = await createInspectionFixture();
    const componentRatings = [fixture.portId, fixture.starboardId].map(
      componentId => ({componentId, rating: 'fair'}),
    );

    const {photoBlocks} = await photographShrouds(fixture, {
      rating: 'fair',
      componentRatings,
    });

    expect(photoBlocks).toHaveLength(1);
  });

  test('a photo of a Good item is captioned with the item', async () => {
    const fixture = await createInspectionFixture();

    const {photoBlocks} = await photographShrouds(fixture, {rating: 'good'});

    expect(photoBlocks).toMatchObject([
      {type: 'photos', photos: [{caption: '8. Shrouds · 15 Jun 2026'}]},
    ]);
  });
});
