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
  const restoredOffsetRef = useRef(0);
  const [renderPosition, setRenderPosition] = useState<ReadingPosition | null>(
    null,
  );
  const renderOffset = getScrollOffset(page, renderPosition);

  useLayoutEffect(() => {
    restoredOffsetRef.current = getScrollOffset(page, positionRef.current);
    scrollViewRef.current?.scrollTo({
      y: restoredOffsetRef.current,
      animated: false,
    });
  }, [page, scrollViewRef]);

  function trackScrollOffset(scrollOffset: number): void {
    positionRef.current = getReadingPosition(page, scrollOffset);
    if (Math.abs(scrollOffset - renderOffset) > RENDER_STEP) {
      setRenderPosition(positionRef.current);
    }
  }

  // A native scroll view can clamp the first scrollTo to its previous content size.
  function handleContentSizeChange(): void {
    scrollViewRef.current?.scrollTo({
      y: restoredOffsetRef.current,
      animated: false,
    });
  }

  return { renderOffset, trackScrollOffset, handleContentSizeChange };
}
