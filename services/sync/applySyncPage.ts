import { getValues } from '../../model/byId';
import { canSeeTeamAwayPeriods } from '../../model/permissions';
import type { Collection } from '../../model/types';
import type { SyncPage } from '../api/teams';
import { storeNotifications } from './notifications';
import { deleteServerRecord } from './serverRecords';
import {
  type Change,
  deleteRow,
  putRow,
  putRowIfChanged,
  type Tables,
} from './tables';

const COLLECTIONS: Collection[] = ['songs', 'services', 'notes', 'awayPeriods'];

function storeCollection(
  tables: Tables,
  page: SyncPage,
  collection: Collection,
): Change[] {
  // An equal version is stored too: some fields change without the version.
  return page[collection]
    .filter(
      ({ id, version }) =>
        !tables.tombstones[id] &&
        version >= (tables[collection][id]?.version ?? 0),
    )
    .map(record => putRow(collection, record.id, record));
}

/** Leaves no tombstones, since a promotion makes the server send the periods again. */
function deleteOthersAwayPeriods(tables: Tables, userId: string): Change[] {
  return getValues(tables.awayPeriods)
    .filter(period => period.userId !== userId)
    .map(({ id }) => deleteRow('awayPeriods', id));
}

/** Returns the changes that store `page`. The cursor is last, so it never leads the rows. */
export function applySyncPage(
  tables: Tables,
  userId: string,
  page: SyncPage,
): Change[] {
  const teamId = page.team.id;
  const hasCompleted = tables.syncStates[teamId]?.hasCompleted || !page.hasMore;
  return [
    ...putRowIfChanged(tables, 'teams', teamId, page.team),
    ...page.members.map(member => putRow('members', member.userId, member)),
    ...COLLECTIONS.flatMap(collection =>
      storeCollection(tables, page, collection),
    ),
    ...page.deletions.flatMap(({ collection, id }) =>
      // A removed member can join again, so members leave no tombstone.
      collection === 'members' || collection === 'notifications'
        ? [deleteRow(collection, id)]
        : deleteServerRecord(collection, id),
    ),
    ...(canSeeTeamAwayPeriods(page.team)
      ? []
      : deleteOthersAwayPeriods(tables, userId)),
    ...storeNotifications(tables, page.notifications),
    ...putRowIfChanged(tables, 'syncStates', teamId, {
      cursor: page.cursor,
      hasCompleted,
    }),
  ];
}
