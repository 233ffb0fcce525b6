import { canManageServices } from '../../model/permissions';
import { getStartTime } from '../../model/services';
import { formatServiceStart } from '../../model/serviceText';
import { getLastUsedKey } from '../../model/setlist';
import type { Service, SongSummary } from '../../model/types';
import { selectSongServices, selectToday } from '../services/selectors';
import { selectUser } from '../session/selectors';
import { selectActiveTeam, selectTimeZone } from '../teams/selectors';
import type { RootState } from '../types';

export const selectOwnUserId = (state: RootState): string | undefined =>
  selectUser(state)?.id;

export const selectCanManageServices = (state: RootState): boolean =>
  canManageServices(selectActiveTeam(state));

export const selectServiceStartText = (
  state: RootState,
  service: Service,
): string =>
  formatServiceStart(
    service.startsAt,
    selectTimeZone(state),
    selectToday(state),
  );

/** Returns the key that `song` last had in a service other than `service`. */
export function selectLastUsedKey(
  state: RootState,
  song: SongSummary,
  service: Service,
): string | undefined {
  const otherServices = selectSongServices(state, song.id).filter(
    ({ id }) => id !== service.id,
  );
  return getLastUsedKey(song, otherServices, getStartTime(service));
}
