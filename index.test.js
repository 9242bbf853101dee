import {fileURLToPath} from 'node:url';
import {LIGHT_COLORS} from './helpers/palette';
import {
  createFakePhone,
  installUpdate,
  PLATFORMS,
} from './testing/native/fakePhone';
import {launchApp} from './testing/native/launchApp';

// With a cold cache, the first launch transforms every module of the app.
jest.setTimeout(240_000);

const PORT_D1F = 'Port D1F (forward lower)';

const setUpSloop = async app => {
  await app.pressByRole('button', 'Add your first boat');
  await app.enterText(app.getTopScreen().getByLabelText('Boat name'), 'Petrel');
  await app.pressByRole('button', 'Next');
  await app.pressByRole('radio', 'Sloop');
  await app.pressByRole('button', 'Next');
  await app.pressByRole('radio', '2 spreaders');
  await app.pressByRole('button', 'Next');
  await app.enterText(
    app.getTopScreen().getByLabelText('Install date'),
    '2024',
  );
  await app.pressByRole('button', 'Next');
  await app.pressByRole('button', 'Save boat');
};

const runPreSailWithPoorShroud = async app => {
  await app.pressBarButton('InspectTab');
  await app.pressByRole('button', /^Pre-Sail Quick Check/);
  await app.pressByRole('button', '1 of 15, all items');
  await app.pressByRole('button', /^\S+ Shrouds/);
  await app.pressByRole('radio', 'Poor');
  await app.pressByRole('checkbox', PORT_D1F);
  await app.pressByRole('button', /all items$/);
  await app.pressByRole('button', 'Go to summary');
  await app.pressByRole('button', /and complete$/);
  await app.findByRole('button', 'Export PDF');
};

const openForestay = async app => {
  const stay = await app.findByRole('button', 'Forestay, Not rated');
  await app.sendEvent(stay, 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });
};

const photographForestay = async app => {
  await openForestay(app);
  await app.pressByRole('button', 'Add photo');
  await app.pressByRole('button', 'Take photo');
  await app.pressByRole('button', 'Save');
  await app.findByRole('button', 'Add photo');
  await app.pressBarButton('back');
};

const getForestayThumbnailPath = async app => {
  await openForestay(app);
  const tile = await app.findByRole('button', /^Original photo, /);
  return fileURLToPath(tile.findByType('Image').props.source.uri);
};

const circleMiddleOfPhoto = async app => {
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  // Views of the test renderer have no native tag, which a capture needs.
  jest
    .spyOn(require('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
  const canvas = await app.findByRole('img', 'Photo with no marks');
  await app.sendEvent(canvas, 'layout', {
    nativeEvent: {layout: {width: 400, height: 300}},
  });
  await app.runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('draw'), [{x: 200, y: 150}]),
  );
  await app.pressByRole('button', 'Save');
  const images = app.getTopScreen().UNSAFE_getAllByType('Image');
  await app.sendEvent(images.at(-1), 'load');
};

const hasRedLine = app => {
  // The native color format depends on the platform of the current launch.
  const red = require('react-native').processColor(
    LIGHT_COLORS.condition.poor.solid,
  );
  const paths = app.getTopScreen().UNSAFE_getAllByType('RNSVGPath');
  return paths.some(({props}) => props.stroke?.payload === red);
};

describe.each(PLATFORMS)('on %s', platform => {
  let phone;
  let app;

  const relaunchApp = async (nextPhone = phone) => {
    app.kill();
    app = await launchApp(nextPhone);
  };

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockClear();
    phone = createFakePhone(platform);
    app = await launchApp(phone);
    await setUpSloop(app);
  });

  afterEach(() => {
    app.kill();
    expect(console.error).not.toHaveBeenCalled();
  });

  test('a shroud rated Poor is red after a relaunch and in the shared PDF', async () => {
    await app.findByRole(
      'button',
      'D1F (forward lower), both sides, Not rated',
    );
    expect(hasRedLine(app)).toBe(false);
    await runPreSailWithPoorShroud(app);

    await relaunchApp();
    await app.findByRole('button', /^D1F \(forward lower\), both sides, Poor/);
    expect(hasRedLine(app)).toBe(true);

    await app.pressBarButton('HistoryTab');
    await app.pressByRole('button', /Pre-Sail Quick Check/);
    await app.pressByRole('button', 'Export PDF');
    await app.waitFor(() =>
      expect(phone.sharedFiles).toMatchObject([
        {
          fileName: 'Petrel - Pre-Sail Quick Check - 2026-06-15.pdf',
          mimeType: 'application/pdf',
          text: expect.stringContaining('Poor: Port D1F'),
        },
      ]),
    );
  });

  test('a circled photo opens in the viewer', async () => {
    await openForestay(app);
    await app.pressByRole('button', 'Add photo');
    await app.pressByRole('button', 'Take photo');
    await circleMiddleOfPhoto(app);
    await app.pressByRole('button', /^Marked photo, /);

    const photo = await app.findByRole('img', /^Marked photo, /);
    const path = fileURLToPath(photo.findByType('Image').props.source.uri);
    expect(await phone.fileSystem.checkExists(path)).toBe(true);
  });

  test('a double tap on Share opens one share sheet', async () => {
    await photographForestay(app);
    await openForestay(app);
    await app.pressByRole('button', /^Original photo, /);
    await app.pressTwice(await app.findByRole('button', 'Share'));
    expect(phone.sharedFiles).toHaveLength(1);
  });

  test('a double tap on Import backup opens one picker', async () => {
    const pick = jest.spyOn(phone.nativeModules.RNDocumentPicker, 'pick');
    phone.user.cancels = true;
    await app.pressBarButton('settings');
    await app.pressTwice(await app.findByRole('button', /^Import backup/));
    expect(pick).toHaveBeenCalledTimes(1);
  });

  test('a photo still loads after an app update', async () => {
    await photographForestay(app);
    installUpdate(phone);
    await relaunchApp();
    const path = await getForestayThumbnailPath(app);
    expect(await phone.fileSystem.checkExists(path)).toBe(true);
  });

  test('a backup restores the boat and its photo on the other platform', async () => {
    await photographForestay(app);
    await app.pressBarButton('settings');
    await app.pressByRole('button', /^Export backup/);
    await app.pressByRole('button', 'Save backup');
    await app.waitFor(() => expect(phone.savedFiles).toHaveLength(1));

    const newPhone = createFakePhone(phone.isIos ? 'android' : 'ios');
    newPhone.user.document = phone.savedFiles[0];
    await relaunchApp(newPhone);
    await app.pressBarButton('settings');
    await app.pressByRole('button', /^Import backup/);
    await app.pressByRole('button', /^(Replace|Restore) records/);

    const path = await getForestayThumbnailPath(app);
    expect(await newPhone.fileSystem.checkExists(path)).toBe(true);
  });
});
