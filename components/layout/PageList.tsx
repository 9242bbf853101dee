import {useRef, type ReactElement, type RefObject} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {contentStyles} from './contentStyles';
import {useKeyboardScrollProps} from './useKeyboardScrollProps';

interface PageListProps<TItem> extends FlatListProps<TItem> {
  listRef?: RefObject<FlatList<TItem> | null>;
}

/** A screen's virtualized list. */
export const PageList = <TItem,>({
  listRef,
  contentContainerStyle,
  ...listProps
}: PageListProps<TItem>): ReactElement => {
  const defaultRef = useRef<FlatList<TItem>>(null);
  const ref = listRef ?? defaultRef;
  const keyboardProps = useKeyboardScrollProps(offset =>
    ref.current?.scrollToOffset({offset}),
  );
  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      windowSize={5}
      contentContainerStyle={[
        contentStyles.column,
        contentStyles.scrollContent,
        contentContainerStyle,
      ]}
      {...keyboardProps}
      {...listProps}
    />
  );
};
