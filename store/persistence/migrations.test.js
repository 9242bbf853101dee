import {importContent} from '../../testing/backups';
import {
  createDeviceWithStoredSample,
  readBackupSample,
} from '../../testing/formatSamples';
import {restartStore} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {selectCurrentBoat} from '../rig/rig';
import {createAppStore} from '../store';

// Simulates the next format version.
const mockMigrate = jest.fn();
jest.mock('./migrations', () => ({
  MIGRATIONS: [
    ...jest.requireActual('./migrations').MIGRATIONS,
    tables => mockMigrate(tables),
  ],
}));

const getBoatName = ({getState}) => selectCurrentBoat(getState()).name;

describe('a migration', () => {
  beforeEach(() => {
    mockMigrate.mockImplementation(tables => ({
      ...tables,
      boats: tables.boats.map(boat => ({...boat, name: `${boat.name} II`})),
    }));
  });

  test('applies to stored rows exactly once', async () => {
    const app = await createTestStore({
      device: createDeviceWithStoredSample(1),
    });
    expect(getBoatName(app)).toBe('Måke II');
    expect(getBoatName(await restartStore(app))).toBe('Måke II');
  });

  test('applies to a backup', async () => {
    const app = await createTestStore();
    await importContent(app, readBackupSample(1));
    expect(getBoatName(app)).toBe('Måke II');
  });
});

describe('a failing migration', () => {
  beforeEach(() => {
    mockMigrate.mockImplementation(() => {
      throw new TypeError('Unexpected record shape');
    });
  });

  test('overwrites no stored row', async () => {
    const device = createDeviceWithStoredSample(1);
    const {loadDatabase, saveChanges} = createAppStore(device);

    expect(await loadDatabase()).toEqual({ok: false, error: 'migrationFailed'});
    await saveChanges();

    expect(device.storage.rows).toEqual(
      createDeviceWithStoredSample(1).storage.rows,
    );
  });

  test('imports nothing', async () => {
    const app = await createTestStore();
    expect((await importContent(app, readBackupSample(1))).ok).toBe(false);
    expect(app.device.storage.rows.size).toBe(0);
  });
});
