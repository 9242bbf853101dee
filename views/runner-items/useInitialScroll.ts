import {useRef, type RefObject} from 'react';
import type {FlatList, FlatListProps} from 'react-native';

const ROWS_PER_SCREEN = 15;

interface InitialScrollProps<TItem> extends Partial<FlatListProps<TItem>> {
  listRef: RefObject<FlatList<TItem> | null>;
}

/**
 * Opens a list with the row at `index` on top. `initialScrollIndex` needs
 * fixed row heights, so the rows up to `index` are rendered and measured.
 */
export const useInitialScroll = <TItem>(
  index: number,
): InitialScrollProps<TItem> => {
  const listRef = useRef<FlatList<TItem>>(null);
  const hasScrolledRef = useRef(false);
  const scrollToRow = (): void =>
    listRef.current?.scrollToIndex({index, animated: false});

  return {
    listRef,
    initialNumToRender: index + ROWS_PER_SCREEN,
    onContentSizeChange: () => {
      if (index > 0 && !hasScrolledRef.current) {
        requestAnimationFrame(scrollToRow);
      }
      hasScrolledRef.current = true;
    },
    // The row's layout event can arrive after the list's.
    onScrollToIndexFailed: () => requestAnimationFrame(scrollToRow),
  };
};
