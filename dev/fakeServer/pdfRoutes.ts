import type { Song } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import {
  HttpError,
  type RouteContext,
  type Routes,
  throwNotFound,
} from './http';

export function createPdfRoutes(db: FakeDatabase): Routes {
  return {
    'POST /songs/:id/pdf': ({
      ids: [id],
      body,
    }: RouteContext<{ fileKey: string }>): Song => {
      const song = db.records.songs.get(id) ?? throwNotFound();
      db.pdfIds.add(`${id}/${body.fileKey}`);
      db.logChange({ teamId: song.teamId, collection: 'songs', id });
      return song;
    },

    'GET /songs/:id/pdf': ({ ids: [id], query }): Uint8Array => {
      if (!db.pdfIds.has(`${id}/${query.fileKey}`)) {
        throw new HttpError(404, 'pdf_pending', 'This PDF is still uploading.');
      }
      return Uint8Array.from(Buffer.from('%PDF-1.7'));
    },

    'POST /pdf/extract': (): { text: string } => ({ text: db.extractedText }),
  };
}
