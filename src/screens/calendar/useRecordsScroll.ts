import {useRef, type RefObject} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import type {PagedListRef} from '../../components';

/** The height of the day's heading and one row, with their gaps. */
const MIN_VISIBLE_RECORDS_HEIGHT = 144;

interface RecordsScroll<Item> {
  listRef: RefObject<PagedListRef<Item> | null>;
  onGridLayout: (event: LayoutChangeEvent) => void;
  /** Does nothing when the first record is already visible. */
  scrollToRecords: () => void;
}

/** On a short screen the grid fills the viewport, so selecting a day would show no result. */
export function useRecordsScroll<Item>(): RecordsScroll<Item> {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<PagedListRef<Item>>(null);
  const gridBottom = useRef(0);

  function onGridLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    gridBottom.current = layout.y + layout.height;
  }

  function scrollToRecords(): void {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const offset =
      gridBottom.current +
      MIN_VISIBLE_RECORDS_HEIGHT -
      list.getWindowSize().height;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({offset, animated: !isMotionReduced});
    }
  }

  return {listRef, onGridLayout, scrollToRecords};
}
