import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { ChartPage } from './chartPage';
import {
  getReadingPosition,
  getScrollOffset,
  type ReadingPosition,
} from './readingPosition';

/** Scroll distance in points after which the set of mounted blocks is updated. */
const RENDER_STEP = 100;

type Scrollable = { scrollTo(options: { y: number; animated: boolean }): void };

type ReadingPositionTracker = {
  /** The scroll offset to within `RENDER_STEP`, for `ChartCanvas`. */
  renderOffset: number;
  trackScrollOffset: (scrollOffset: number) => void;
  handleContentSizeChange: () => void;
};

/** Keeps the same line at the top of a scroll view when `page` is laid out again. */
export function useReadingPosition(
  page: ChartPage,
  scrollViewRef: RefObject<Scrollable | null>,
): ReadingPositionTracker {
  const positionRef = useRef<ReadingPosition | null>(null);
  const scrollOffsetRef = useRef(0);
  const pendingOffsetRef = useRef<number | null>(null);
  const [renderPosition, setRenderPosition] = useState<ReadingPosition | null>(
    null,
  );
  const renderOffset = getScrollOffset(page, renderPosition);

  useLayoutEffect(() => {
    const y = getScrollOffset(page, positionRef.current);
    // Scrolling to the current offset would stop a fling.
    if (Math.abs(y - scrollOffsetRef.current) >= 1) {
      pendingOffsetRef.current = y;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    } else {
      pendingOffsetRef.current = null;
    }
  }, [page, scrollViewRef]);

  function trackScrollOffset(scrollOffset: number): void {
    scrollOffsetRef.current = scrollOffset;
    positionRef.current = getReadingPosition(page, scrollOffset);
    if (Math.abs(scrollOffset - renderOffset) > RENDER_STEP) {
      setRenderPosition(positionRef.current);
    }
  }

  // A native scroll view can clamp the first scrollTo to its previous content size.
  function handleContentSizeChange(): void {
    const y = pendingOffsetRef.current;
    pendingOffsetRef.current = null;
    if (y !== null) {
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }

  return { renderOffset, trackScrollOffset, handleContentSizeChange };
}
