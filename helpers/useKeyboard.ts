import {useContext, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {ScreenIdContext} from './navigation';
import {useDevice} from './services';

interface KeyboardState {
  /** Ignores a keyboard that another screen opened. */
  isKeyboardVisible: boolean;
  dismissKeyboard: () => void;
}

export const useKeyboard = (): KeyboardState => {
  const {navigation} = useDevice();
  const screenId = useContext(ScreenIdContext);
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  // Visibility is read in the listeners, so a change of tab renders nothing.
  useEffect(() => {
    const resetState = (): void => setIsKeyboardVisible(false);
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () =>
        setIsKeyboardVisible(navigation.isScreenVisible(screenId)),
      ),
      Keyboard.addListener('keyboardDidHide', resetState),
    ];
    const unsubscribeFromNavigation = navigation.addVisibilityListener(() => {
      if (!navigation.isScreenVisible(screenId)) {
        resetState();
      }
    });
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      unsubscribeFromNavigation();
    };
  }, [navigation, screenId]);

  return {
    isKeyboardVisible,
    // Android emits these events per React root, so a hide event can be missed.
    dismissKeyboard: () => {
      Keyboard.dismiss();
      setIsKeyboardVisible(false);
    },
  };
};
