import { parseHeading, splitLines } from '../chart/syntax';
import type { SongFields } from '../import/types';

/**
 * Ends a song's header and tells the importer to read the chart literally.
 * ChordPro reserves the `x_` prefix for directives that other apps ignore.
 */
export const EXPORT_MARKER = '{x_psalmkey_format: 1}';

function formatDirective(
  name: string,
  value: string | number | null,
): string[] {
  const text = splitLines(String(value ?? ''))
    .join(' ')
    .trim();
  return text === '' ? [] : [`{${name}: ${text}}`];
}

function formatChartLine(line: string): string {
  const label = parseHeading(line.replace(/[\t\u00a0]/g, ' '));
  return label === null ? line : `{comment: ${label}}`;
}

function formatSong(song: SongFields): string {
  return [
    ...formatDirective('title', song.title),
    ...formatDirective('artist', song.author),
    ...formatDirective('key', song.originalKey),
    ...formatDirective('tempo', song.bpm),
    ...formatDirective('time', song.timeSig),
    ...formatDirective('copyright', song.copyright),
    ...formatDirective('ccli', song.ccliNumber),
    ...song.tags.flatMap(tag => formatDirective('tag', tag)),
    ...formatDirective('meta', song.youtubeUrl && `youtube ${song.youtubeUrl}`),
    ...formatDirective('meta', song.spotifyUrl && `spotify ${song.spotifyUrl}`),
    EXPORT_MARKER,
    '',
    ...splitLines(song.chartText.trimEnd()).map(formatChartLine),
    '',
  ].join('\n');
}

/** One ChordPro file with all of `songs`. `importSongs` reads the same songs back. */
export function exportChordPro(songs: readonly SongFields[]): string {
  return songs.map(formatSong).join('\n{new_song}\n');
}
