import type {FC, PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const styles = StyleSheet.create({fill: {flex: 1}});

/** Keeps its children clear of the system bars and the keyboard. */
export const KeyboardSafeArea: FC<PropsWithChildren> = ({children}) => {
  const {bottom, left, right} = useSafeAreaInsets();
  // The React root starts below the native top bar.
  const rootOffset = useSafeAreaFrame().y;
  return (
    <View
      style={[
        styles.fill,
        {paddingBottom: bottom, paddingLeft: left, paddingRight: right},
      ]}>
      <KeyboardAvoidingView
        // On Android the navigation library applies the keyboard inset itself.
        behavior={Platform.OS === 'ios' ? 'padding' : undefined}
        keyboardVerticalOffset={rootOffset}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};
