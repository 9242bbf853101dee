const {tapButton, tapTab} = require('../steps/controls');
const {rateItems, startChecklist} = require('../steps/inspections');
const {openApp} = require('../support/preview');
const {test} = require('../support/test');

const ANIMATION_DURATION_MS = 1500;

test('capture the store screenshots', async ({page}, {project}) => {
  const captureScreen = async name => {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `${project.metadata.outputDirectory}/${project.name}-${name}.png`,
    });
  };

  await openApp(page, {sample: 'usual'});
  await captureScreen('1-rig');

  await tapTab(page, 'List');
  await captureScreen('3-findings');

  await tapButton(page, 'What is due');
  await captureScreen('5-due');
  await tapButton(page, 'Back');

  await tapTab(page, 'History');
  await tapTab(page, 'Tension trends');
  await captureScreen('4-tension');

  await startChecklist(page);
  await rateItems(page, 7, 'Good');
  await captureScreen('2-inspection');
});
