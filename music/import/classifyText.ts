import {
  hasBracketChord,
  isChordLine,
  isSpreadBracketLine,
} from './chordLines';
import { parseSectionLabel } from './headings';
import { parseStatements } from './metadata';
import type { SourceLine } from './types';

/** `Intro: G C` or `[Intro] G C`: a possible label, and the rest of its line. */
const LABEL_PREFIX = /^(\[[^[\]]+\]:?|[^:[\]]+:)(.+)$/;

/** Classifies a line that is neither a directive nor a comment. */
export function classifyText(line: string): SourceLine[] {
  const text = line.trim();
  if (text === '') {
    return [{ kind: 'blank' }];
  }
  const label = parseSectionLabel(text);
  if (label !== null) {
    return [{ kind: 'heading', label }];
  }
  const entries = parseStatements(text);
  if (entries !== null) {
    return entries.map(entry => ({ kind: 'metadata', ...entry }));
  }
  const [, prefix = '', rest] = LABEL_PREFIX.exec(text) ?? [];
  const prefixLabel = parseSectionLabel(prefix);
  if (prefixLabel !== null) {
    // Padding keeps the rest in its columns, relative to the adjacent lines.
    return [
      { kind: 'heading', label: prefixLabel },
      classifyContent(rest.padStart(line.length)),
    ];
  }
  return [classifyContent(line)];
}

function classifyContent(line: string): SourceLine {
  if (isChordLine(line) || isSpreadBracketLine(line)) {
    return { kind: 'chords', text: line };
  }
  const isChartLine = hasBracketChord(line) || line.trimStart().startsWith('[');
  return { kind: isChartLine ? 'chart' : 'lyrics', text: line };
}
