import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createMemoryDevice} from './memoryDevice';

// The samples are what released versions wrote. Never edit or regenerate one.
const readSample = (version, fileName) =>
  readFileSync(join(__dirname, 'formats', `v${version}`, fileName));

export const readBackupSample = version => readSample(version, 'backup.zip');

export const createDeviceWithStoredSample = version => {
  const device = createMemoryDevice();
  const rows = JSON.parse(readSample(version, 'rows.json'));
  for (const [key, text] of Object.entries(rows)) {
    device.storage.rows.set(key, text);
  }
  return device;
};
