import {useRef, type FC, type ReactNode, type RefObject} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {contentStyles} from './contentStyles';
import {useKeyboardScrollProps} from './useKeyboardScrollProps';

const styles = StyleSheet.create({content: {gap: SPACING.lg}});

interface PageScrollProps {
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

/** A screen's scrolling content. A new `key` resets it to the top. */
export const PageScroll: FC<PageScrollProps> = ({scrollRef, children}) => {
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  const keyboardProps = useKeyboardScrollProps(y => ref.current?.scrollTo({y}));
  return (
    <ScrollView
      ref={ref}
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
