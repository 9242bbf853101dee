import {createPopulatedStore} from '../../testing/populatedStore';
import {getRecords} from '../../testing/storedRecords';
import {createRecordsFile} from '../backup/recordsFile';
import {validateTables} from './validateTables';

let app;

beforeAll(async () => {
  app = await createPopulatedStore();
});

const createTables = () => createRecordsFile(getRecords(app), '').tables;

const findProblem = tables =>
  validateTables(tables).then(
    () => undefined,
    error => error.problem,
  );

test('the test data fills every table', () => {
  expect(Object.values(createTables())).not.toContainEqual([]);
});

test('accepts the app’s own records unchanged', async () => {
  expect(await validateTables(createTables())).toEqual(getRecords(app));
});

test.each([
  ['boats', 'id', '../outside'],
  ['boats', 'id', 'constructor'],
  ['boats', 'name', 'x'.repeat(61)],
  ['boats', 'rigType', '<script>'],
  ['boats', 'createdAt', '2026-02-31T12:00:00.000Z'],
  ['boats', 'unknownField', 1],
  ['masts', 'spreaderCount', 4],
  ['components', 'lifespanYears', 0],
  ['components', 'side', undefined],
  ['tensionReadings', 'value', '30'],
  ['settings', 'warningYears', -1],
])('refuses %s with %s set to %j', async (tableName, field, value) => {
  const tables = createTables();
  tables[tableName][0][field] = value;
  expect(await findProblem(tables)).toEqual({
    code: 'invalidRecord',
    location: `${tableName}[0].${field}`,
  });
});

test.each(['../outside.jpg', '/outside.jpg', 'a\\b.jpg', '..', ''])(
  'refuses the photo file name %j',
  async fileName => {
    const tables = createTables();
    tables.photos[0].original.fileName = fileName;
    expect((await findProblem(tables)).location).toBe(
      'photos[0].original.fileName',
    );
  },
);

test('refuses a gauge reading above 100', async () => {
  const tables = createTables();
  tables.tensionReadings[0].value = 101;
  expect((await findProblem(tables)).location).toBe('tensionReadings[0]');
});

test('refuses a repeated id', async () => {
  const tables = createTables();
  tables.boats[1].id = tables.boats[0].id;
  expect((await findProblem(tables)).location).toBe('boats[1].id');
});

test.each([
  ['masts', 'boatId'],
  ['components', 'mastId'],
  ['inspections', 'rigSnapshotId'],
  ['inspections', 'checklistSnapshotId'],
  ['corrections', 'inspectionId'],
  ['tensionReadings', 'componentId'],
  ['photos', 'inspectionId'],
])('refuses %s whose %s names no record', async (tableName, field) => {
  const tables = createTables();
  tables[tableName][0][field] = 'missing';
  expect(await findProblem(tables)).toEqual({
    code: 'brokenReference',
    location: `${tableName}[0].${field}`,
  });
});

test.each([
  ['parts', /^quotes.+lines$/],
  ['tensionReadings', /^inspections.+readingComparisons$/],
])('refuses records whose %s are gone', async (tableName, expectedLocation) => {
  const tables = {...createTables(), [tableName]: []};
  expect((await findProblem(tables))?.location).toMatch(expectedLocation);
});

test('refuses a reading on another boat’s component', async () => {
  const tables = createTables();
  tables.tensionReadings[0].componentId = app.otherRig.components[0].id;
  expect((await findProblem(tables)).location).toBe(
    'tensionReadings[0].componentId',
  );
});

test('refuses a cycle of replacements', async () => {
  const tables = createTables();
  const [first, second] = tables.components;
  Object.assign(first, {replacesId: second.id, replacedById: second.id});
  Object.assign(second, {replacesId: first.id, replacedById: first.id});
  expect((await findProblem(tables)).location).toBe('components[0].replacesId');
});

describe('better news than was recorded', () => {
  test('an improved rating index is rebuilt from the inspections', async () => {
    const tables = createTables();
    tables.latestRatings.find(({id}) => id === app.stay.id).rating = 'good';
    const {latestRatings} = await validateTables(tables);
    expect(latestRatings[app.stay.id].rating).toBe('fail');
  });

  test('a boat defect without its finding is refused', async () => {
    const problem = await findProblem({...createTables(), boatFindings: []});
    expect(problem.code).toBe('brokenReference');
  });

  test('a finding rated better than its defect is refused', async () => {
    const tables = createTables();
    tables.boatFindings[0].rating = 'pass';
    expect((await findProblem(tables)).location).toBe('boatFindings[0].rating');
  });

  test('a counter that would order new ratings before old ones is refused', async () => {
    const tables = createTables();
    tables.counters[0].value = 1;
    expect((await findProblem(tables)).code).toBe('brokenReference');
  });
});
