import {useCallback, useEffect, useRef, type RefObject} from 'react';
import type {FlatList, FlatListProps, ViewToken} from 'react-native';
import type {QuoteLine} from '../../domain/records/quote';
import {useIsScreenVisible} from '../../helpers/navigation';

// A row is viewable when all of it shows, or when it fills half of the list.
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 50};

interface RevealProps extends Partial<FlatListProps<QuoteLine>> {
  listRef: RefObject<FlatList<QuoteLine> | null>;
}

/**
 * Scrolls to a line that was appended. A virtualized list grows as it renders
 * rows, so the scroll repeats until that line is viewable.
 */
export const useRevealNewLine = (lines: readonly QuoteLine[]): RevealProps => {
  const listRef = useRef<FlatList<QuoteLine>>(null);
  const previousLinesRef = useRef(lines);
  const pendingLineIdRef = useRef<string>(undefined);
  const contentHeightRef = useRef(0);
  const isScreenVisible = useIsScreenVisible();

  const scrollToPendingLine = useCallback(() => {
    if (pendingLineIdRef.current) {
      listRef.current?.scrollToOffset({
        offset: contentHeightRef.current,
        animated: false,
      });
    }
  }, []);

  useEffect(() => {
    const lastLineId = lines.at(-1)?.id;
    if (!previousLinesRef.current.some(({id}) => id === lastLineId)) {
      pendingLineIdRef.current = lastLineId;
    }
    previousLinesRef.current = lines;
  }, [lines]);

  useEffect(scrollToPendingLine, [scrollToPendingLine, isScreenVisible]);

  const onViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken[]}) => {
      if (viewableItems.some(({key}) => key === pendingLineIdRef.current)) {
        pendingLineIdRef.current = undefined;
      }
    },
    [],
  );

  return {
    listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged,
    onContentSizeChange: (_width, height) => {
      contentHeightRef.current = height;
      scrollToPendingLine();
    },
    onScrollBeginDrag: () => {
      pendingLineIdRef.current = undefined;
    },
  };
};
