import { AppError } from '../../model/errors';
import { SERVICE_LIMITS } from '../../model/serviceValidation';
import type {
  Service,
  ServiceFields,
  SetlistItem,
  SongSummary,
} from '../../model/types';
import { createServices, updateService } from '../services/thunks';
import { selectSong } from '../songs/selectors';
import type { AppThunk } from '../types';
import { selectLastUsedKey } from './selectors';

/** Appends a row for each of `songIds`, in the key that the song last had. */
export function addSongsToService(
  serviceId: string,
  songIds: readonly string[],
): AppThunk {
  return (dispatch, getState, { device }) => {
    const createItem = (song: SongSummary, service: Service): SetlistItem => ({
      id: device.generateUuid(),
      songId: song.id,
      key: selectLastUsedKey(getState(), song, service) ?? song.originalKey,
      notes: null,
      sectionOrder: null,
      assignments: service.bandAssignments,
    });
    return dispatch(
      updateService(serviceId, service => {
        const songs = songIds.flatMap(id => selectSong(getState(), id) ?? []);
        if (service.items.length + songs.length > SERVICE_LIMITS.itemCount) {
          throw new AppError(
            'setlist_full',
            `A setlist holds up to ${SERVICE_LIMITS.itemCount} songs.`,
          );
        }
        return {
          items: [
            ...service.items,
            ...songs.map(song => createItem(song, service)),
          ],
        };
      }),
    );
  };
}

/** Creates a draft from each of `copies`, with new row ids and without deleted songs. Resolves with the ids. */
export function createServiceCopies(
  copies: readonly ServiceFields[],
): AppThunk<Promise<string[]>> {
  return (dispatch, getState, { device }) => {
    const fieldsList = copies.map(fields => ({
      ...fields,
      items: fields.items
        .filter(({ songId }) => selectSong(getState(), songId))
        .map(item => ({ ...item, id: device.generateUuid() })),
    }));
    return dispatch(createServices(fieldsList));
  };
}
