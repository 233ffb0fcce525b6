import { splitLines } from '../chart/syntax';

const TAB_WIDTH = 8;

/** Turns Unicode spaces and line separators into ASCII, and removes invisible marks. */
export function normalizeWhitespace(text: string): string {
  return text
    .replace(/[\u00a0\u2000-\u200a\u202f]/g, ' ')
    .replace(/[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[\u00ad\u200b\ufeff]/g, '');
}

function expandTabs(line: string): string {
  if (!line.includes('\t')) {
    return line;
  }
  return line
    .split('\t')
    .reduce(
      (text, part) =>
        text + ' '.repeat(TAB_WIDTH - (text.length % TAB_WIDTH)) + part,
    );
}

/**
 * Splits `text` into lines whose columns are as an editor shows them. When every
 * line is followed by a blank one, as after copying from a web page, those go.
 */
export function splitSourceLines(text: string): string[] {
  const lines = splitLines(text).map(line => expandTabs(line).trimEnd());
  const isDoubleSpaced =
    lines.filter(line => line !== '').length > 4 &&
    lines.every((line, index) => line === '' || !lines[index + 1]);
  return isDoubleSpaced
    ? lines.filter((line, index) => line !== '' || !lines[index - 1])
    : lines;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
