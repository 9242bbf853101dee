import {useRef} from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

// Leaves room for the hint or error under the field.
const FIELD_MARGIN = 48;

/**
 * Props for a scroll view with text fields. Android keeps the focused field
 * visible when the keyboard shrinks the view. iOS needs `scrollToOffset`.
 */
export const useKeyboardScrollProps = (
  scrollToOffset: (offset: number) => void,
): ScrollViewProps => {
  const offsetRef = useRef(0);

  const revealFocusedField = ({currentTarget}: LayoutChangeEvent): void => {
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
      currentTarget.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
        const overflow =
          fieldY + fieldHeight + FIELD_MARGIN - (viewY + viewHeight);
        if (overflow > 0) {
          scrollToOffset(offsetRef.current + overflow);
        }
      });
    });
  };

  if (Platform.OS !== 'ios') {
    return {keyboardShouldPersistTaps: 'handled'};
  }
  return {
    keyboardShouldPersistTaps: 'handled',
    onLayout: revealFocusedField,
    onScroll: event => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
};
