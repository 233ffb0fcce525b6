import { abbreviateLabel } from './sectionLabels';
import { parseHeading, splitLines } from './syntax';
import type { Chart, ChartChord, ChartLine, ChartSection } from './types';

const BRACKET = /\[([^[\]]*)\]/;

/** Characters that the chart font lacks or that have no fixed width. */
const SUBSTITUTES: Record<string, string> = {
  '\t': ' ',
  '\u00a0': ' ',
  '♯': '#',
  '♭': 'b',
};

/** Parses `[G]bracket [C]chords` and `{Section}` lines. Any text is accepted. */
export function parseChart(chartText: string): Chart {
  const text = chartText.replace(/[\t\u00a0♯♭]/g, match => SUBSTITUTES[match]);
  let section = createSection(null, 0);
  const sections = [section];
  let isAfterBlankLine = false;

  splitLines(text).forEach((sourceLine, lineIndex) => {
    const lineText = sourceLine.trimEnd();
    const label = lineText.endsWith('}') ? parseHeading(lineText) : null;
    if (label !== null) {
      section = createSection(label, lineIndex);
      sections.push(section);
    } else if (lineText !== '') {
      if (isAfterBlankLine && section.lines.length > 0) {
        section.lines.push(parseLine('', lineIndex - 1));
      }
      section.lines.push(parseLine(lineText, lineIndex));
    }
    isAfterBlankLine = lineText === '';
  });

  return {
    sections: sections[0].lines.length > 0 ? sections : sections.slice(1),
  };
}

function createSection(label: string | null, lineIndex: number): ChartSection {
  const shortLabel = label === null ? null : abbreviateLabel(label);
  return {
    label,
    shortLabel,
    lineIndex,
    repeatCount: 1,
    isOutsideOrder: false,
    lines: [],
  };
}

/** An unmatched bracket stays in the lyrics. */
function parseLine(lineText: string, lineIndex: number): ChartLine {
  // Splitting on a capturing pattern alternates lyrics and symbols.
  const parts = lineText.split(BRACKET);
  const chords: ChartChord[] = [];
  let lyrics = parts[0];
  for (let index = 1; index < parts.length; index += 2) {
    const symbol = parts[index].trim();
    if (symbol !== '') {
      chords.push({ symbol, offset: lyrics.length });
    }
    lyrics += parts[index + 1];
  }
  return { lineIndex, lyrics, chords };
}
