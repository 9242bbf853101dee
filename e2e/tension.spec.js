const {addFirstBoat} = require('./steps/boats');
const {openComponent, PORT_V1} = require('./steps/components');
const {fillFields, getField, tapButton, tapTab} = require('./steps/controls');
const {jumpToItem, startChecklist} = require('./steps/inspections');
const {
  addTension,
  openTensionTrends,
  saveTensionSheet,
} = require('./steps/tension');
const {expectAccessible} = require('./support/accessibility');
const {openApp, restartApp} = require('./support/preview');
const {expect, test} = require('./support/test');

const getChart = page => page.getByRole('img', {name: /^Tension chart/});

// The timeline lists each reading again, below the chart's own list.
const getReadingRow = (page, name) => page.getByRole('button', {name}).first();

test.beforeEach(async ({page}) => {
  await openApp(page);
  await addFirstBoat(page);
});

test.describe("a stay's page", () => {
  test.beforeEach(({page}) => openComponent(page, PORT_V1));

  test('charts 30 then 25 and flags the drop', async ({page}) => {
    await addTension(page, {Reading: '30'});
    await addTension(page, {Reading: '25'});

    await expect(getChart(page)).toHaveAccessibleName(/2 readings, 1 flagged/);
    const line = await getChart(page)
      .locator('path[d*="L"]')
      .first()
      .getAttribute('d');
    const [firstX, firstY, secondX, secondY] = line
      .match(/[\d.]+/g)
      .map(Number);
    expect(secondX).toBeGreaterThan(firstX + 20);
    expect(secondY).toBeGreaterThan(firstY + 20);
    await expect(getReadingRow(page, '25 gauge units')).toContainText(
      /Reading down 17%.*Changed over 10%/,
    );
    await expectAccessible(page);
  });

  test('asks whether 450 is a force, and saves it as one', async ({
    page,
    topScreen,
  }) => {
    await tapButton(page, 'Add tension');
    await fillFields(page, {Reading: '450'});
    await tapButton(page, 'Save');
    await expect(
      topScreen.getByText('0 to 100. Is this kg or lbf?'),
    ).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('radio', {name: 'kg'}).tap();
    await tapButton(page, 'Save');
    await expect(getReadingRow(page, '450 kg')).toBeVisible();
  });

  test('offers both interpretations of an ambiguous date', async ({page}) => {
    await tapButton(page, 'Add tension');
    await fillFields(page, {Reading: '30', Date: '03/04/2015'});
    await expect(page.getByRole('button', {name: '3 Apr 2015'})).toBeVisible();
    await tapButton(page, '4 Mar 2015');
    await tapButton(page, 'Save');
    await expect(getReadingRow(page, '30 gauge units')).toContainText(
      '4 Mar 2015',
    );
  });

  test('edits a reading', async ({page}) => {
    await addTension(page, {Reading: '3'});
    await getReadingRow(page, '3 gauge units').tap();
    await fillFields(page, {Reading: '30,5'});
    await tapButton(page, 'Save');
    await expect(getReadingRow(page, '30.5 gauge units')).toBeVisible();
    await expect(getChart(page)).toHaveAccessibleName(/1 reading,/);
  });

  test('deletes a reading', async ({page, topScreen}) => {
    await addTension(page, {Reading: '3'});
    await getReadingRow(page, '3 gauge units').tap();
    await tapButton(page, 'Delete reading');
    await tapButton(page, 'Delete');
    await expect(topScreen.getByText('No readings yet')).toBeVisible();
  });
});

test.describe('the trends', () => {
  const saveHaulOuts = async (page, portReadings) => {
    for (const [index, reading] of portReadings.entries()) {
      await saveTensionSheet(page, {
        Date: `1 May ${2021 + index}`,
        'Port V1': reading,
        'Starboard V1': '30',
      });
    }
    await openTensionTrends(page);
  };

  test('show slow drift', async ({page}) => {
    await saveHaulOuts(page, ['30', '28', '26', '24']);
    await expect(getChart(page)).toHaveAccessibleName(/8 readings, 0 flagged/);
    await expect(page.getByRole('button', {name: /^Port V1/})).toContainText(
      /Reading down 20% since the first.*Drifted over 10%/,
    );
    await expectAccessible(page);
  });

  test('compare any two haul-outs', async ({page, topScreen}) => {
    await saveHaulOuts(page, ['30', '28', '26']);
    await tapButton(page, 'Compare haul-outs');
    await expect(topScreen.getByText('Reading down 7.1%')).toBeVisible();

    await tapButton(page, 'Earlier: 1 May 2022');
    await page.getByRole('button', {name: /^1 May 2021/}).tap();
    await expect(topScreen.getByText('Reading down 13%')).toBeVisible();
    await expect(topScreen.getByText('Changed over 10%')).toBeVisible();
    await expectAccessible(page);
  });

  test('flag 30 to 27 as load down 24% with gauge points', async ({page}) => {
    await saveHaulOuts(page, ['30', '27']);
    const portRow = page.getByRole('button', {name: /^Port V1/});
    await expect(portRow).not.toContainText('Changed over 10%');

    await tapButton(page, 'Gauge points');
    await tapButton(page, 'Add gauge points');
    await page.getByRole('radio', {name: 'lbf'}).tap();
    await fillFields(page, {
      'Wire diameter': '5/16',
      'Reading 1': '27',
      'Load 1': '500',
      'Reading 2': '30',
      'Load 2': '660',
    });
    await page.getByRole('checkbox', {name: 'Port V1'}).tap();
    await expectAccessible(page);
    await tapButton(page, 'Save');
    await expect(page.getByRole('button', {name: /5\/16 in/})).toBeVisible();
    await tapButton(page, 'Back');

    await expect(portRow).toContainText(
      /about 500 lbf.*load down 24%.*Changed over 10%/,
    );
  });
});

test('gauge points whose loads do not rise are refused', async ({
  page,
  topScreen,
}) => {
  await openTensionTrends(page);
  await tapButton(page, 'Gauge points');
  await tapButton(page, 'Add gauge points');
  await fillFields(page, {
    'Wire diameter': '8',
    'Reading 1': '20',
    'Load 1': '300',
    'Reading 2': '25',
    'Load 2': '42',
  });
  await tapButton(page, 'Save');
  await expect(
    topScreen.getByText('each higher reading needs a higher load'),
  ).toBeVisible();
});

for (const [itemTitle, textByLabel] of [
  ['Tension readings', {'Port V1': '25.5', 'Starboard V1': '450'}],
  ['Wire diameter', {'Port V1': '7.9 mm', 'Starboard V1': '5/'}],
]) {
  test(`the ${itemTitle} page keeps valid and invalid text across a restart`, async ({
    page,
  }) => {
    await startChecklist(page, 'Annual Deep Inspection');
    await jumpToItem(page, itemTitle);
    await fillFields(page, textByLabel);
    await expectAccessible(page);
    await restartApp(page);
    await tapTab(page, 'Inspect');
    await page.getByRole('button', {name: /^Resume/}).tap();
    for (const [label, text] of Object.entries(textByLabel)) {
      await expect(getField(page, label)).toHaveValue(text);
    }
  });
}
