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
