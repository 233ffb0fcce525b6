import { diffArrays, type ChangeObject } from 'diff';
import { parseChart } from '../music';

export type TextSpan = { text: string; isChanged: boolean };

/** One field, or one run of chart lines, that differs between two versions. */
export type Difference = { label: string; left: TextSpan[]; right: TextSpan[] };

/** A diff costs the square of its edit count, so past this the two sides count as wholly different. */
const MAX_EDIT_COUNT = 300;

/** A bracketed chord, a word, or one whitespace or bracket character. */
const TOKEN_PATTERN = /\[[^[\]\n]*\]|[^\s[]+|[\s[]/g;

function diffItems(left: string[], right: string[]): ChangeObject<string[]>[] {
  return (
    diffArrays(left, right, { maxEditLength: MAX_EDIT_COUNT }) ?? [
      { value: left, count: left.length, added: false, removed: true },
      { value: right, count: right.length, added: true, removed: false },
    ]
  );
}

function toSpans(changes: ChangeObject<string[]>[]): TextSpan[] {
  return changes
    .filter(({ count }) => count > 0)
    .map(({ value, added, removed }) => ({
      text: value.join(''),
      isChanged: added || removed,
    }));
}

function diffTokens(
  label: string,
  left: string[],
  right: string[],
): Difference {
  const changes = diffItems(left, right);
  return {
    label,
    left: toSpans(changes.filter(change => !change.added)),
    right: toSpans(changes.filter(change => !change.removed)),
  };
}

function tokenizeText(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns no difference for equal texts, else one with the changed words and chords marked. */
export function diffText(
  label: string,
  left: string,
  right: string,
): Difference[] {
  return left === right
    ? []
    : [diffTokens(label, tokenizeText(left), tokenizeText(right))];
}

/** Like `diffText`, but marks whole lines. */
export function diffList(
  label: string,
  left: string[],
  right: string[],
): Difference[] {
  const [leftLines, rightLines] = [left, right].map(lines =>
    lines.map(line => `${line}\n`),
  );
  if (leftLines.join('') === rightLines.join('')) {
    return [];
  }
  const difference = diffTokens(label, leftLines, rightLines);
  for (const lastSpan of [difference.left.at(-1), difference.right.at(-1)]) {
    if (lastSpan) {
      lastSpan.text = lastSpan.text.slice(0, -1);
    }
  }
  return [difference];
}

type Hunk = { lineIndex: number; left: string[]; right: string[] };

/** Returns each run of changed lines; `lineIndex` is its position in `leftText`. */
function findHunks(leftText: string, rightText: string): Hunk[] {
  const hunks: Hunk[] = [];
  let openHunk: Hunk | null = null;
  let lineIndex = 0;
  for (const change of diffItems(leftText.split('\n'), rightText.split('\n'))) {
    if (change.added || change.removed) {
      if (!openHunk) {
        openHunk = { lineIndex, left: [], right: [] };
        hunks.push(openHunk);
      }
      openHunk[change.added ? 'right' : 'left'].push(...change.value);
    } else {
      openHunk = null;
    }
    lineIndex += change.added ? 0 : change.count;
  }
  return hunks;
}

/** Returns one difference for each run of changed lines, labelled with its section. */
export function diffChart(leftText: string, rightText: string): Difference[] {
  const { sections } = parseChart(leftText);
  return findHunks(leftText, rightText).map(({ lineIndex, left, right }) => {
    // Lines that only the right side has follow the line before `lineIndex`.
    const anchorIndex = left.length > 0 ? lineIndex : lineIndex - 1;
    const sectionLabel = sections
      .filter(section => section.lineIndex <= anchorIndex)
      .at(-1)?.label;
    const [leftTokens, rightTokens] = [left, right].map(lines =>
      tokenizeText(
        lines.join('\n').trim() || (lines.length > 0 ? '(blank line)' : ''),
      ),
    );
    return diffTokens(
      sectionLabel ? `Chart · ${sectionLabel}` : 'Chart',
      leftTokens,
      rightTokens,
    );
  });
}
