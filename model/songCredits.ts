import type { Song } from './types';

const COPYRIGHT_PREFIX = /^(©|\(c\)|copyright|public domain)/i;

/** Returns "John Newton · © 2001 Example Music · CCLI Song 22025", or '' for a song with no credits. */
export function formatCredits({
  author,
  copyright,
  ccliNumber,
}: Pick<Song, 'author' | 'copyright' | 'ccliNumber'>): string {
  const notice =
    copyright && !COPYRIGHT_PREFIX.test(copyright)
      ? `© ${copyright}`
      : copyright;
  return [author, notice, ccliNumber && `CCLI Song ${ccliNumber}`]
    .filter(Boolean)
    .join(' · ');
}
