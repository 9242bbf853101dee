import {createRecordsFile} from '../../store/backup/recordsFile';
import {validateTables} from '../../store/validation/validateTables';
import {createSampleDatabase} from './createSampleDatabase';

const today = new Date(2027, 0, 8, 12);
const createSample = seed => createSampleDatabase({seed, scale: 1, today});

test('the usual sample has the documented size', () => {
  const recordCounts = Object.fromEntries(
    Object.entries(createSample(1)).map(([name, table]) => [
      name,
      Object.keys(table).length,
    ]),
  );
  expect(recordCounts).toMatchObject({
    boats: 2,
    inspections: 150,
    photos: 300,
    parts: 40,
    quotes: 6,
  });
  expect(recordCounts.tensionReadings).toBeGreaterThanOrEqual(600);
});

test('the seed determines the data', () => {
  expect(createSample(2).photos).toEqual(createSample(2).photos);
  expect(createSample(2).photos).not.toEqual(createSample(3).photos);
});

test('the sample passes backup validation', async () => {
  const {tables} = createRecordsFile(createSample(1), today);
  expect((await validateTables(tables)).error).toBeUndefined();
});
