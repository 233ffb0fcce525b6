import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
import { getLocalDate, toInstant } from '../../model/dates';
import { getSongIds, getStartTime, sortServices } from '../../model/services';
import type { ById, Service } from '../../model/types';
import { applyServiceState } from '../../services/sync/serviceState';
import {
  createRecordsSelector,
  selectMutationsByRecord,
  selectTables,
} from '../cache/selectors';
import { selectTimeZone } from '../teams/selectors';
import type { RootState } from '../types';

const NO_SERVICES: Service[] = [];

/** Returns the date in the team's time zone, as "yyyy-MM-dd". */
export const selectToday = createSelector(
  [(state: RootState) => state.clock, selectTimeZone],
  getLocalDate,
  // The default memoization would keep a result for every minute.
  { memoize: lruMemoize },
);

export const selectStartOfToday = createSelector(
  [selectToday, selectTimeZone],
  (today, timeZone): number => Date.parse(toInstant(today, '00:00', timeZone)),
);

export const selectServicesById = createSelector(
  [
    createRecordsSelector('services'),
    (state: RootState) => selectTables(state).services,
    selectMutationsByRecord,
    (state: RootState) => state.session.user?.id ?? '',
  ],
  applyServiceState,
);

export const selectService = (
  state: RootState,
  serviceId: string,
): Service | undefined => selectServicesById(state)[serviceId];

export const selectServices = createSelector(
  [selectServicesById],
  (servicesById): Service[] => sortServices(getValues(servicesById)),
);

/** A service is upcoming until its day ends in the team's time zone. */
export const selectUpcomingServices = createSelector(
  [selectServices, selectStartOfToday],
  (services, startOfToday): Service[] =>
    services.filter(service => getStartTime(service) >= startOfToday),
);

export const selectPastServices = createSelector(
  [selectServices, selectStartOfToday],
  (services, startOfToday): Service[] =>
    services.filter(service => getStartTime(service) < startOfToday).reverse(),
);

export const selectNextService = (state: RootState): Service | undefined =>
  selectUpcomingServices(state).find(({ status }) => status !== 'cancelled');

const selectServicesBySongId = createSelector(
  [selectServices],
  (services): ById<Service[]> => {
    const servicesBySongId: Record<string, Service[]> = {};
    for (const service of services) {
      for (const songId of getSongIds([service])) {
        (servicesBySongId[songId] ??= []).push(service);
      }
    }
    return servicesBySongId;
  },
);

export const selectSongServices = (
  state: RootState,
  songId: string,
): Service[] => selectServicesBySongId(state)[songId] ?? NO_SERVICES;

/** Counts the services that block the song's deletion. */
export function selectUpcomingUseCount(
  state: RootState,
  songId: string,
): number {
  const startOfToday = selectStartOfToday(state);
  return selectSongServices(state, songId).filter(
    service =>
      service.status !== 'cancelled' && getStartTime(service) >= startOfToday,
  ).length;
}
