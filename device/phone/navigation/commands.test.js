import {PLATFORMS} from '../../../testing/native/fakePhone';
import {launchNavigation} from '../../../testing/native/navigationFixture';

describe.each(PLATFORMS)('on %s', platform => {
  let app;
  beforeEach(async () => {
    app = await launchNavigation(platform);
  });
  afterEach(() => app.unmount());

  test('starts on the Rig tab', () => {
    expect(app.getTopProps()).toMatchObject({name: 'Rig', params: {}});
  });

  test('passes params to a page', async () => {
    await app.openScreen('Report', {inspectionId: 'first'});
    expect(app.getTopProps()).toMatchObject({
      name: 'Report',
      params: {inspectionId: 'first'},
    });
  });

  test('hides the tabs on a page', async () => {
    expect(app.getTopScreen().queryByTestId('RigTab')).not.toBeNull();
    await app.openScreen('Settings');
    expect(app.getTopScreen().queryByTestId('RigTab')).toBeNull();
  });

  test('pushes a page on the tab that the user selected', async () => {
    await app.pressBarButton('HistoryTab');
    await app.openScreen('Report');
    await app.pressBarButton('back');
    expect(app.getTopProps().name).toBe('History');
  });

  test('dismisses every sheet before opening a page', async () => {
    await app.openScreen('BoatSwitcher');
    await app.openScreen('BoatSwitcher');
    await app.openScreen('Settings');
    expect(app.getTopProps().name).toBe('Settings');
  });

  test('presents a sheet in the style that keeps the page drawn', async () => {
    await app.openScreen('BoatSwitcher');
    expect(app.commands.at(-1).layout.data.options.modalPresentationStyle).toBe(
      {android: 'overCurrentContext', ios: 'overFullScreen'}[platform],
    );
  });

  test('closes only the top one of two sheets', async () => {
    const lowerSheetId = await app.openScreen('BoatSwitcher');
    await app.closeScreen(await app.openScreen('BoatSwitcher'));
    expect(app.getTopProps().screenId).toBe(lowerSheetId);
  });

  test('closes a page with the screens above it', async () => {
    const settingsId = await app.openScreen('Settings');
    await app.openScreen('Report');
    await app.openScreen('BoatSwitcher');
    await app.closeScreen(settingsId);
    expect(app.getTopProps().name).toBe('Rig');
  });

  test('ignores closing a page that the user has already left', async () => {
    await app.openScreen('Settings');
    const reportId = await app.openScreen('Report');
    await app.pressBarButton('back');
    await app.closeScreen(reportId);
    expect(app.getTopProps().name).toBe('Settings');
  });

  test('forgets a page that is popped before its push has ended', async () => {
    const {Navigation} = require('react-native-navigation');
    const pushPage = Navigation.push.bind(Navigation);
    jest
      .spyOn(Navigation, 'push')
      .mockImplementationOnce(async (stackId, layout) =>
        Navigation.pop(await pushPage(stackId, layout)),
      );
    await app.openScreen('Settings');
    expect(app.navigation.isScreenVisible('Rig')).toBe(true);
  });

  test('runs overlapping commands in order', async () => {
    const settingsId = await app.openScreen('Settings');
    await app.runAndSettle(() =>
      Promise.all([
        app.navigation.closeScreen(settingsId),
        app.navigation.openScreen('Report', {}),
      ]),
    );
    await app.pressBarButton('back');
    expect(app.getTopProps().name).toBe('Rig');
  });

  test('opens a tab from under a page and a sheet', async () => {
    await app.openScreen('Settings');
    await app.openScreen('BoatSwitcher');
    await app.runAndSettle(() => app.navigation.openTab('Parts'));
    expect(app.getTopProps().name).toBe('Parts');
    await app.pressBarButton('RigTab');
    expect(app.getTopProps().name).toBe('Rig');
  });

  test('opens and closes a page over the recovery screen', async () => {
    await app.runAndSettle(app.navigation.setRecoveryRoot);
    await app.closeScreen(await app.openScreen('Settings'));
    expect(app.getTopProps().name).toBe('Recovery');
  });

  test('does not let a command that never settles block a new root', async () => {
    const {Navigation} = require('react-native-navigation');
    jest.spyOn(Navigation, 'showModal').mockReturnValue(new Promise(() => {}));
    await app.runAndSettle(() => {
      app.navigation.openScreen('BoatSwitcher', {});
    });
    await app.runAndSettle(app.navigation.setRecoveryRoot);
    await app.openScreen('Settings');
    expect(app.getTopProps().name).toBe('Settings');
  });
});
