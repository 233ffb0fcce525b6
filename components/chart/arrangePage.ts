import type { Chart } from '../../music';
import { getMaxLineLength, MAX_FONT_SIZE } from './chartMetrics';
import {
  BOTTOM_MARGIN,
  buildChartPage,
  type ChartBlock,
  type ChartPage,
  type PageOptions,
} from './chartPage';

const COLUMN_GAP = 32;
const MIN_TWO_COLUMN_WIDTH = 600;
const MIN_COLUMN_LINE_LENGTH = 20;

/** Below the slider's minimum, so that a whole hymn can fit a phone. */
const MIN_FITTED_FONT_SIZE = 8;

export type ArrangeOptions = PageOptions & {
  height: number;
  /** Replaces `fontSize` with the largest size that shows the whole chart, if there is one. */
  fitToScreen: boolean;
};

/** The block that starts the second column: the most even section break that fits, or else line break. */
function findColumnBreak(
  page: ChartPage,
  height: number,
): ChartBlock | undefined {
  const getColumnHeight = ({ top }: ChartBlock): number =>
    Math.max(top + BOTTOM_MARGIN, page.height - top);
  const candidates = page.blocks
    .filter(({ content, lineId, sectionIndex }, index) => {
      const previous = page.blocks[index - 1];
      const startsSection = previous && previous.sectionIndex !== sectionIndex;
      const startsLine =
        content.kind === 'row' &&
        previous?.content.kind === 'row' &&
        previous.lineId !== lineId;
      return startsSection || startsLine;
    })
    .filter(block => getColumnHeight(block) <= height)
    .sort((first, second) => getColumnHeight(first) - getColumnHeight(second));
  return (
    candidates.find(block => block.content.kind === 'heading') ?? candidates[0]
  );
}

function buildTwoColumnPage(
  chart: Chart,
  options: ArrangeOptions,
): ChartPage | null {
  const width = Math.floor((options.width - COLUMN_GAP) / 2);
  if (
    options.width < MIN_TWO_COLUMN_WIDTH ||
    getMaxLineLength(width, options.fontSize) < MIN_COLUMN_LINE_LENGTH
  ) {
    return null;
  }
  const page = buildChartPage(chart, { ...options, width });
  const breakTop = findColumnBreak(page, options.height)?.top;
  if (breakTop === undefined) {
    return null;
  }
  return {
    ...page,
    blocks: page.blocks.map(block =>
      block.top < breakTop
        ? block
        : { ...block, left: width + COLUMN_GAP, top: block.top - breakTop },
    ),
    height: Math.max(breakTop + BOTTOM_MARGIN, page.height - breakTop),
  };
}

/** One column, unless only two columns show the whole chart without scrolling. */
function arrangeColumns(chart: Chart, options: ArrangeOptions): ChartPage {
  const page = buildChartPage(chart, options);
  const mayFitTwoColumns =
    page.height > options.height && page.height <= 2 * options.height;
  return (mayFitTwoColumns ? buildTwoColumnPage(chart, options) : null) ?? page;
}

function findFittedPage(
  chart: Chart,
  options: ArrangeOptions,
): ChartPage | null {
  let fittedPage: ChartPage | null = null;
  let low = MIN_FITTED_FONT_SIZE;
  let high = MAX_FONT_SIZE;
  // The smallest size comes first, so a chart that is too long costs one layout.
  let fontSize = low;
  while (low <= high) {
    const page = arrangeColumns(chart, { ...options, fontSize });
    if (page.height <= options.height) {
      fittedPage = page;
      low = fontSize + 1;
    } else {
      high = fontSize - 1;
    }
    fontSize = Math.floor((low + high) / 2);
  }
  return fittedPage;
}

/** Lays `chart` out for a viewport of `width` by `height` points. */
export function arrangePage(chart: Chart, options: ArrangeOptions): ChartPage {
  return (
    (options.fitToScreen ? findFittedPage(chart, options) : null) ??
    arrangeColumns(chart, options)
  );
}
