import {useEffect, useRef, useState, type RefObject} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import type {PagedListRef} from '../../components';

/** The height of the day's heading and one row, with their gaps. */
const MIN_VISIBLE_RECORDS_HEIGHT = 144;

interface RecordsScroll<Item> {
  listRef: RefObject<PagedListRef<Item> | null>;
  onGridLayout: (event: LayoutChangeEvent) => void;
  /** Waits while `isLoading`, because replacing the skeleton can reset the scroll offset. */
  scrollToRecords: () => void;
}

/** On a short screen the grid fills the viewport, so selecting a day would show no result. */
export function useRecordsScroll<Item>(
  isLoading: boolean,
): RecordsScroll<Item> {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<PagedListRef<Item>>(null);
  const gridBottom = useRef(0);
  const [requestCount, setRequestCount] = useState(0);
  const handledCount = useRef(0);

  function onGridLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    gridBottom.current = layout.y + layout.height;
  }

  useEffect(() => {
    const list = listRef.current;
    if (!list || handledCount.current === requestCount || isLoading) {
      return;
    }
    handledCount.current = requestCount;
    const offset =
      gridBottom.current +
      MIN_VISIBLE_RECORDS_HEIGHT -
      list.getWindowSize().height;
    if (offset > 0) {
      list.scrollToOffset({offset, animated: !isMotionReduced});
    }
  }, [requestCount, isLoading, isMotionReduced]);

  return {
    listRef,
    onGridLayout,
    scrollToRecords: () => setRequestCount(count => count + 1),
  };
}
