import { convertChordLine, mergeChordLine } from './chordLines';
import { formatHeading, isInstrumentalLabel } from './headings';
import type { SourceLine } from './types';
import { collapseSpaces } from './whitespace';

type Section = {
  label: string | null;
  /** True when the file marks the section but gives it no label of its own. */
  hasDefaultLabel: boolean;
  lines: SourceLine[];
};

const VERSE = 'Verse';

function hasContent({ lines }: Section): boolean {
  return lines.some(line => line.kind !== 'blank');
}

function groupSections(sourceLines: SourceLine[]): Section[] {
  let section: Section = { label: null, hasDefaultLabel: false, lines: [] };
  const sections = [section];
  let hasEnded = false;

  function startSection(label: string, hasDefaultLabel: boolean): void {
    section = { label, hasDefaultLabel, lines: [] };
    sections.push(section);
    hasEnded = false;
  }

  for (const line of sourceLines) {
    if (line.kind === 'heading') {
      // A heading just inside `{start_of_chorus}` is that section's label.
      if (section.hasDefaultLabel && !hasEnded && !hasContent(section)) {
        sections.pop();
      }
      startSection(line.label, false);
    } else if (line.kind === 'sectionStart') {
      // So is a heading of the same type just above it.
      if (
        hasEnded ||
        hasContent(section) ||
        !section.label?.includes(line.label)
      ) {
        startSection(line.label, true);
      }
    } else if (line.kind === 'sectionEnd') {
      hasEnded = true;
    } else if ('text' in line) {
      // Lyrics after `{end_of_chorus}` are not a part of the chorus.
      if (hasEnded && hasLyrics(line)) {
        startSection(VERSE, true);
      }
      section.lines.push(line);
    } else if (line.kind === 'blank') {
      section.lines.push(line);
    }
  }
  return sections;
}

function hasLyrics(line: SourceLine): boolean {
  return line.kind === 'chart'
    ? /\p{L}/u.test(line.text.replace(/\[[^[\]]*\]/g, ''))
    : line.kind === 'lyrics' || line.kind === 'chords';
}

/** Writes a section's lines in bracket syntax, merging chord lines into lyrics. */
function convertLines({ label, lines }: Section): string[] {
  const chartLines: string[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    if (line.kind !== 'chords') {
      chartLines.push('text' in line ? collapseSpaces(line.text) : '');
      continue;
    }
    // A blank line separates chords from lyrics only where chords can stand alone.
    const isInstrumental =
      isInstrumentalLabel(label ?? '') || line.text.includes('|');
    let nextIndex = index + 1;
    while (!isInstrumental && lines[nextIndex]?.kind === 'blank') {
      nextIndex++;
    }
    const nextLine = lines.at(nextIndex);
    if (nextLine?.kind === 'lyrics') {
      chartLines.push(mergeChordLine(line.text, nextLine.text));
      index = nextIndex;
    } else {
      chartLines.push(convertChordLine(line.text));
    }
  }
  return chartLines;
}

/** Writes the classified lines of one song in the app's syntax. */
export function buildChartLines(sourceLines: SourceLine[]): string[] {
  let verseCount = 0;
  return groupSections(sourceLines).flatMap(section => {
    const { label, hasDefaultLabel, lines } = section;
    if (label === null ? lines.some(hasLyrics) : label.startsWith(VERSE)) {
      verseCount++;
    }
    if (label === null) {
      return convertLines(section);
    }
    const heading =
      hasDefaultLabel && label === VERSE ? `${VERSE} ${verseCount}` : label;
    return ['', formatHeading(heading)].concat(convertLines(section));
  });
}
