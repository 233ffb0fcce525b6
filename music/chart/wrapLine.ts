import type { AlignedChord, AlignedLine } from './alignLine';
import { getTextWidth, sliceCells, splitCells } from './textWidth';
import type { Cells } from './textWidth';
import type { LayoutRow } from './types';

const HANGING_INDENT = 2;

const PHRASE_END = /[,.;:!?]/;
/** Columns of imbalance that a break after punctuation is worth. */
const PHRASE_END_BONUS = 5;

/**
 * Cuts an aligned line into rows of at most `maxLineLength` columns. Rows are
 * filled in turn, except that the last two are balanced.
 */
export function wrapLine(
  line: AlignedLine,
  lineIndex: number,
  maxLineLength: number,
): LayoutRow[] {
  const cells = splitCells(line.lyrics.trimEnd());
  const chords = splitWideSymbols(line.chords, maxLineLength);
  const lineEnd = Math.max(cells.length, chords.at(-1)?.end ?? 0);
  const lastRowMinStart = lineEnd - (maxLineLength - HANGING_INDENT);
  const rows: LayoutRow[] = [];
  let chordIndex = 0;
  let start = 0;

  do {
    let indent = rows.length > 0 ? HANGING_INDENT : 0;
    let limit = getRowLimit(chords, chordIndex, start + maxLineLength - indent);
    let end = findWordBoundary(cells, start, limit);
    if (end === null) {
      // The indent is dropped before a word is cut.
      indent = 0;
      limit = getRowLimit(chords, chordIndex, start + maxLineLength);
      end =
        findWordBoundary(cells, start, limit) ??
        findCharacterBoundary(cells, start, limit);
    } else if (end < lineEnd && end >= lastRowMinStart) {
      const middle = (start - indent + lineEnd + HANGING_INDENT) / 2;
      const first = Math.max(start + 1, lastRowMinStart);
      end = findBalancedBreak(cells, first, end, middle);
    }

    let chordText = '';
    let column = start - indent;
    for (; chords[chordIndex]?.start < end; chordIndex++) {
      const chord = chords[chordIndex];
      chordText += ' '.repeat(chord.start - column) + chord.symbol;
      column = chord.end;
    }
    rows.push({
      chords: chordText,
      lyrics: (' '.repeat(indent) + sliceCells(cells, start, end)).trimEnd(),
      lineIndex,
      isContinuation: rows.length > 0,
    });

    const nextChordStart = chords[chordIndex]?.start ?? Infinity;
    start = findNextRowStart(cells, end, nextChordStart);
  } while (start < Infinity);

  return rows;
}

/** Lowers `limit` to the start of the first chord that would cross it. */
function getRowLimit(
  chords: AlignedChord[],
  firstChordIndex: number,
  limit: number,
): number {
  let index = firstChordIndex;
  while (index < chords.length && chords[index].end <= limit) {
    index++;
  }
  return index < chords.length ? Math.min(limit, chords[index].start) : limit;
}

/** The last column after `start`, up to `limit`, that is not inside a word. */
function findWordBoundary(
  cells: Cells,
  start: number,
  limit: number,
): number | null {
  for (let column = limit; column > start; column--) {
    if (
      column >= cells.length ||
      cells[column] === ' ' ||
      cells[column - 1] === ' '
    ) {
      return column;
    }
  }
  return null;
}

/** The last column up to `limit` between two characters, at least one after `start`. */
function findCharacterBoundary(
  cells: Cells,
  start: number,
  limit: number,
): number {
  const column = cells[limit] === '' ? limit - 1 : limit;
  if (column > start) {
    return column;
  }
  return cells[start + 1] === '' ? start + 2 : start + 1;
}

/** The word end from `first` to `last` nearest to `middle`, or else `last`. */
function findBalancedBreak(
  cells: Cells,
  first: number,
  last: number,
  middle: number,
): number {
  let bestColumn = last;
  let bestCost = Infinity;
  for (let column = first; column <= last; column++) {
    if (cells[column] === ' ' && cells[column - 1] !== ' ') {
      const bonus = PHRASE_END.test(cells[column - 1]) ? PHRASE_END_BONUS : 0;
      const cost = Math.abs(column - middle) - bonus;
      if (cost <= bestCost) {
        bestColumn = column;
        bestCost = cost;
      }
    }
  }
  return bestColumn;
}

/** The first column from `start` with text or a chord; Infinity when there is none. */
function findNextRowStart(
  cells: Cells,
  start: number,
  nextChordStart: number,
): number {
  let column = start;
  while (column < nextChordStart && cells[column] === ' ') {
    column++;
  }
  return column < cells.length ? column : nextChordStart;
}

/** Splits each symbol that is wider than a row into words, so that it can wrap. */
function splitWideSymbols(
  chords: AlignedChord[],
  maxLineLength: number,
): AlignedChord[] {
  const fitsRow = (chord: AlignedChord): boolean =>
    chord.end - chord.start <= maxLineLength;
  if (chords.every(fitsRow)) {
    return chords;
  }
  const wordPattern = new RegExp(`( *)([^ ]{1,${maxLineLength}})`, 'gu');
  return chords.flatMap(chord => {
    if (fitsRow(chord)) {
      return [chord];
    }
    let end = chord.start;
    return [...chord.symbol.matchAll(wordPattern)].map(([, gap, symbol]) => {
      const start = end + gap.length;
      end = start + getTextWidth(symbol);
      return { symbol, start, end };
    });
  });
}
