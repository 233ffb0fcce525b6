/** The text of one bracket, placed before `lyrics[offset]` of its line. */
export type ChartChord = { symbol: string; offset: number };

/** A line with no lyrics and no chords is the gap between two stanzas. */
export type ChartLine = {
  /** Zero-based index of the line in the chart text. */
  lineIndex: number;
  lyrics: string;
  chords: ChartChord[];
};

export type SectionHeading = {
  /** `Verse 1` for `{Verse 1}`; null for the lines above the first heading. */
  label: string | null;
  /** `V1`, `Ch`, `Br`; null when `label` is null. */
  shortLabel: string | null;
  /** Zero-based index in the chart text of the section's first line. */
  lineIndex: number;
  /** Times that the section is played in a row: above 1 only by a section order. */
  repeatCount: number;
  /** True for a section that follows a section order which does not name it. */
  isOutsideOrder: boolean;
};

export type ChartSection = SectionHeading & { lines: ChartLine[] };

export type Chart = { sections: ChartSection[] };

/**
 * One screen row in a monospace font: `chords` is drawn directly above
 * `lyrics`. Either can be empty, and both are in the gap between two stanzas.
 */
export type LayoutRow = {
  chords: string;
  lyrics: string;
  /** The `lineIndex` of the source line, shared by all rows that it wraps to. */
  lineIndex: number;
  /** True for every row of a wrapped line but the first. */
  isContinuation: boolean;
};

export type LayoutSection = SectionHeading & { rows: LayoutRow[] };

export type ChartLayout = { sections: LayoutSection[] };
