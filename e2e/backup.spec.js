const {deepStrictEqual} = require('node:assert');
const {strFromU8, unzipSync} = require('fflate');
const {addAnotherBoat, addFirstBoat} = require('./steps/boats');
const {getButton, getRow, tapButton} = require('./steps/controls');
const {
  finishInspection,
  rateItems,
  startChecklist,
} = require('./steps/inspections');
const {expectAccessible} = require('./support/accessibility');
const {chooseFile, downloadFile} = require('./support/files');
const {
  openApp,
  pressHardwareBack,
  restartApp,
  setFault,
} = require('./support/preview');
const {expect, test} = require('./support/test');

/** Starts and ends on a tab. */
const exportBackup = async page => {
  await tapButton(page, 'Settings');
  await getRow(page, 'Export backup').tap();
  const backup = await downloadFile(getButton(page, 'Save backup'));
  await expect(getButton(page, 'Save backup')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getRow(page, 'Export backup')).toContainText('Last backup:');
  await tapButton(page, 'Back');
  return backup;
};

const chooseBackup = async (page, file) => {
  await tapButton(page, 'Settings');
  await chooseFile(getRow(page, 'Import backup'), file);
};

/** Omits what records the time of the export. */
const readBackup = ({buffer}) => {
  const {'records.json': recordsBytes, ...photos} = unzipSync(buffer);
  const {tables} = JSON.parse(strFromU8(recordsBytes));
  delete tables.settings[0].lastBackup;
  for (const records of Object.values(tables)) {
    records.sort((left, right) => left.id.localeCompare(right.id));
  }
  return {tables, photos};
};

const expectBoatNames = async (page, names) => {
  await tapButton(page, 'Switch boat');
  await expect(getButton(page, /^Edit /)).toHaveCount(names.length);
  for (const name of names) {
    await expect(getButton(page, `Edit ${name}`)).toBeVisible();
  }
  await pressHardwareBack(page);
};

const waitForSnapshot = page =>
  expect
    .poll(() =>
      page.evaluate(() => {
        const {files} = window.preview.device;
        return files.listDirectory(`${files.documentDirectory}/copies`);
      }),
    )
    .toMatchObject([{name: expect.stringContaining('snapshot')}]);

/** Deletes the preview's `records` or `files` once the page unloads. */
const deleteBrowserStore = (page, storeName) =>
  page.evaluate(name => {
    indexedDB.deleteDatabase(`stayward-${name}`);
  }, storeName);

test('export, wipe and import give identical records and photos', async ({
  page,
}) => {
  await openApp(page);
  await addFirstBoat(page, {name: 'Petrel'});
  await startChecklist(page);
  await tapButton(page, 'Add photo');
  await chooseFile(getRow(page, 'Take photo'), {
    name: 'swage.jpg',
    buffer: await page.screenshot({type: 'jpeg'}),
  });
  await expect(getRow(page, 'Original photo')).toBeVisible();
  await rateItems(page, 2);
  await finishInspection(page);
  await restartApp(page);
  const backup = await exportBackup(page);

  await deleteBrowserStore(page, 'records');
  await deleteBrowserStore(page, 'files');
  await restartApp(page);
  await expect(getButton(page, 'Add your first boat')).toBeVisible();
  await chooseBackup(page, {...backup, name: 'renamed'});
  await tapButton(page, 'Restore records');
  await expectBoatNames(page, ['Petrel']);
  await restartApp(page);

  const expected = readBackup(backup);
  expect(expected.tables.inspections).toHaveLength(1);
  expect(Object.keys(expected.photos)).toHaveLength(2);
  deepStrictEqual(readBackup(await exportBackup(page)), expected);
});

test('an older backup is called older, and importing it can be undone', async ({
  page,
  topScreen,
}) => {
  await openApp(page);
  await addFirstBoat(page, {name: 'Petrel'});
  const backup = await exportBackup(page);
  await addAnotherBoat(page, {name: 'Wren'});

  await chooseBackup(page, backup);
  await expect(topScreen).toContainText(
    'This file is older than your latest work',
  );
  await expect(
    page.getByRole('group', {name: 'Boats: 1 in the file, 2 on this phone'}),
  ).toBeVisible();
  await expectAccessible(page);
  await tapButton(page, 'Replace records');
  await expectBoatNames(page, ['Petrel']);

  await tapButton(page, 'Settings');
  await getRow(page, 'Undo import').tap();
  await tapButton(page, 'Replace records');
  await expectBoatNames(page, ['Petrel', 'Wren']);
});

test('a truncated backup is refused, and another can be chosen', async ({
  page,
}) => {
  await openApp(page);
  await addFirstBoat(page);
  const backup = await exportBackup(page);

  await chooseBackup(page, {...backup, buffer: backup.buffer.subarray(0, 900)});
  await expect(page.getByRole('alert').first()).toContainText(
    'damaged or cut short',
  );

  await chooseFile(getButton(page, 'Choose another file'), backup);
  await expect(getButton(page, 'Replace records')).toBeVisible();
});

test('a failed load shows recovery, and Retry opens the records', async ({
  page,
  topScreen,
}) => {
  await openApp(page);
  await addFirstBoat(page, {name: 'Petrel'});

  await openApp(page, {fault: 'readError'});
  await expect(topScreen).toContainText('Your records did not open');
  await expectAccessible(page);

  await setFault(page, 'readError', false);
  await tapButton(page, 'Retry');
  await expectBoatNames(page, ['Petrel']);
});

test('a vanished database is restored from the automatic snapshot', async ({
  page,
}) => {
  await openApp(page);
  await addFirstBoat(page, {name: 'Petrel'});
  await waitForSnapshot(page);

  await deleteBrowserStore(page, 'records');
  await restartApp(page);
  await getRow(page, 'Restore snapshot').tap();
  await tapButton(page, 'Restore records');

  await expectBoatNames(page, ['Petrel']);
});

test('components export as CSV', async ({page}) => {
  await openApp(page);
  await addFirstBoat(page, {name: 'Måke'});
  await tapButton(page, 'Settings');
  await getRow(page, 'Export CSV or JSON').tap();
  await expectAccessible(page);

  const {name, buffer} = await downloadFile(getButton(page, 'Save file'));

  expect(name).toMatch(/^stayward-components-.*\.csv$/);
  expect(buffer.toString()).toContain('Måke,Port D1F (forward lower),');
});
