import type { MetadataEntry, MetadataName } from './types';

const ALIASES: Record<MetadataName, string> = {
  title: 'title t',
  subtitle: 'subtitle st su',
  author:
    'author authors artist a by composer lyricist writer words music text',
  key: 'key k',
  capo: 'capo',
  tempo: 'tempo bpm',
  time: 'time timesig timesignature',
  tag: 'tag tags keywords topic topics theme alttheme',
  copyright: 'copyright footer',
  ccli: 'ccli cclinumber cclisong cclisongnumber cclisongno',
  youtube: 'youtube',
  spotify: 'spotify',
  order: 'flow order presentation',
  transpose: 'transpose',
  unused:
    'originalkey album year duration arranger sorttitle book number cclilicense cclilicence',
};

const NAMES_BY_ALIAS = new Map(
  (Object.keys(ALIASES) as MetadataName[]).flatMap(name =>
    ALIASES[name].split(' ').map(alias => [alias, name] as const),
  ),
);

/** The metadata that a directive, an XML element or a `Name:` prefix stands for. */
export function getMetadataName(alias: string): MetadataName | undefined {
  return NAMES_BY_ALIAS.get(alias.toLowerCase().replace(/[ _]/g, ''));
}

/** Reads `G`, `[G]`, `f#m`, `B♭ major`, `E minor` and `A (capo 2)` as a key. */
export function parseKey(value: string): string | null {
  const match =
    /^\[?([A-Ga-g])([#♯]|[b♭])? ?(?:(m|[mM]in(?:or)?)|M|[mM]aj(?:or)?)?\]?(?: ?\(.*\))?$/.exec(
      value,
    );
  if (match === null) {
    return null;
  }
  const [, letter, accidental = '', minorSuffix] = match;
  const tonic =
    letter.toUpperCase() + accidental.replace('♯', '#').replace('♭', 'b');
  return minorSuffix ? `${tonic}m` : tonic;
}

/** Statements that cannot be lyrics, and so count anywhere in a file. */
const STATEMENTS: [MetadataName, RegExp][] = [
  ['key', /^key(?: ?[:=-] ?| of | )(\[?[A-G].{0,20})$/i],
  [
    'capo',
    /^\(?capo ?[:=-]? ?(?:on )?(?:fret )?(\d+|[IVX]+|none)(?:st|nd|rd|th)?(?: fret)?\.?\)?$/i,
  ],
  ['tempo', /^(?:tempo|bpm) ?[:=-]? ?(\d[\d.]*)(?: ?bpm)?$/i],
  ['tempo', /^(\d+) ?bpm$/i],
  ['time', /^time(?: signature)? ?[:=-]? ?(\d+ ?\/ ?\d+)$/i],
  ['unused', /^(CCLI Licen[cs]e\b.*|For use solely with the SongSelect.*)$/i],
  ['ccli', /^CCLI(?: song)?(?: no\.?| number)?[ :#]*(\d+)$/i],
  ['copyright', /^copyright: ?(.+)$/i],
  [
    'copyright',
    /^((?:copyright )?(?:©|\(c\) \d{4}).*|copyright \d{4}.*|public domain)$/i,
  ],
];

function parseStatement(text: string): MetadataEntry | null {
  for (const [name, pattern] of STATEMENTS) {
    const value = pattern.exec(text)?.[1];
    if (value !== undefined && (name !== 'key' || parseKey(value) !== null)) {
      return { name, value };
    }
  }
  return null;
}

/** Reads a line such as `Key: G` or `Key - G | Tempo - 72`; null for any other. */
export function parseStatements(text: string): MetadataEntry[] | null {
  const entries = text
    .replace(/: +/g, ': ')
    .split(/ {2,}|[|·,;]/)
    .map(part => part.trim())
    .filter(part => part !== '')
    .map(parseStatement);
  if (entries.length > 0 && entries.every(entry => entry !== null)) {
    return entries;
  }
  const entry = parseStatement(text);
  return entry && [entry];
}

/** Reads a `Name: value` line. It could be lyrics anywhere but in a file's header. */
export function parseHeaderField(text: string): MetadataEntry | null {
  const [, alias = '', value] = /^([a-z][a-z ]{1,20}):(.*)$/i.exec(text) ?? [];
  const name = getMetadataName(alias);
  return name ? { name, value: value.trim() } : null;
}
