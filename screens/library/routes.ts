import { LibraryScreen } from './LibraryScreen';
import { SongDetailScreen } from './SongDetailScreen';
import { SongEditorScreen } from './SongEditorScreen';

export const libraryScreens = {
  Library: LibraryScreen,
  SongDetail: SongDetailScreen,
};

export const libraryModals = {
  SongEditor: SongEditorScreen,
};
