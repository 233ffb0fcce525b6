/**
 * The grammar of chord symbols. A symbol is the text of one bracket: a chord
 * (`D/F#`), several (`D-Dsus`, `| G / C |`) or an annotation (`N.C.`, `Chorus`).
 */

// Every alternative below matches in one way only, so matching is linear.
const NOTE = '[A-G](?:[#b♯♭]|(?![#b♯♭]))';
const QUALITY =
  'maj|Maj|MAJ|ma(?=\\d)|min|mi|m|M|dim|aug|sus|Sus|add|alt|dom|omit|no(?=[35])|o(?=7)';
const EXTENSION = '\\d|[#b♯♭](?=\\d)|[+^°ºøΔ∆*).:]';
const SEPARATOR = '[-–/(|,]';

const CHORD_TOKEN = new RegExp(
  `^(?:\\|+:?)?[(/]*${NOTE}(?:${QUALITY}|${EXTENSION}|${SEPARATOR}(?:${NOTE})?)*$`,
);
const NOTE_WITH_DIGITS = new RegExp(`(^|:|${SEPARATOR})(${NOTE})(\\d*)`, 'g');
const CHORD_PARTS = new RegExp(
  `(${NOTE})((?:[^A-G|]|AJ)*?)(?:/(${NOTE})(?![\\w+°]))?(?=$|${SEPARATOR}+[A-G]|[-–/|,.:*]+$|\\|)`,
  'g',
);

/** Bar lines, beat marks, repeat counts and "no chord". */
const NOTATION_TOKEN =
  /^(?:[-–—|/\\:.,%*~>()]+|\(?(?:[x×]\d+|\d+[x×]|N\.?C\.?|N\/C)\)?)$/i;
/** A word that may accompany chords: `(hold)`, `Intro:`. */
const REMARK_TOKEN = /^(?:\(.+\)|.+:)$/;

/** Bounds the cost of `CHORD_PARTS`, and fits several bars without spaces. */
const MAX_TOKEN_LENGTH = 120;

export type Chord = { root: string; suffix: string; bass: string | null };

/** True when `token`, which has no spaces, is one chord or several joined. */
export function isChordToken(token: string): boolean {
  return token.length <= MAX_TOKEN_LENGTH && CHORD_TOKEN.test(token);
}

/** True when `token` is no chord but belongs among chords: `|`, `x2`, `(hold)`. */
export function isAuxiliaryToken(token: string): boolean {
  return NOTATION_TOKEN.test(token) || REMARK_TOKEN.test(token);
}

/** True when `symbol` holds chords, and false for an annotation. */
export function isChordSymbol(symbol: string): boolean {
  if (!symbol.includes(' ')) {
    return isChordToken(symbol);
  }
  const tokens = symbol.split(' ').filter(token => token !== '');
  return (
    tokens.some(isChordToken) &&
    tokens.every(token => isChordToken(token) || isAuxiliaryToken(token))
  );
}

/**
 * Replaces each root and bass note of `symbol`, together with the digits that
 * directly follow it. An annotation is returned unchanged.
 */
export function replaceNotes(
  symbol: string,
  replaceNote: (note: string, digits: string) => string,
): string {
  if (!isChordSymbol(symbol)) {
    return symbol;
  }
  return symbol.replace(/\S+/g, token =>
    isChordToken(token)
      ? token.replace(
          NOTE_WITH_DIGITS,
          (_match, separator: string, note: string, digits: string) =>
            separator + replaceNote(note, digits),
        )
      : token,
  );
}

/** The chords of `symbol` in order, without bar lines or enclosing parentheses. */
export function parseChords(symbol: string): Chord[] {
  if (!isChordSymbol(symbol)) {
    return [];
  }
  return symbol
    .split(' ')
    .filter(token => isChordToken(token) && !token.startsWith('/'))
    .map(removeUnpairedParentheses)
    .flatMap(token => [...token.matchAll(CHORD_PARTS)])
    .map(([, root, suffix, bass]) => ({ root, suffix, bass: bass ?? null }));
}

/** Removes parentheses around chords, and keeps those of a suffix like `(add9)`. */
function removeUnpairedParentheses(token: string): string {
  return token.replace(
    /(\([^A-G()]*\))|[()]/g,
    (parenthesis, suffixGroup?: string) =>
      suffixGroup ?? (parenthesis === '(' ? '|' : ''),
  );
}

export function formatChord({ root, suffix, bass }: Chord): string {
  return bass === null ? root + suffix : `${root}${suffix}/${bass}`;
}
