import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../model/dates';
import { EMPTY_SONG_FIELDS } from '../../model/songs';
import type {
  Service,
  ServiceFields,
  SetlistItem,
  Song,
  SongFields,
} from '../../model/types';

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

export function getInstantInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function buildSetlistItem(
  song: Pick<Song, 'id' | 'originalKey'>,
  fields: Partial<SetlistItem> = {},
): SetlistItem {
  return {
    id: randomUUID(),
    songId: song.id,
    key: song.originalKey,
    notes: null,
    sectionOrder: null,
    assignments: [],
    ...fields,
  };
}

export function buildServiceFields(
  fields: Partial<ServiceFields> = {},
): ServiceFields {
  return {
    title: 'Sunday Morning',
    startsAt: getInstantInDays(3),
    notes: null,
    bandAssignments: [],
    items: [],
    ...fields,
  };
}

export function buildService(fields: Partial<Service> = {}): Service {
  return {
    ...buildServiceFields(),
    id: randomUUID(),
    teamId: randomUUID(),
    status: 'published',
    rsvps: [],
    version: 1,
    updatedAt: '2026-01-04T18:00:00Z',
    updatedBy: null,
    ...fields,
  };
}
