import { getTextWidth } from './textWidth';
import type { ChartLine } from './types';

/** A symbol that fills the columns from `start` up to, but excluding, `end`. */
export type AlignedChord = { symbol: string; start: number; end: number };

export type AlignedLine = { lyrics: string; chords: AlignedChord[] };

const MIN_CHORD_GAP = 1;
const INSIDE_WORD = /^[\p{L}\p{M}'’-][\p{L}'’]$/u;

/**
 * Gives each chord the column of its syllable. Where chords would touch, the
 * lyrics are padded: with hyphens inside a word, and with spaces elsewhere.
 */
export function alignLine({ lyrics, chords }: ChartLine): AlignedLine {
  const alignedChords: AlignedChord[] = [];
  let paddedLyrics = '';
  let copiedLength = 0;
  let column = 0;
  let minColumn = 0;

  for (const { symbol, offset } of chords) {
    const segment = lyrics.slice(copiedLength, offset);
    paddedLyrics += segment;
    copiedLength = offset;
    column += getTextWidth(segment);
    if (column < minColumn) {
      const neighbors = lyrics.charAt(offset - 1) + lyrics.charAt(offset);
      const padding = INSIDE_WORD.test(neighbors) ? '-' : ' ';
      paddedLyrics += padding.repeat(minColumn - column);
      column = minColumn;
    }
    const end = column + getTextWidth(symbol);
    alignedChords.push({ symbol, start: column, end });
    minColumn = end + MIN_CHORD_GAP;
  }

  return {
    lyrics: paddedLyrics + lyrics.slice(copiedLength),
    chords: alignedChords,
  };
}
