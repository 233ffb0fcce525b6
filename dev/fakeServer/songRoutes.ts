import { EMPTY_SONG_FIELDS } from '../../model/songs';
import type { Schemas, Song, SongRevision } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import { type RouteContext, type Routes, throwNotFound } from './http';

const REVISION_PAGE_SIZE = 50;

export function createSongRoutes(db: FakeDatabase): Routes {
  return {
    'GET /songs/:id': ({ user, ids: [id] }): Song => {
      const song = db.records.songs.get(id) ?? throwNotFound();
      db.getTeam(song.teamId, user.id);
      return song;
    },

    'GET /teams/:id/charts': ({ user, ids: [teamId], query }): Song[] => {
      db.getTeam(teamId, user.id);
      return String(query.ids)
        .split(',')
        .flatMap(id => db.records.songs.get(id) ?? []);
    },

    'GET /teams/:id/song-usage': ({ user, ids: [teamId] }): string => {
      db.requireLeader(teamId, user.id);
      return db.songUsageCsv;
    },

    'PUT /songs/:id': ({
      user,
      ids: [id],
      body,
    }: RouteContext<Schemas['SaveSongRequest']>): Song => {
      db.getTeam(body.teamId, user.id);
      db.checkVersion('songs', id, body.version);
      return db.putSong({
        ...EMPTY_SONG_FIELDS,
        ...body,
        id,
        updatedAt: new Date().toISOString(),
        updatedBy: user.id,
      });
    },

    'GET /songs/:id/revisions': ({
      ids: [id],
      query,
    }): Schemas['SongRevisionPage'] => {
      const before = Number(query.before ?? Infinity);
      const revisions = db.songRevisions
        .filter(revision => revision.songId === id && revision.id < before)
        .reverse();
      return {
        revisions: revisions.slice(0, REVISION_PAGE_SIZE),
        hasMore: revisions.length > REVISION_PAGE_SIZE,
      };
    },

    'POST /songs/:id/revisions': ({
      user,
      ids: [id],
      body,
    }: RouteContext<Schemas['SongContentRequest']>): SongRevision => {
      const song = db.records.songs.get(id) ?? throwNotFound();
      return db.addRevision(
        { ...song, ...body, updatedBy: user.id },
        'discarded',
      );
    },

    'DELETE /songs/:id': ({ user, ids: [id], query }) => {
      if (!db.deletedIds.has(id)) {
        const song = db.records.songs.get(id) ?? throwNotFound();
        db.requireLeader(song.teamId, user.id);
        db.checkVersion('songs', id, Number(query.version));
        db.deleteRecord('songs', song.teamId, id);
      }
    },
  };
}
