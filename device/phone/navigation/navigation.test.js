import {PLATFORMS} from '../../../testing/native/fakePhone';
import {
  APPEARANCE,
  launchNavigation,
} from '../../../testing/native/navigationFixture';

describe.each(PLATFORMS)('on %s', platform => {
  let app;
  let listener;
  beforeEach(async () => {
    listener = jest.fn();
    app = await launchNavigation(platform);
  });
  afterEach(() => app.unmount());

  const interceptBack = async (screenId, onBack) => {
    let unsubscribe;
    await app.runAndSettle(() => {
      unsubscribe = app.navigation.interceptBack(screenId, onBack);
    });
    return () => app.runAndSettle(unsubscribe);
  };

  describe('the top bar', () => {
    test('reports both buttons of a tab', async () => {
      app.navigation.addTabButtonListener(listener);
      await app.pressBarButton('LearnTab');
      await app.pressBarButton('switchBoat');
      await app.pressBarButton('settings');
      expect(listener.mock.calls).toEqual([['switchBoat'], ['settings']]);
    });

    test('ignores a button during a transition', async () => {
      const {Navigation} = require('react-native-navigation');
      jest.spyOn(Navigation, 'push').mockReturnValue(new Promise(() => {}));
      listener.mockImplementation(() =>
        app.navigation.openScreen('Settings', {}),
      );
      app.navigation.addTabButtonListener(listener);
      await app.pressBarButton('settings');
      await app.pressBarButton('settings');
      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('labels its icons for screen readers', () => {
      const {root} = app.commands.find(({name}) => name === 'setRoot').layout;
      expect(root.children[0].children[0].data.options.topBar).toMatchObject({
        leftButtons: [{accessibilityLabel: 'Switch boat'}],
        rightButtons: [{accessibilityLabel: 'Settings'}],
      });
    });

    test('clears an earlier subtitle', async () => {
      await app.runAndSettle(() =>
        app.navigation.setTitle('Rig', 'Rig', 'Petrel'),
      );
      expect(app.getTopScreen().queryByText('Petrel')).not.toBeNull();
      await app.runAndSettle(() => app.navigation.setTitle('Rig', 'Rig'));
      expect(app.getTopScreen().queryByText('Petrel')).toBeNull();
    });
  });

  describe('a back interceptor', () => {
    test('is called instead of closing the page', async () => {
      await interceptBack(await app.openScreen('Settings'), listener);
      await app.pressBarButton('back');
      expect(listener).toHaveBeenCalledTimes(1);
      expect(app.getTopProps().name).toBe('Settings');
    });

    test('disables every native way of leaving', async () => {
      await interceptBack(await app.openScreen('Settings'), listener);
      expect(app.commands.at(-1).options).toMatchObject({
        popGesture: false,
        modal: {swipeToDismiss: false},
        hardwareBackButton: {
          popStackOnPress: false,
          dismissModalOnPress: false,
        },
        topBar: {backButton: {popStackOnPress: false, enableMenu: false}},
      });
    });

    test('lets Back close the page once removed', async () => {
      const removeInterceptor = await interceptBack(
        await app.openScreen('Settings'),
        listener,
      );
      await removeInterceptor();
      await app.pressBarButton('back');
      expect(app.getTopProps().name).toBe('Rig');
    });

    test('applies again when a later one is removed', async () => {
      const screenId = await app.openScreen('Settings');
      await interceptBack(screenId, listener);
      const removeLaterInterceptor = await interceptBack(screenId, jest.fn());
      await removeLaterInterceptor();
      await app.pressBarButton('back');
      expect(listener).toHaveBeenCalledTimes(1);
    });
  });

  describe('visibility', () => {
    const filterVisible = screenIds =>
      screenIds.filter(app.navigation.isScreenVisible);

    test('follows the selected tab', async () => {
      await app.pressBarButton('InspectTab');
      expect(filterVisible(['Rig', 'Inspect'])).toEqual(['Inspect']);
    });

    test('includes a sheet and the page under it', async () => {
      const pageId = await app.openScreen('Settings');
      const sheetId = await app.openScreen('BoatSwitcher');
      expect(filterVisible(['Rig', pageId, sheetId])).toEqual([
        pageId,
        sheetId,
      ]);
    });

    test('excludes a sheet that was dismissed natively', async () => {
      const {Navigation} = require('react-native-navigation');
      const sheetId = await app.openScreen('BoatSwitcher');
      await app.runAndSettle(() => Navigation.dismissModal(sheetId));
      expect(filterVisible(['Rig', sheetId])).toEqual(['Rig']);
    });

    test('notifies listeners when Back reveals a screen', async () => {
      const pageId = await app.openScreen('Settings');
      app.navigation.addVisibilityListener(() =>
        listener(filterVisible(['Rig', pageId])),
      );
      await app.pressBarButton('back');
      expect(listener).toHaveBeenLastCalledWith(['Rig']);
    });
  });

  describe('appearance', () => {
    test('applies to open tabs and pages, and leaves sheets transparent', async () => {
      const pageId = await app.openScreen('Settings');
      await app.openScreen('BoatSwitcher');
      await app.runAndSettle(() =>
        app.navigation.setAppearance({...APPEARANCE, background: 'dimgray'}),
      );
      const recoloredIds = app.commands
        .filter(
          ({name, options}) =>
            name === 'mergeOptions' &&
            options.layout?.backgroundColor === 'dimgray',
        )
        .map(({componentId}) => componentId);
      expect(recoloredIds).toEqual([
        'Rig',
        'Inspect',
        'History',
        'Learn',
        'Parts',
        pageId,
      ]);
    });

    test('is sent again before each root', async () => {
      await app.runAndSettle(app.navigation.setRecoveryRoot);
      expect(app.commands.slice(-2)).toMatchObject([
        {
          name: 'setDefaultOptions',
          options: {topBar: {background: {color: 'black'}}},
        },
        {name: 'setRoot'},
      ]);
    });
  });
});
