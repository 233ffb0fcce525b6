import type { PersonalNote, Schemas } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import { type RouteContext, type Routes, throwNotFound } from './http';

export function createNoteRoutes(db: FakeDatabase): Routes {
  function getTeamId(songId: string): string {
    return (db.records.songs.get(songId) ?? throwNotFound()).teamId;
  }

  return {
    'PUT /notes/:id': ({
      user,
      ids: [id],
      body,
    }: RouteContext<
      PersonalNote & Schemas['SaveNoteRequest']
    >): PersonalNote => {
      const teamId = getTeamId(body.songId);
      db.checkVersion('notes', id, body.version);
      db.noteAuthorIds.set(id, user.id);
      const updatedAt = new Date().toISOString();
      return db.putRecord('notes', teamId, { ...body, id, updatedAt });
    },

    'DELETE /notes/:id': ({ ids: [id], query }) => {
      if (!db.deletedIds.has(id)) {
        const note = db.records.notes.get(id) ?? throwNotFound();
        db.checkVersion('notes', id, Number(query.version));
        db.deleteRecord('notes', getTeamId(note.songId), id);
      }
    },
  };
}
