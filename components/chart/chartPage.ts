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

type BlockContent =
  { kind: 'heading'; section: LayoutSection } | { kind: 'row'; row: LayoutRow };

export type ChartBlock = BlockContent & {
  /** Identifies the source line in every layout; its wrapped rows share it. */
  lineId: string;
  /** Unique within a page. */
  key: string;
  sectionIndex: number;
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

export type PageOptions = { width: number; fontSize: number };

export function buildChartPage(
  chart: Chart,
  { width, fontSize }: PageOptions,
): ChartPage {
  const metrics = getChartMetrics(fontSize);
  const { sections } = layoutChart(chart, {
    maxLineLength: getMaxLineLength(width, fontSize),
  });
  const blocks: ChartBlock[] = [];
  let top = 0;

  sections.forEach((section, sectionIndex) => {
    if (section.label !== null) {
      const lineId = `${sectionIndex}:heading`;
      const height = metrics.headingHeight;
      blocks.push({
        kind: 'heading',
        section,
        lineId,
        key: lineId,
        sectionIndex,
        top,
        height,
      });
      top += height;
    }
    section.rows.forEach((row, rowIndex) => {
      const lineId = `${sectionIndex}:${row.lineIndex}`;
      const key = `${sectionIndex}:row:${rowIndex}`;
      const height = getRowHeight(row, metrics);
      blocks.push({ kind: 'row', row, lineId, key, sectionIndex, top, height });
      top += height;
    });
  });

  return { blocks, metrics, columnWidth: width, height: top };
}
