import { conflictModals } from '../conflict/routes';
import { SongImportScreen } from './import/SongImportScreen';
import { LibraryScreen } from './LibraryScreen';
import { pdfImportModals } from './pdfImport/routes';
import { SongDetailScreen } from './SongDetailScreen';
import { SongEditorScreen } from './SongEditorScreen';
import { SongHistoryScreen } from './SongHistoryScreen';
import { SongRevisionScreen } from './SongRevisionScreen';

export const libraryScreens = {
  Library: LibraryScreen,
  SongDetail: SongDetailScreen,
  SongHistory: SongHistoryScreen,
  SongRevision: SongRevisionScreen,
};

export const libraryModals = {
  SongEditor: SongEditorScreen,
  SongImport: SongImportScreen,
  ...pdfImportModals,
  ...conflictModals,
};
