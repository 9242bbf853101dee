import {
  createContext,
  useCallback,
  useRef,
  type FC,
  type ReactNode,
} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type ScrollViewProps,
  type TextInput,
} from 'react-native';

// Leaves room for the hint, error or reading change under the field.
const FIELD_MARGIN = 130;

const styles = StyleSheet.create({viewport: {flex: 1}});

/** A text input reports itself when it gains focus. */
export const FocusedFieldContext = createContext<
  (field: TextInput | null) => void
>(() => undefined);

interface FieldRevealerProps {
  /** Must keep its identity between renders. */
  scrollToOffset: (offset: number) => void;
  renderScrollView: (scrollProps: ScrollViewProps) => ReactNode;
}

/** Keeps the focused field in view when focus moves or the keyboard opens. */
export const FieldRevealer: FC<FieldRevealerProps> = ({
  scrollToOffset,
  renderScrollView,
}) => {
  const viewportRef = useRef<View>(null);
  const fieldRef = useRef<TextInput>(null);
  const offsetRef = useRef(0);

  const revealField = useCallback(
    (field: TextInput | null) => {
      fieldRef.current = field;
      if (!field?.isFocused()) {
        return;
      }
      field.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
        viewportRef.current?.measureInWindow((_x, y, _width, height) => {
          const overflow = fieldY + fieldHeight + FIELD_MARGIN - (y + height);
          if (overflow > 0) {
            // In a short viewport, the top of the field takes priority.
            scrollToOffset(offsetRef.current + Math.min(overflow, fieldY - y));
          }
        });
      });
    },
    [scrollToOffset],
  );

  return (
    <View
      ref={viewportRef}
      onLayout={() => revealField(fieldRef.current)}
      style={styles.viewport}>
      <FocusedFieldContext value={revealField}>
        {renderScrollView({
          keyboardShouldPersistTaps: 'handled',
          // The number pads of iOS have no key that closes them.
          keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
          scrollEventThrottle: 16,
          onScroll: ({nativeEvent}) => {
            offsetRef.current = nativeEvent.contentOffset.y;
          },
        })}
      </FocusedFieldContext>
    </View>
  );
};
