import { createSelector } from '@reduxjs/toolkit';
import { isAssigned } from '../../model/assignments';
import {
  findAwayPeriod,
  getLastServedByUserId,
} from '../../model/availability';
import { DAY_MS, getLocalDate } from '../../model/dates';
import { canManageServices } from '../../model/permissions';
import { getReply, type ReplyStatus } from '../../model/replies';
import { getStartTime } from '../../model/services';
import { formatServiceStart } from '../../model/serviceText';
import { getLastUsedKey } from '../../model/setlist';
import type { AwayPeriod, Service, SongSummary } from '../../model/types';
import { selectAwayPeriodsByUserId } from '../away/selectors';
import {
  selectServices,
  selectSongServices,
  selectStartOfToday,
  selectToday,
} from '../services/selectors';
import { selectUser } from '../session/selectors';
import { selectActiveTeam, selectTimeZone } from '../teams/selectors';
import type { RootState } from '../types';

export const selectOwnUserId = (state: RootState): string | undefined =>
  selectUser(state)?.id;

export const selectCanManageServices = (state: RootState): boolean =>
  canManageServices(selectActiveTeam(state));

const getServiceArgument = (_state: RootState, service: Service): Service =>
  service;

export const selectServiceStartText = createSelector(
  [getServiceArgument, selectTimeZone, selectToday],
  ({ startsAt }, timeZone, today): string =>
    formatServiceStart(startsAt, timeZone, today),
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

/** Replies are open from publication until the service's day ends. */
export const selectAreRepliesOpen = (
  state: RootState,
  service: Service,
): boolean =>
  service.status === 'published' &&
  getStartTime(service) >= selectStartOfToday(state);

/** Returns the period in which `userId` is away on the day of `service`. */
export function selectAwayPeriod(
  state: RootState,
  service: Service,
  userId: string,
): AwayPeriod | undefined {
  const periods = selectAwayPeriodsByUserId(state)[userId];
  return (
    periods &&
    findAwayPeriod(
      periods,
      getLocalDate(service.startsAt, selectTimeZone(state)),
    )
  );
}

/** Returns when each user last served before `service`, up to today. */
export const selectLastServedByUserId = createSelector(
  [
    selectServices,
    (state: RootState, service: Service) =>
      Math.min(getStartTime(service), selectStartOfToday(state) + DAY_MS),
  ],
  getLastServedByUserId,
);

/** Returns the user's reply to `service`, or null when they are not asked for one. */
export const selectOwnReply = createSelector(
  [getServiceArgument, selectOwnUserId, selectAreRepliesOpen],
  (service, userId, areRepliesOpen): ReplyStatus | null =>
    areRepliesOpen && isAssigned(service, userId)
      ? getReply(service, userId)
      : null,
);
