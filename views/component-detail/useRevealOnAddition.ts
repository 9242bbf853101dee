import {useEffect, useRef, type RefObject} from 'react';
import type {FlatList, LayoutChangeEvent} from 'react-native';
import type {TimelineEvent} from '../../domain/timeline';

/**
 * Scrolls to a section when `eventCount` grows, so that the owner sees what they
 * just added. `eventCount` is undefined until the events have loaded. Returns the
 * section's `onLayout` handler.
 */
export const useRevealOnAddition = (
  listRef: RefObject<FlatList<TimelineEvent> | null>,
  eventCount: number | undefined,
): ((event: LayoutChangeEvent) => void) => {
  const offsetRef = useRef(0);
  const previousCountRef = useRef(eventCount);

  useEffect(() => {
    const previousCount = previousCountRef.current;
    if (previousCount !== undefined && (eventCount ?? 0) > previousCount) {
      listRef.current?.scrollToOffset({
        offset: offsetRef.current,
        animated: false,
      });
    }
    previousCountRef.current = eventCount;
  }, [eventCount, listRef]);

  return ({nativeEvent}) => {
    offsetRef.current = nativeEvent.layout.y;
  };
};
