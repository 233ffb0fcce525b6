import { useLayoutEffect, useRef, useState } from 'react';
import type { ChartPage } from './chartPage';
import {
  getReadingPosition,
  getScrollOffset,
  getSectionStart,
  type ReadingPosition,
} from './readingPosition';

/** Scroll distance in points after which the set of mounted blocks is updated. */
const RENDER_STEP = 100;
/** Scroll views round offsets to whole pixels. */
const OFFSET_TOLERANCE = 1;

type Options = {
  page: ChartPage;
  viewportHeight: number;
  /** Scrolls without animation. Its identity must be stable. */
  scrollToOffset: (offset: number) => void;
};

type ReadingPositionTracker = {
  /** The scroll offset to within `RENDER_STEP`, for `ChartCanvas`. */
  renderOffset: number;
  getOffset: () => number;
  moveTo: (position: ReadingPosition) => void;
  /** Call on each scroll event. Returns false if the view is still at the reading position. */
  trackOffset: (offset: number) => boolean;
  handleContentSizeChange: () => void;
};

/** Keeps the same line at the top of a scroll view when `page` is laid out again. */
export function useReadingPosition({
  page,
  viewportHeight,
  scrollToOffset,
}: Options): ReadingPositionTracker {
  const [renderPosition, setRenderPosition] = useState(getSectionStart(0));
  const positionRef = useRef(renderPosition);
  const offsetRef = useRef(0);
  const pendingOffsetRef = useRef<number | null>(null);
  const renderOffset = getScrollOffset(page, renderPosition, viewportHeight);

  useLayoutEffect(() => {
    const offset = getScrollOffset(page, positionRef.current, viewportHeight);
    pendingOffsetRef.current = null;
    // Scrolling to the current offset would stop a fling.
    if (Math.abs(offset - offsetRef.current) > OFFSET_TOLERANCE) {
      pendingOffsetRef.current = offset;
      offsetRef.current = offset;
      scrollToOffset(offset);
    }
  }, [page, viewportHeight, scrollToOffset]);

  function moveTo(position: ReadingPosition): void {
    positionRef.current = position;
    offsetRef.current = getScrollOffset(page, position, viewportHeight);
    pendingOffsetRef.current = offsetRef.current;
    setRenderPosition(position);
    scrollToOffset(offsetRef.current);
  }

  function trackOffset(offset: number): boolean {
    offsetRef.current = offset;
    const expectedOffset = getScrollOffset(
      page,
      positionRef.current,
      viewportHeight,
    );
    if (Math.abs(offset - expectedOffset) <= OFFSET_TOLERANCE) {
      return false;
    }
    positionRef.current = getReadingPosition(page, offset);
    if (
      Math.abs(offset - renderOffset) > RENDER_STEP ||
      positionRef.current.sectionIndex !== renderPosition.sectionIndex
    ) {
      setRenderPosition(positionRef.current);
    }
    return true;
  }

  // A native scroll view can clamp the first scroll to its previous content size.
  function handleContentSizeChange(): void {
    if (pendingOffsetRef.current !== null) {
      scrollToOffset(pendingOffsetRef.current);
      pendingOffsetRef.current = null;
    }
  }

  return {
    renderOffset,
    getOffset: () => offsetRef.current,
    moveTo,
    trackOffset,
    handleContentSizeChange,
  };
}
