import { getPitchClass } from '../theory/notes';
import { formatChord, parseChords } from '../theory/symbols';

type Position = {
  /** From low E to high E: -1 is muted, 0 is open, and 1 is `baseFret`. */
  frets: number[];
  /** From low E to high E: 1 is the index finger, and 0 is none. */
  fingers: number[];
  /** The fret at the top of the diagram; at 1 the nut is shown. */
  baseFret: number;
  /** Barred frets, counted like `frets`. */
  barres: number[];
};

export type GuitarFingering = Position & {
  /** The chord depicted. It lacks the bass when only the plain chord is known. */
  name: string;
};

type DatabaseChord = { suffix: string; positions: Position[] };

/** The database's keys by pitch class. */
const DATABASE_ROOTS = 'C Csharp D Eb E F Fsharp G Ab A Bb B'.split(' ');

/** Rewrites, applied in order, from a chart's suffix to the database's. */
const SUFFIX_REWRITES: [RegExp, string][] = [
  [/^2\(no3\)$/, 'sus2'],
  [/[()/,]/g, ''],
  [/^(?:min|mi|-(?!sus))/, 'm'],
  [/^(?:maj|Maj|MAJ|M)$/, ''],
  [/(?:Maj|MAJ|ma|M|\^|Δ|∆)(?=\d)/, 'maj'],
  [/^(?:7M|Δ|∆)$/, 'maj7'],
  [/^(?:\+|aug)/, 'aug'],
  [/^[°ºo](?=7|$)/, 'dim'],
  [/^ø7?$/, 'm7b5'],
  [/-(?=\d)/, 'b'],
  [/\+(?=\d)/, '#'],
  [/^7#5$/, 'aug7'],
  [/-?[sS]us$|^4$/, 'sus4'],
  [/^2$/, 'sus2'],
  [/add2$/, 'add9'],
];

function getDatabaseChords(root: string): DatabaseChord[] {
  // Required on first use, so that 240 KB of JSON is not evaluated at app start.
  const database: {
    chords: Record<string, DatabaseChord[]>;
  } = require('@tombatossals/chords-db/lib/guitar.json');
  return database.chords[DATABASE_ROOTS[getPitchClass(root)]];
}

function findPosition(
  root: string,
  quality: string,
  bass: string | null,
): Position | undefined {
  const plainSuffix = { '': 'major', m: 'minor' }[quality] ?? quality;
  return getDatabaseChords(root).find(({ suffix }) => {
    const [chordQuality, chordBass] = suffix.split('/');
    return bass === null
      ? suffix === plainSuffix
      : chordQuality === quality &&
          chordBass !== undefined &&
          getPitchClass(chordBass) === getPitchClass(bass);
  })?.positions[0];
}

/** The usual fingering of one chord in standard tuning, or null when unknown. */
export function getGuitarFingering(chordName: string): GuitarFingering | null {
  const chord = parseChords(chordName).at(0);
  if (chord === undefined) {
    return null;
  }
  const quality = SUFFIX_REWRITES.reduce(
    (suffix, [pattern, replacement]) => suffix.replace(pattern, replacement),
    chord.suffix,
  );
  for (const bass of [chord.bass, null]) {
    const position = findPosition(chord.root, quality, bass);
    if (position) {
      const { frets, fingers, baseFret, barres } = position;
      return {
        name: formatChord({ ...chord, bass }),
        frets,
        fingers,
        baseFret,
        barres,
      };
    }
  }
  return null;
}
