import {
  useCallback,
  useRef,
  type FC,
  type ReactNode,
  type RefObject,
} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {contentStyles} from './contentStyles';
import {FieldRevealer} from './FieldRevealer';

const styles = StyleSheet.create({content: {gap: SPACING.lg}});

interface PageScrollProps {
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

/** A screen's scrolling content. A new `key` resets it to the top. */
export const PageScroll: FC<PageScrollProps> = ({scrollRef, children}) => {
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  const scrollToOffset = useCallback(
    (y: number) => ref.current?.scrollTo({y, animated: false}),
    [ref],
  );
  return (
    <FieldRevealer
      scrollToOffset={scrollToOffset}
      renderScrollView={keyboardProps => (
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
      )}
    />
  );
};
