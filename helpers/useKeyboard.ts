import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useIsScreenVisible} from './navigation';

interface KeyboardState {
  /** Ignores a keyboard that another screen opened. */
  isKeyboardVisible: boolean;
  dismissKeyboard: () => void;
}

export const useKeyboard = (): KeyboardState => {
  const isScreenVisible = useIsScreenVisible();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () =>
        setIsKeyboardVisible(isScreenVisible),
      ),
      Keyboard.addListener('keyboardDidHide', () =>
        setIsKeyboardVisible(false),
      ),
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      setIsKeyboardVisible(false);
    };
  }, [isScreenVisible]);

  return {
    isKeyboardVisible,
    // Android emits these events per React root, so a hide event can be missed.
    dismissKeyboard: () => {
      Keyboard.dismiss();
      setIsKeyboardVisible(false);
    },
  };
};
