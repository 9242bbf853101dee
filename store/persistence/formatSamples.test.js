import {mapTables} from '../../domain/tables';
import {importContent} from '../../testing/backups';
import {
  createDeviceWithStoredSample,
  readBackupSample,
} from '../../testing/formatSamples';
import {getPhotoContents, getRecords} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {selectOpenFindings} from '../inspections/findings';
import {selectCurrentBoat} from '../rig/rig';
import {FORMAT_VERSION} from './formatVersion';

const VERSIONS = Array.from({length: FORMAT_VERSION}, (_, index) => index + 1);

describe.each(VERSIONS)('format version %d', version => {
  const loadStoredSample = () =>
    createTestStore({device: createDeviceWithStoredSample(version)});

  test('the stored sample loads every record', async () => {
    const {device, getState} = await loadStoredSample();
    const {recordCounts} = JSON.parse(device.storage.rows.get('head'));
    expect(
      mapTables(name => Object.keys(getState()[name]).length),
    ).toMatchObject(recordCounts);
  });

  test('the stored sample shows its open finding', async () => {
    const state = (await loadStoredSample()).getState();
    expect(
      selectOpenFindings(state, selectCurrentBoat(state).id),
    ).toMatchObject([
      {
        component: {label: 'D1F', side: 'port'},
        rating: 'fail',
        note: 'Two broken strands',
      },
    ]);
  });

  test('the backup sample imports the same records, with every photo', async () => {
    const app = await createTestStore();

    expect(await importContent(app, readBackupSample(version))).toEqual({
      ok: true,
    });

    expect(getRecords(app)).toEqual(getRecords(await loadStoredSample()));
    expect(Object.values(getPhotoContents(app)).filter(Boolean)).toHaveLength(
      6,
    );
  });
});
