import { conflictModals } from '../conflict/routes';
import { LibraryScreen } from './LibraryScreen';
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
  ...conflictModals,
};
