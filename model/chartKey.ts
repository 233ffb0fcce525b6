import { getKeyMode, isSameKey } from '../music';
import type { ChartPrefs } from './types';

/** The key that a player hears and the fret of their capo (0 is none). */
export type KeySetting = { key: string; capo: number };

/** `key` in the mode of `originalKey`, since a key change keeps the song's mode. */
export function matchKeyMode(key: string, originalKey: string): string {
  const tonic = key.replace(/m$/, '');
  return getKeyMode(originalKey) === 'minor' ? `${tonic}m` : tonic;
}

/**
 * A chart opens in `serviceKey`, else in the key last played, else in
 * `originalKey`. The saved capo applies only to the key that it was set for.
 */
export function getOpeningKeySetting(
  originalKey: string,
  { lastKey, capo }: ChartPrefs,
  serviceKey?: string,
): KeySetting {
  const usableLastKey =
    lastKey && getKeyMode(lastKey) === getKeyMode(originalKey) ? lastKey : null;
  const key = matchKeyMode(
    serviceKey ?? usableLastKey ?? originalKey,
    originalKey,
  );
  return {
    key,
    capo: usableLastKey && isSameKey(key, usableLastKey) ? capo : 0,
  };
}

export function formatKeySetting({ key, capo }: KeySetting): string {
  return capo === 0 ? `Key of ${key}` : `Capo ${capo} · Sounds in ${key}`;
}
