import type { ChartBlock, ChartPage } from './chartPage';

/** A scroll position that holds across keys, font sizes and widths. */
export type ReadingPosition = {
  lineId: string;
  /** How much of the line's height is above the viewport, from 0 to 1. */
  fraction: number;
};

/** The block that covers `offset`, or the last block past the end of the page. */
export function findBlockAt(
  page: ChartPage,
  offset: number,
): ChartBlock | undefined {
  return (
    page.blocks.find(block => block.top + block.height > offset) ??
    page.blocks[page.blocks.length - 1]
  );
}

function getLineBounds(
  page: ChartPage,
  lineId: string,
): { top: number; height: number } {
  const blocks = page.blocks.filter(block => block.lineId === lineId);
  return {
    top: blocks[0]?.top ?? 0,
    height: blocks.reduce((sum, block) => sum + block.height, 0),
  };
}

/** Returns null at the top of the page. */
export function getReadingPosition(
  page: ChartPage,
  scrollOffset: number,
): ReadingPosition | null {
  const block = findBlockAt(page, scrollOffset);
  if (!block || scrollOffset <= 0) {
    return null;
  }
  const { top, height } = getLineBounds(page, block.lineId);
  return {
    lineId: block.lineId,
    fraction: Math.min(1, (scrollOffset - top) / height),
  };
}

/** Returns 0 for a `position` that is null or whose line is not on `page`. */
export function getScrollOffset(
  page: ChartPage,
  position: ReadingPosition | null,
): number {
  if (!position) {
    return 0;
  }
  const { top, height } = getLineBounds(page, position.lineId);
  return top + height * position.fraction;
}
