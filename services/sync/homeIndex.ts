import { getServiceAssignments } from '../../model/assignments';
import { getValues } from '../../model/byId';
import { DAY_MS } from '../../model/dates';
import { getSongIds, getStartTime, sortServices } from '../../model/services';
import type { Service } from '../../model/types';
import { applyQueuedEdits, groupMutationsByRecord } from './queue';
import {
  type Change,
  putRowIfChanged,
  type RowIds,
  type Tables,
} from './tables';

/** Enough to fill Home's first screen. */
const INDEXED_SERVICE_COUNT = 8;

/** Includes the last 24 hours, because a service is upcoming until its day ends. */
function getNextServices(tables: Tables, now: number): Service[] {
  const servicesById = applyQueuedEdits(
    'services',
    tables.services,
    groupMutationsByRecord(tables.mutations),
  );
  const services = getValues(servicesById).filter(
    service => getStartTime(service) >= now - DAY_MS,
  );
  return sortServices(services).slice(0, INDEXED_SERVICE_COUNT);
}

function buildHomeIndex(tables: Tables, teamId: string, now: number): RowIds {
  const services = getNextServices(tables, now);
  const serviceIds = services.map(({ id }) => id);
  // Home shows a banner for failed edits of any collection.
  const mutations = getValues(tables.mutations).filter(
    ({ collection, record, failure }) =>
      failure || collection === 'rsvps' || serviceIds.includes(record.id),
  );
  const songIds = getSongIds(services);
  const assignments = services.flatMap(getServiceAssignments);
  return {
    teams: [teamId],
    syncStates: [teamId],
    mutations: mutations.map(({ id }) => id),
    services: serviceIds,
    members: [...new Set(assignments.map(({ userId }) => userId))],
    songs: songIds,
    chartVersions: songIds,
    pdfFiles: songIds.flatMap(id => tables.songs[id]?.pdfFileKey ?? []),
  };
}

/**
 * Returns the change, if any, to the list of rows that Home shows first. The
 * app reads those at start, so Home opens in the same time for any team size.
 */
export function updateHomeIndex(
  tables: Tables,
  teamId: string,
  now: number,
): Change[] {
  const homeIndex = buildHomeIndex(tables, teamId, now);
  return putRowIfChanged(tables, 'homeIndexes', teamId, homeIndex);
}
