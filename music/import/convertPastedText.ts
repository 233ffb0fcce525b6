import { splitLines } from '../chart/syntax';
import { buildSong } from './buildSong';
import { isChordLine } from './chordLines';
import { classifyLines } from './classifyLines';
import { parseSectionLabel } from './headings';
import { readExportedSong } from './readExportedSong';
import { buildParsedSong, splitSongs } from './readTextSongs';
import type { ImportedSong, SourceLine } from './types';
import { formatOmission } from './warnings';
import { normalizeWhitespace } from './whitespace';

const CHORDPRO_DIRECTIVE =
  /^\{(?:[a-z_]+ *:.*|[se]o[cvb]|(?:start|end)_of_.*)\}$/;

function needsConversion(line: string): boolean {
  return (
    isChordLine(line) ||
    CHORDPRO_DIRECTIVE.test(line) ||
    parseSectionLabel(line) !== null
  );
}

/** A paste goes into one chart, so the title of each further song becomes a heading. */
function joinSongs([firstSong, ...furtherSongs]: SourceLine[][]): SourceLine[] {
  const furtherLines = furtherSongs.flat().map((line): SourceLine => {
    if (line.kind !== 'metadata') {
      return line;
    }
    return line.name === 'title'
      ? { kind: 'heading', label: line.value }
      : { kind: 'warning', message: formatOmission(line.value) };
  });
  return firstSong.concat(furtherLines);
}

/**
 * Converts pasted chords-over-lyrics or ChordPro to bracket syntax. Returns null
 * when there is nothing to convert. A paste may be a fragment, so its first line
 * is never taken as the title: `title` is empty unless the text states one.
 */
export function convertPastedText(pastedText: string): ImportedSong | null {
  const text = normalizeWhitespace(pastedText);
  if (
    !splitLines(text).some(line =>
      needsConversion(line.replace(/\t/g, ' ').trim()),
    )
  ) {
    return null;
  }
  return (
    readExportedSong(text) ??
    buildSong(buildParsedSong(joinSongs([...splitSongs(classifyLines(text))])))
  );
}
