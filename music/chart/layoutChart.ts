import { alignLine } from './alignLine';
import type { Chart, ChartLayout } from './types';
import { wrapLine } from './wrapLine';

export type LayoutOptions = {
  /** Monospace columns in a row. Rounded down; `Infinity` turns wrapping off. */
  maxLineLength: number;
};

/** Bounds of `maxLineLength`: one double-width character, and more than any line. */
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 1_000_000;

/**
 * Lays `chart` out for a monospace font. Lines wrap at word boundaries with a
 * hanging indent, each chord is above its syllable, and no two chords touch.
 */
export function layoutChart(
  chart: Chart,
  { maxLineLength }: LayoutOptions,
): ChartLayout {
  const columnCount = Math.min(
    Math.max(Math.floor(maxLineLength) || 0, MIN_COLUMN_COUNT),
    MAX_COLUMN_COUNT,
  );
  return {
    sections: chart.sections.map(({ lines, ...heading }) => ({
      ...heading,
      rows: lines.flatMap(line =>
        wrapLine(alignLine(line), line.lineIndex, columnCount),
      ),
    })),
  };
}
