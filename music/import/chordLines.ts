import { sliceCells, splitCells } from '../chart/textWidth';
import {
  isAuxiliaryToken,
  isChordSymbol,
  isChordToken,
} from '../theory/symbols';
import { collapseSpaces } from './whitespace';

/** A bracket, a remark of several words in parentheses, `x 2`, or a run of non-spaces. */
const TOKEN = /\[[^[\]]*\]|\([^() ]* [^()]*\)(?= |$)|[x×] \d+(?= |$)|[^ [\]]+/g;
/** `E|--0--3--|` and `Tuning: E A D G B E` name strings, not chords. */
const STRING_LINE = /^ *(?:[A-G][#b]? ?[|:]*\d*-\d*-[^A-G]*$|[Tt]uning\b)/;
const NO_CHORD = /^\(?N\.?C\.?\)?$/;

/**
 * True when `line` has no brackets and only chords and their notation, or
 * several chords that outnumber its words, as in `G C D repeat`.
 */
export function isChordLine(line: string): boolean {
  if (/[[\]]/.test(line) || STRING_LINE.test(line)) {
    return false;
  }
  const tokens = line.match(TOKEN) ?? [];
  const words = tokens.filter(
    token => !isChordToken(token) && !isAuxiliaryToken(token),
  );
  if (words.length === 0) {
    return tokens.some(token => isChordSymbol(token) || NO_CHORD.test(token));
  }
  const chords = tokens.filter(isChordToken);
  return chords.length > words.length && new Set(chords).size > 1;
}

/** True when `line` has only bracket chords, spread out over the lyrics below. */
export function isSpreadBracketLine(line: string): boolean {
  return (
    line.includes('   [') &&
    (line.match(TOKEN) ?? []).every(
      token => token.startsWith('[') && isChordSymbol(token.slice(1, -1)),
    )
  );
}

export function hasBracketChord(line: string): boolean {
  return (line.match(/\[[^[\]]+\]/g) ?? []).some(bracket =>
    isChordSymbol(bracket.slice(1, -1).trim()),
  );
}

/** Turns brackets into parentheses, so that `text` cannot be read as chords. */
export function escapeBrackets(text: string): string {
  return text.replace(/\[/g, '(').replace(/\]/g, ')');
}

function toBracket(token: string): string {
  return token.startsWith('[') ? token : `[${escapeBrackets(token)}]`;
}

/** A chord line that has no lyrics, in bracket syntax. Bars share one bracket. */
export function convertChordLine(chordLine: string): string {
  const text = collapseSpaces(chordLine);
  return text.includes('|') && isChordSymbol(text)
    ? `[${text}]`
    : (text.match(TOKEN) ?? []).map(toBracket).join(' ');
}

/** Inserts each chord of `chordLine` into `lyricLine` at the column it starts in. */
export function mergeChordLine(chordLine: string, lyricLine: string): string {
  const cells = splitCells(escapeBrackets(lyricLine));
  let merged = '';
  let copiedColumn = 0;
  for (const { 0: token, index: column = 0 } of chordLine.matchAll(TOKEN)) {
    const gap = column > cells.length ? ' ' : '';
    merged += sliceCells(cells, copiedColumn, column) + gap + toBracket(token);
    copiedColumn = column;
  }
  return collapseSpaces(merged + sliceCells(cells, copiedColumn));
}
