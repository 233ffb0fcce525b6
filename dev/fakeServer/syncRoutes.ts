import { getSongSummary } from '../../model/songs';
import type { Schemas } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import { HttpError, type Routes } from './http';

export const SYNC_PAGE_SIZE = 25;

export function createSyncRoutes(db: FakeDatabase): Routes {
  return {
    'GET /teams/:id/sync': ({
      user,
      ids: [teamId],
      query,
    }): Schemas['SyncPage'] => {
      if (!db.findMembership(teamId, user.id)) {
        throw new HttpError(403, 'not_a_member', 'You are not on this team.');
      }
      const teamLog = db.changeLog.filter(change => change.teamId === teamId);
      const start = Number(query.since ?? 0);
      const end = Math.min(start + SYNC_PAGE_SIZE, teamLog.length);
      const changes = teamLog
        .slice(start, end)
        .filter(({ id }) => (db.noteAuthorIds.get(id) ?? user.id) === user.id);

      const deletions: Schemas['Deletion'][] = [];
      function collect<Row>(
        collection: Schemas['Collection'],
        findRow: (id: string) => Row | undefined,
      ): Row[] {
        const ids = changes
          .filter(change => change.collection === collection)
          .map(change => change.id);
        return [...new Set(ids)].flatMap(id => {
          const row = findRow(id);
          if (!row) {
            deletions.push({ collection, id });
          }
          return row ? [row] : [];
        });
      }

      const { songs, services, notes, awayPeriods } = db.records;
      const team = db.getTeam(teamId, user.id);
      return {
        cursor: String(end),
        hasMore: end < teamLog.length,
        team,
        members: collect('members', id => db.findMember(teamId, id)),
        songs: collect('songs', id => songs.get(id)).map(getSongSummary),
        services: collect('services', id => services.get(id)),
        notes: collect('notes', id => notes.get(id)),
        awayPeriods: collect('awayPeriods', id => awayPeriods.get(id)).filter(
          ({ userId }) => team.role === 'leader' || userId === user.id,
        ),
        notifications: changes
          .flatMap(({ id }) => db.notifications.get(id) ?? [])
          .filter(({ userId }) => userId === user.id),
        deletions,
      };
    },
  };
}
