import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Header } from '../../components/Header';
import { EMPTY_SONG_FIELDS } from '../../model/songs';
import { createSongDraft } from '../../store/drafts/songDraft';
import { useChart } from '../../store/songs/useChart';
import { AppScreen } from '../shared/AppScreen';
import { ChartUnavailable } from '../shared/ChartUnavailable';
import { SongEditor } from './editor/SongEditor';

const EMPTY_DRAFT = createSongDraft(
  { ...EMPTY_SONG_FIELDS, originalKey: '' },
  0,
);

export function SongEditorScreen({
  route,
}: StaticScreenProps<{ songId?: string }>): ReactElement {
  const { songId } = route.params;
  const navigation = useNavigation();
  const { song, status, retry } = useChart(songId);
  // Pinned, so that an update or a deletion during editing does not replace the form.
  const [initialDraft, setInitialDraft] = useState(
    songId ? undefined : EMPTY_DRAFT,
  );
  if (!initialDraft && song) {
    setInitialDraft(createSongDraft(song, song.version));
  }

  if (initialDraft) {
    return <SongEditor songId={songId} initialDraft={initialDraft} />;
  }
  return (
    <AppScreen
      header={<Header title="Edit song" onClose={navigation.goBack} />}
    >
      <ChartUnavailable status={status} onRetry={retry} />
    </AppScreen>
  );
}
