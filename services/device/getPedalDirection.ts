import type { PedalDirection } from './types';

/** The keys that page-turner pedals send, by their W3C key names. */
const PEDAL_DIRECTIONS: Record<string, PedalDirection | undefined> = {
  ArrowDown: 'forward',
  ArrowRight: 'forward',
  PageDown: 'forward',
  ArrowUp: 'back',
  ArrowLeft: 'back',
  PageUp: 'back',
};

export function getPedalDirection(key: string): PedalDirection | undefined {
  return PEDAL_DIRECTIONS[key];
}
