import type { ChartBlock, ChartPage } from './chartPage';

/** Distance in points below the top of the viewport at which a section becomes current. */
const READING_LINE_OFFSET = 48;

/** A scroll position that holds across keys, font sizes and widths. */
export type ReadingPosition = {
  sectionIndex: number;
  /** Null for the start of the section. */
  lineId: string | null;
  /** How much of the line's height is above the viewport, from 0 to 1. */
  fraction: number;
};

export function getSectionStart(sectionIndex: number): ReadingPosition {
  return { sectionIndex, lineId: null, fraction: 0 };
}

export function getMaxScrollOffset(
  page: ChartPage,
  viewportHeight: number,
): number {
  return Math.max(0, page.height - viewportHeight);
}

/** The block that covers `offset`, or the last block past the end of the page. */
export function findBlockAt(
  page: ChartPage,
  offset: number,
): ChartBlock | undefined {
  return (
    page.blocks.find(block => block.top + block.height > offset) ??
    page.blocks.at(-1)
  );
}

function getLineBounds(
  page: ChartPage,
  { sectionIndex, lineId }: ReadingPosition,
): { top: number; height: number } {
  const sectionBlocks = page.blocks.filter(
    block => block.sectionIndex === sectionIndex,
  );
  const lineBlocks = sectionBlocks.filter(block => block.lineId === lineId);
  return {
    top: (lineBlocks[0] ?? sectionBlocks[0])?.top ?? 0,
    height: lineBlocks.reduce((sum, block) => sum + block.height, 0),
  };
}

export function getReadingPosition(
  page: ChartPage,
  scrollOffset: number,
): ReadingPosition {
  const block = findBlockAt(page, scrollOffset);
  if (!block || scrollOffset <= 0) {
    return getSectionStart(0);
  }
  const position = {
    sectionIndex: block.sectionIndex,
    lineId: block.lineId,
    fraction: 0,
  };
  const { top, height } = getLineBounds(page, position);
  return { ...position, fraction: Math.min(1, (scrollOffset - top) / height) };
}

/** A `position` whose line is not on `page` maps to the start of its section. */
export function getScrollOffset(
  page: ChartPage,
  position: ReadingPosition,
  viewportHeight: number,
): number {
  const { top, height } = getLineBounds(page, position);
  return Math.min(
    top + height * position.fraction,
    getMaxScrollOffset(page, viewportHeight),
  );
}

/**
 * The section at the reading line. The line moves down over the last screen of
 * scrolling, so that the final sections, which never reach the top, get their turn.
 */
export function getCurrentSectionIndex(
  page: ChartPage,
  scrollOffset: number,
  viewportHeight: number,
): number {
  const maxOffset = getMaxScrollOffset(page, viewportHeight);
  const rampLength = Math.max(1, Math.min(maxOffset, viewportHeight));
  const rampProgress = Math.max(0, 1 - (maxOffset - scrollOffset) / rampLength);
  const readingLine =
    scrollOffset + Math.max(READING_LINE_OFFSET, rampProgress * viewportHeight);
  return scrollOffset <= 0
    ? 0
    : (findBlockAt(page, readingLine)?.sectionIndex ?? 0);
}
