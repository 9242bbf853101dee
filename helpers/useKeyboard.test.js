import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {ServicesContext} from './services';
import {useKeyboard} from './useKeyboard';

const renderKeyboardHook = () => {
  const listeners = new Set();
  const navigation = {
    isScreenVisible: jest.fn(() => true),
    addVisibilityListener: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const services = {device: {navigation}};
  const {result} = renderHook(useKeyboard, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  const hideScreen = () => {
    navigation.isScreenVisible.mockReturnValue(false);
    act(() => listeners.forEach(listener => listener()));
  };
  return {result, hideScreen};
};

const showKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

test('reports a keyboard that opens on the visible screen', () => {
  const {result} = renderKeyboardHook();
  showKeyboard();
  expect(result.current.isKeyboardVisible).toBe(true);
});

test('ignores a keyboard that another screen opens', () => {
  const {result, hideScreen} = renderKeyboardHook();
  hideScreen();
  showKeyboard();
  expect(result.current.isKeyboardVisible).toBe(false);
});

test('resets when the screen is hidden without a keyboard event', () => {
  const {result, hideScreen} = renderKeyboardHook();
  showKeyboard();
  hideScreen();
  expect(result.current.isKeyboardVisible).toBe(false);
});

test('does not render again when only visibility changes', () => {
  const {result, hideScreen} = renderKeyboardHook();
  const initialResult = result.current;
  hideScreen();
  expect(result.current).toBe(initialResult);
});
