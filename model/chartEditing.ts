export type TextSelection = { start: number; end: number };

export type TextEdit = { text: string; cursorOffset: number };

/** Inserts `[chord]` before the selection, keeping any selected lyrics. */
export function insertChord(
  text: string,
  { start }: TextSelection,
  chord: string,
): TextEdit {
  const head = `${text.slice(0, start)}[${chord}]`;
  return { text: head + text.slice(start), cursorOffset: head.length };
}

/**
 * Inserts `{label}` on a line of its own, after a blank line: above the
 * cursor's line, or below it when the cursor is at its end.
 */
export function insertSection(
  text: string,
  { start }: TextSelection,
  label: string,
): TextEdit {
  const isAtLineEnd = start >= text.length || text[start] === '\n';
  const offset = isAtLineEnd
    ? start
    : text.slice(0, start).lastIndexOf('\n') + 1;
  const previousText = text.slice(0, offset).trimEnd();
  const head = `${previousText}${previousText ? '\n\n' : ''}{${label}}\n`;
  return { text: head + text.slice(offset), cursorOffset: head.length };
}

/** Returns the section labels to offer for `text`, starting with its next verse. */
export function suggestSectionLabels(text: string): string[] {
  const verseNumbers = Array.from(text.matchAll(/^\{verse (\d+)\}/gim), match =>
    Number(match[1]),
  );
  return [
    `Verse ${Math.max(0, ...verseNumbers) + 1}`,
    'Chorus',
    'Pre-Chorus',
    'Bridge',
    'Intro',
    'Instrumental',
    'Tag',
    'Ending',
  ];
}

/** Returns the zero-based index of the line that holds `offset`. */
export function getLineIndex(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length - 1;
}

/** Typing and autocorrection insert less than this at once. */
const MIN_PASTE_LENGTH = 12;

/** Returns the greatest length up to `maxLength` for which `isShared` holds, by binary search. */
function findSharedLength(
  maxLength: number,
  isShared: (length: number) => boolean,
): number {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const length = Math.ceil((low + high) / 2);
    if (isShared(length)) {
      low = length;
    } else {
      high = length - 1;
    }
  }
  return low;
}

/** Returns the whole lines of `nextText` that one paste changed, or null if the edit was no paste. */
export function findPastedLines(
  previousText: string,
  nextText: string,
): string | null {
  const maxSharedLength = Math.min(previousText.length, nextText.length);
  const prefixLength = findSharedLength(
    maxSharedLength,
    length => previousText.slice(0, length) === nextText.slice(0, length),
  );
  const suffixLength = findSharedLength(
    maxSharedLength - prefixLength,
    length => previousText.slice(-length) === nextText.slice(-length),
  );
  const endOffset = nextText.length - suffixLength;
  if (endOffset - prefixLength < MIN_PASTE_LENGTH) {
    return null;
  }
  const lineStartOffset = nextText.slice(0, prefixLength).lastIndexOf('\n') + 1;
  const lineEndOffset = nextText.indexOf('\n', endOffset - 1);
  return nextText.slice(
    lineStartOffset,
    lineEndOffset === -1 ? undefined : lineEndOffset,
  );
}
