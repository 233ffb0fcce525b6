import { diffChart, diffText, type Difference } from './differences';
import type { SongFields } from './types';

const FIELD_FORMATTERS: Record<string, (song: SongFields) => string | null> = {
  Title: song => song.title,
  Author: song => song.author,
  Key: song => song.originalKey,
  Tempo: song => (song.bpm === null ? null : `${song.bpm} BPM`),
  Time: song => song.timeSig,
  Tags: song => song.tags.join(', '),
  'YouTube link': song => song.youtubeUrl,
  'Spotify link': song => song.spotifyUrl,
  Copyright: song => song.copyright,
  'CCLI number': song => song.ccliNumber,
};

export function diffSongs(left: SongFields, right: SongFields): Difference[] {
  return [
    ...Object.entries(FIELD_FORMATTERS).flatMap(([label, formatField]) =>
      diffText(label, formatField(left) ?? '', formatField(right) ?? ''),
    ),
    ...diffChart(left.chartText ?? '', right.chartText ?? ''),
  ];
}

/** Names the fields that differ, without the cost of diffing the chart. */
export function listChangedFields(
  left: SongFields,
  right: SongFields,
): string[] {
  const labels = Object.entries(FIELD_FORMATTERS)
    .filter(([, formatField]) => formatField(left) !== formatField(right))
    .map(([label]) => label);
  return left.chartText === right.chartText ? labels : [...labels, 'Chart'];
}
