const COMBINING_MARKS = /[\u0300-\u036f]/g;
const LEADING_PUNCTUATION = /^[\s!-/:-@[-`{-~¡¿«\u2010-\u2027]+/;
const NON_ASCII = /[\u0080-\uffff]/;

/** Returns `text` in lower case and without diacritics. */
export function normalizeText(text: string): string {
  // On Hermes, normalize() calls into the platform: skip it for ASCII text.
  const unaccentedText = NON_ASCII.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARKS, '')
    : text;
  return unaccentedText.toLowerCase();
}

/** Compares by UTF-16 code unit; localeCompare is too slow on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

function getSortKey(text: string): string {
  return normalizeText(text).replace(LEADING_PUNCTUATION, '');
}

/** Orders `items` by text, ignoring case, diacritics and leading punctuation. */
export function sortByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, sortKey: getSortKey(getText(item)) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}
