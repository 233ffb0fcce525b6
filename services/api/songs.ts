import type { DateRange, Schemas, Song } from '../../model/types';
import type { ApiClient } from './ApiClient';

export const MAX_CHART_BATCH_SIZE = 50;

export function getSong(api: ApiClient, songId: string): Promise<Song> {
  return api.request({ url: `/songs/${songId}`, expectedProperty: 'version' });
}

export function getCharts(
  api: ApiClient,
  teamId: string,
  songIds: readonly string[],
): Promise<Song[]> {
  return api.request({
    url: `/teams/${teamId}/charts`,
    params: { ids: songIds.join(',') },
    expectedProperty: 'length',
  });
}

export function listSongRevisions(
  api: ApiClient,
  songId: string,
  before: number | undefined,
): Promise<Schemas['SongRevisionPage']> {
  return api.request({
    url: `/songs/${songId}/revisions`,
    params: { before },
    expectedProperty: 'revisions',
  });
}

export function getSongUsageCsv(
  api: ApiClient,
  teamId: string,
  params: DateRange,
): Promise<string> {
  return api.requestText(
    { url: `/teams/${teamId}/song-usage`, params },
    'text/csv',
  );
}
