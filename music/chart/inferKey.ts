import { getKeyMode, getTonic, isSameKey, listKeys } from '../theory/keys';
import type { KeyMode } from '../theory/keys';
import { getPitchClass, toPitchClass } from '../theory/notes';
import { parseChords } from '../theory/symbols';
import type { Chord } from '../theory/symbols';
import { listSymbols } from './chartSymbols';
import type { Chart } from './types';

type Triad = { root: string; pitchClass: number; mode: KeyMode };

/**
 * How strongly a triad suggests a key: by the key's mode, the triad's mode and
 * the semitones from the tonic to the triad's root. The weights and the two
 * chord bonuses are fitted to worship charts that state their key.
 */
const TRIAD_WEIGHTS: Record<KeyMode, Record<KeyMode, number[]>> = {
  major: {
    major: [1.1, -1, 0, -0.2, 0.2, 0.9, -1, 0.8, -0.3, 0.3, -0.1, -0.5],
    minor: [-0.9, -1, 0.5, -1, 0.4, -0.1, -0.4, -0.2, -1, 0.9, -1, 0],
  },
  minor: {
    major: [-0.4, -0.2, -0.2, 0.4, -1, 0.3, -0.9, 0.9, 0.6, -1, 0.6, -0.9],
    minor: [1, -1, 0, -0.9, -1, 0.6, -1, 0.8, -0.9, -0.5, -0.5, -1],
  },
};

// Charts tend to start on the tonic chord, and less reliably to end on it.
const FIRST_CHORD_BONUS = 0.17;
const LAST_CHORD_BONUS = 0.06;
const LIKELY_KEY_BONUS = 0.4;

const MINOR_SUFFIX = /^(?:m(?!a[j\d])|dim|[°ºø]|-(?!sus))/;

function toTriad({ root, suffix }: Chord): Triad {
  const mode = MINOR_SUFFIX.test(suffix) ? 'minor' : 'major';
  return { root, pitchClass: getPitchClass(root), mode };
}

function scoreKey(key: string, triads: Triad[]): number {
  const tonic = getTonic(key);
  const mode = getKeyMode(key);
  const isTonic = (triad: Triad): boolean =>
    triad.pitchClass === tonic && triad.mode === mode;

  const weightsByInterval = TRIAD_WEIGHTS[mode];
  let totalWeight = 0;
  for (const triad of triads) {
    totalWeight +=
      weightsByInterval[triad.mode][toPitchClass(triad.pitchClass - tonic)];
  }
  return (
    totalWeight / triads.length +
    (isTonic(triads[0]) ? FIRST_CHORD_BONUS : 0) +
    (isTonic(triads[triads.length - 1]) ? LAST_CHORD_BONUS : 0)
  );
}

/**
 * The most probable key of the chords as written, or null when there are none.
 * `likelyKeys` win unless the chords clearly contradict them.
 */
export function inferKey(
  chart: Chart,
  likelyKeys: string[] = [],
): string | null {
  const triads = listSymbols(chart).flatMap(parseChords).map(toTriad);
  if (triads.length === 0) {
    return null;
  }
  const keys = [...listKeys('major'), ...listKeys('minor')];
  const scores = keys.map(
    key =>
      scoreKey(key, triads) +
      (likelyKeys.some(likelyKey => isSameKey(likelyKey, key))
        ? LIKELY_KEY_BONUS
        : 0),
  );
  const bestKey = keys[scores.indexOf(Math.max(...scores))];

  // The chart's own spelling decides between F# and Gb.
  const tonicChord = triads.find(
    triad => triad.pitchClass === getTonic(bestKey),
  );
  return tonicChord ? bestKey.replace(/^.[#b]?/, tonicChord.root) : bestKey;
}
