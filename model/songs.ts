import type { Song, SongFields, SongSummary } from './types';

export const EMPTY_SONG_FIELDS: SongFields = {
  title: '',
  author: null,
  originalKey: 'C',
  bpm: null,
  timeSig: null,
  tags: [],
  youtubeUrl: null,
  spotifyUrl: null,
  copyright: null,
  ccliNumber: null,
  chartType: 'text',
  chartText: '',
  pdfFileKey: null,
};

export function getSongFields(song: Song): SongFields {
  const { id, teamId, version, updatedAt, updatedBy, ...fields } = song;
  return fields;
}

export function getSongSummary(song: Song): SongSummary {
  const { chartText, ...summary } = song;
  return summary;
}
