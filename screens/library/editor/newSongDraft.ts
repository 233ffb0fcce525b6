import { v5 as uuidFromName } from 'uuid';
import {
  getImportedFields,
  listImportNotices,
} from '../../../model/songImport';
import { EMPTY_SONG_FIELDS } from '../../../model/songs';
import { getTitleFromFileName, type ImportedSong } from '../../../music';
import {
  createSongDraft,
  type SongDraft,
} from '../../../store/drafts/songDraft';

export type NewSongSource = {
  imported?: ImportedSong;
  /** A picked file to keep as a PDF chart. */
  pdf?: { path: string; name: string };
};

type NewSongDraft = {
  draftKey: string;
  initialDraft: SongDraft;
  notices: string[];
};

/** Each source has its own `draftKey`, so that an import never opens the unsaved draft of another song. */
export function createNewSongDraft({
  imported,
  pdf,
}: NewSongSource): NewSongDraft {
  if (imported) {
    return {
      draftKey: `song:import:${uuidFromName(JSON.stringify(imported), uuidFromName.URL)}`,
      initialDraft: createSongDraft(getImportedFields(imported), 0),
      notices: listImportNotices(imported),
    };
  }
  const emptyDraft = createSongDraft(
    { ...EMPTY_SONG_FIELDS, originalKey: '' },
    0,
  );
  if (pdf) {
    return {
      draftKey: `song:pdf:${pdf.name}`,
      initialDraft: {
        ...emptyDraft,
        title: getTitleFromFileName(pdf.name),
        chartType: 'pdf',
      },
      notices: ['Choose the key that the PDF is written in.'],
    };
  }
  return { draftKey: 'song:new', initialDraft: emptyDraft, notices: [] };
}
