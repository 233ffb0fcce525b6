const INSTRUMENTAL_NAMES =
  'intro|introduction|interlude|instrumental|turn(?:around)?|solo|riff|outro';

const SECTION_NAMES = [
  INSTRUMENTAL_NAMES,
  'verse|(?:pre|post)[- ]?chorus|chorus|refrain|bridge|tag|ending|coda|vamp|hook|stanza|breakdown',
  // Spanish, Portuguese and Italian
  'verso|estrofa|estrofe|(?:pre|pré)[- ]?(?:coro|refrão)|coro|estribillo|refrão|puente|ponte|strofa|ritornello',
  // French, German, Dutch, Nordic languages and Polish
  'couplet|pont|strophe|vers|refrein|brug|refräng|refreng|omkvæd|zwrotka|refren',
  // Russian, Korean and Chinese
  'куплет|припев|후렴|主歌|副歌',
].join('|');

const QUALIFIER =
  '(?:(?:repeat|alt|final|last|first|second|half|\\d(?:st|nd|rd|th|\\.)) )?';
const NUMBER =
  '(?: ?\\d{1,2}[a-z]?| [a-d]| i{1,3}| iv| one| two| three| four)?';
const REMARK = '(?: ?\\([^()]*\\)| ?[x×] ?\\d| \\d[x×])?';
const LABEL = new RegExp(
  `^${QUALIFIER}(?:${SECTION_NAMES})${NUMBER}${REMARK}$`,
  'i',
);
const INSTRUMENTAL_LABEL = new RegExp(`^(?:${INSTRUMENTAL_NAMES})`, 'i');

/** `[Verse]`, `(Verse)` or `** Verse **`, with an optional colon. */
const DECORATED_LABEL =
  /^(?:\[(.+?):?\]|\((.+?):?\)|[-*=#_ ]*(.+?):?[-*=_ ]*):?$/;
const MAX_HEADING_LENGTH = 48;

const SECTION_CODES: Record<string, string | undefined> = {
  V: 'Verse',
  C: 'Chorus',
  P: 'Pre-Chorus',
  PC: 'Pre-Chorus',
  B: 'Bridge',
  T: 'Tag',
  I: 'Intro',
  O: 'Outro',
  E: 'Ending',
};

/** Gives `VERSE 1` and `verse 1` title case, and keeps mixed case as written. */
export function capitalizeWords(text: string): string {
  const isSingleCase =
    text === text.toLowerCase() || text === text.toUpperCase();
  return isSingleCase
    ? text
        .toLowerCase()
        .replace(/(?:^|[ -])(?:i{2,3}\b|iv\b|(?!x ?\d)\p{L})/gu, match =>
          match.toUpperCase(),
        )
    : text;
}

/** The label when `text` is a known section name, however decorated; else null. */
export function parseSectionLabel(text: string): string | null {
  if (text.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const match = DECORATED_LABEL.exec(text);
  const label = (match?.[1] ?? match?.[2] ?? match?.[3] ?? '')
    .replace(/ +/g, ' ')
    .trim();
  if (/^V\d$/.test(label)) {
    return expandSectionCode(label);
  }
  return LABEL.test(label) ? capitalizeWords(label) : null;
}

/** `V1` is `Verse 1` and `C` is `Chorus`. Any other text is returned unchanged. */
export function expandSectionCode(code: string): string {
  const [, letters = '', number] = /^([A-Z]{1,2})(\d*)$/i.exec(code) ?? [];
  const name = SECTION_CODES[letters.toUpperCase()];
  return name ? `${name} ${number}`.trim() : code;
}

export function isInstrumentalLabel(label: string): boolean {
  return INSTRUMENTAL_LABEL.test(label);
}

/** The `{Label}` line of the app's syntax. */
export function formatHeading(label: string): string {
  return `{${label.replace(/[{[]/g, '(').replace(/[}\]]/g, ')')}}`;
}
