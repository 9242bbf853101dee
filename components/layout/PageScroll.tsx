import {useRef, type FC, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {contentStyles} from './contentStyles';
import {useKeyboardScrollProps} from './useKeyboardScrollProps';

const styles = StyleSheet.create({content: {gap: SPACING.lg}});

/** A screen's scrolling content. A new `key` resets it to the top. */
export const PageScroll: FC<PropsWithChildren> = ({children}) => {
  const scrollRef = useRef<ScrollView>(null);
  const keyboardProps = useKeyboardScrollProps(y =>
    scrollRef.current?.scrollTo({y}),
  );
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      contentContainerStyle={[
        contentStyles.column,
        contentStyles.scrollContent,
        styles.content,
      ]}
      {...keyboardProps}>
      {children}
    </ScrollView>
  );
};
