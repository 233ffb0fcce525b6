import type { LayoutRow } from '../../music';

/** Advance width of every JetBrains Mono glyph, in ems. */
const CHARACTER_WIDTH_EM = 0.6;

export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 48;

const MIN_HEADING_FONT_SIZE = 13;

/** Dimensions in points of a chart at one font size. */
export type ChartMetrics = {
  fontSize: number;
  chordHeight: number;
  lyricHeight: number;
  lineGap: number;
  stanzaGap: number;
  headingFontSize: number;
  headingHeight: number;
};

export function getChartMetrics(fontSize: number): ChartMetrics {
  const headingFontSize = Math.max(
    MIN_HEADING_FONT_SIZE,
    Math.round(fontSize * 0.62),
  );
  return {
    fontSize,
    chordHeight: Math.round(fontSize * 1.2),
    lyricHeight: Math.round(fontSize * 1.32),
    lineGap: Math.round(fontSize * 0.36),
    stanzaGap: Math.round(fontSize * 0.8),
    headingFontSize,
    headingHeight: headingFontSize + Math.round(fontSize * 1.1),
  };
}

export function getRowHeight(row: LayoutRow, metrics: ChartMetrics): number {
  const textHeight =
    (row.chords ? metrics.chordHeight : 0) +
    (row.lyrics ? metrics.lyricHeight : 0);
  return textHeight === 0 ? metrics.stanzaGap : textHeight + metrics.lineGap;
}

/** The number of characters of `fontSize` that fit in `width` points. */
export function getMaxLineLength(width: number, fontSize: number): number {
  return Math.floor(width / (fontSize * CHARACTER_WIDTH_EM));
}
