import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Header } from '../../components/Header';
import { createSongDraft, type SongDraft } from '../../store/drafts/songDraft';
import { useChart } from '../../store/songs/useChart';
import { AppScreen } from '../common/AppScreen';
import { ChartUnavailable } from '../common/ChartUnavailable';
import { createNewSongDraft, type NewSongSource } from './editor/newSongDraft';
import { SongEditor } from './editor/SongEditor';

type Params = NewSongSource & {
  /** Undefined for a new song. */
  songId?: string;
  /** Returns to the previous screen after saving a new song, instead of opening the song. */
  shouldReturn?: boolean;
};

function ExistingSongEditor({ songId }: { songId: string }): ReactElement {
  const navigation = useNavigation();
  const { song, status, retry } = useChart(songId);
  // Pinned, so that an update or a deletion during editing does not replace the form.
  const [initialDraft, setInitialDraft] = useState<SongDraft>();
  if (!initialDraft && song) {
    setInitialDraft(createSongDraft(song, song.version));
  }

  if (initialDraft) {
    return (
      <SongEditor
        songId={songId}
        draftKey={`song:${songId}`}
        initialDraft={initialDraft}
      />
    );
  }
  return (
    <AppScreen
      header={<Header title="Edit song" onClose={navigation.goBack} />}
    >
      <ChartUnavailable status={status} onRetry={retry} />
    </AppScreen>
  );
}

export function SongEditorScreen({
  route: { params },
}: StaticScreenProps<Params>): ReactElement {
  return params.songId ? (
    <ExistingSongEditor songId={params.songId} />
  ) : (
    <SongEditor
      {...createNewSongDraft(params)}
      pickedPdfPath={params.pdf?.path}
      shouldReturn={params.shouldReturn}
    />
  );
}
