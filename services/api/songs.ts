import type { Song } from '../../model/types';
import type { ApiClient } from './ApiClient';

export function getSong(api: ApiClient, songId: string): Promise<Song> {
  return api.request({ url: `/songs/${songId}`, expectedProperty: 'version' });
}
