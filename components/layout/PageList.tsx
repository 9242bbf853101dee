import {useCallback, useRef, type ReactElement, type RefObject} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {contentStyles} from './contentStyles';
import {FieldRevealer} from './FieldRevealer';

interface PageListProps<TItem> extends FlatListProps<TItem> {
  listRef?: RefObject<FlatList<TItem> | null>;
}

/**
 * A key for a long list whose rows shift. It remounts a row that moves, so that
 * it is measured again: with stale offsets, FlatList can render every row.
 */
export const createRowKey = (id: string, index: number): string =>
  `${index}/${id}`;

/** A screen's virtualized list. */
export const PageList = <TItem,>({
  listRef,
  contentContainerStyle,
  ...listProps
}: PageListProps<TItem>): ReactElement => {
  const defaultRef = useRef<FlatList<TItem>>(null);
  const ref = listRef ?? defaultRef;
  const scrollToOffset = useCallback(
    (offset: number) => ref.current?.scrollToOffset({offset, animated: false}),
    [ref],
  );
  return (
    <FieldRevealer
      scrollToOffset={scrollToOffset}
      renderScrollView={keyboardProps => (
        <FlatList
          ref={ref}
          tabIndex={0}
          windowSize={5}
          // A tap waits for the batch in progress.
          maxToRenderPerBatch={5}
          contentContainerStyle={[
            contentStyles.column,
            contentStyles.scrollContent,
            contentContainerStyle,
          ]}
          {...keyboardProps}
          {...listProps}
        />
      )}
    />
  );
};
