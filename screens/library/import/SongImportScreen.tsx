import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollContent } from '../../../components/ScrollContent';
import { useDevice } from '../../../contexts';
import { formatCount } from '../../../model/formatCount';
import type { ImportEntry } from '../../../model/songImport';
import {
  readImportSource,
  type ImportProgress,
  type ImportSource,
} from '../../../store/library/readImportSource';
import { AppScreen } from '../../common/AppScreen';
import { ImportReview } from './ImportReview';

const NO_PROGRESS: ImportProgress = {
  fileCount: 0,
  totalFileCount: 1,
  songCount: 0,
};

/** Reads `source`, then opens a single song in the editor or lists several for review. */
export function SongImportScreen({
  route,
}: StaticScreenProps<{ source: ImportSource }>): ReactElement {
  const { source } = route.params;
  const navigation = useNavigation();
  const { files } = useDevice();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [entries, setEntries] = useState<ImportEntry[]>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    readImportSource(source, { files, signal, onProgress: setProgress }).then(
      readEntries => {
        if (signal.aborted) {
          return;
        }
        const [firstEntry] = readEntries;
        if (readEntries.length === 1 && firstEntry.status !== 'unreadable') {
          navigation.dispatch(
            StackActions.replace('SongEditor', { imported: firstEntry.song }),
          );
        } else {
          setEntries(readEntries);
        }
      },
    );
    return () => controller.abort();
  }, [files, navigation, source]);

  if (entries) {
    return <ImportReview entries={entries} />;
  }
  return (
    <AppScreen
      header={<Header title="Import songs" onClose={navigation.goBack} />}
    >
      <ScrollContent>
        <EmptyState
          icon="file-music-outline"
          title="Reading your songs"
          message={`${formatCount(progress.songCount, 'song')} so far. Nothing is added until you have looked them over.`}
        >
          <ProgressBar
            label="Reading files"
            progress={progress.fileCount / progress.totalFileCount}
          />
        </EmptyState>
      </ScrollContent>
    </AppScreen>
  );
}
