import { EMPTY_SONG_FIELDS } from '../../model/songs';
import type { Schemas, Song } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import { type RouteContext, type Routes, throwNotFound } from './http';

export function createSongRoutes(db: FakeDatabase): Routes {
  return {
    'GET /songs/:id': ({ user, ids: [id] }): Song => {
      const song = db.records.songs.get(id) ?? throwNotFound();
      db.getTeam(song.teamId, user.id);
      return song;
    },

    'PUT /songs/:id': ({
      user,
      ids: [id],
      body,
    }: RouteContext<Schemas['SaveSongRequest']>): Song => {
      db.getTeam(body.teamId, user.id);
      db.checkVersion('songs', id, body.version);
      return db.putRecord('songs', body.teamId, {
        ...EMPTY_SONG_FIELDS,
        ...body,
        id,
        updatedAt: new Date().toISOString(),
        updatedBy: user.id,
      });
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
