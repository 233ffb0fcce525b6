import {
  layoutChart,
  type Chart,
  type LayoutRow,
  type LayoutSection,
} from '../../music';
import {
  getChartMetrics,
  getMaxLineLength,
  getRowHeight,
  type ChartMetrics,
} from './chartMetrics';

export const BOTTOM_MARGIN = 8;

/** Space for content other than chart text: around the chart, or under the heading of a section index. */
export type SlotId = 'top' | 'bottom' | number;

export type SlotMap<Value> = Partial<Record<SlotId, Value>>;

type BlockContent =
  | { kind: 'heading'; section: LayoutSection }
  | { kind: 'row'; row: LayoutRow }
  | { kind: 'slot'; slotId: SlotId };

export type ChartBlock = {
  content: BlockContent;
  /** Identifies the source line in every layout; its wrapped rows share it. */
  lineId: string;
  /** Unique within a page. */
  key: string;
  sectionIndex: number;
  left: number;
  top: number;
  height: number;
};

/** A chart with the position of every block computed, so that no row is measured. */
export type ChartPage = {
  /** In reading order. */
  blocks: ChartBlock[];
  metrics: ChartMetrics;
  columnWidth: number;
  height: number;
};

export type PageOptions = {
  width: number;
  fontSize: number;
  /** Returns 0 for an empty slot. */
  getSlotHeight?: (slotId: SlotId, width: number) => number;
};

export function buildChartPage(
  chart: Chart,
  { width, fontSize, getSlotHeight = () => 0 }: PageOptions,
): ChartPage {
  const metrics = getChartMetrics(fontSize);
  const { sections } = layoutChart(chart, {
    maxLineLength: getMaxLineLength(width, fontSize),
  });
  const blocks: ChartBlock[] = [];
  let top = 0;
  let sectionIndex = 0;

  function addBlock(
    content: BlockContent,
    lineName: string | number,
    height: number,
  ): void {
    const lineId = `${sectionIndex}:${lineName}`;
    const previous = blocks[blocks.length - 1];
    const key =
      previous?.lineId === lineId ? `${lineId}:${blocks.length}` : lineId;
    blocks.push({ content, lineId, key, sectionIndex, left: 0, top, height });
    top += height;
  }

  function addSlot(slotId: SlotId): void {
    const height = getSlotHeight(slotId, width);
    if (height > 0) {
      addBlock({ kind: 'slot', slotId }, `slot-${slotId}`, height);
    }
  }

  addSlot('top');
  sections.forEach((section, index) => {
    sectionIndex = index;
    if (section.label !== null) {
      addBlock({ kind: 'heading', section }, 'heading', metrics.headingHeight);
    }
    addSlot(sectionIndex);
    for (const row of section.rows) {
      addBlock({ kind: 'row', row }, row.lineIndex, getRowHeight(row, metrics));
    }
  });
  addSlot('bottom');

  return { blocks, metrics, columnWidth: width, height: top + BOTTOM_MARGIN };
}
