/** Latin text, in which every UTF-16 code unit fills one column. */
const SINGLE_WIDTH_TEXT = /^[ -\u02ff\u2010-\u2027]*$/;
const ZERO_WIDTH_CHARACTER = /[\p{Mn}\p{Me}\p{Cf}\u1160-\u11ff]/u;
const DOUBLE_WIDTH_CHARACTER =
  /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60\uffe0-\uffe6\u{1f300}-\u{1faff}\u{20000}-\u{3fffd}]/u;

/**
 * Text indexed by monospace column. A combining mark shares the cell of its
 * base character, and a double-width character is followed by an empty cell.
 */
export type Cells = string | string[];

function isSingleWidth(text: string): boolean {
  return SINGLE_WIDTH_TEXT.test(text);
}

export function splitCells(text: string): Cells {
  if (isSingleWidth(text)) {
    return text;
  }
  const cells: string[] = [];
  let baseIndex = -1;
  for (const character of text) {
    if (baseIndex >= 0 && ZERO_WIDTH_CHARACTER.test(character)) {
      cells[baseIndex] += character;
      continue;
    }
    baseIndex = cells.length;
    cells.push(character);
    if (DOUBLE_WIDTH_CHARACTER.test(character)) {
      cells.push('');
    }
  }
  return cells;
}

export function sliceCells(cells: Cells, start: number, end?: number): string {
  const slice = cells.slice(start, end);
  return typeof slice === 'string' ? slice : slice.join('');
}

/** The number of monospace columns that `text` fills. */
export function getTextWidth(text: string): number {
  return splitCells(text).length;
}
