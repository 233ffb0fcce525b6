import { randomUUID } from 'node:crypto';
import { EMPTY_SONG_FIELDS } from '../../model/songs';
import type { Song, SongFields } from '../../model/types';

export function buildSongFields(fields: Partial<SongFields> = {}): SongFields {
  return {
    ...EMPTY_SONG_FIELDS,
    title: 'Test Song',
    originalKey: 'G',
    chartText: '[G]Hello [D/F#]world',
    ...fields,
  };
}

export function buildSong(fields: Partial<Song> = {}): Song {
  return {
    ...buildSongFields(),
    id: randomUUID(),
    teamId: randomUUID(),
    version: 1,
    updatedAt: '2026-01-04T18:00:00Z',
    updatedBy: null,
    ...fields,
  };
}
