import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/sheet/Sheet';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { formatCount } from '../../../model/formatCount';
import type { Song } from '../../../model/types';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import { exportLibrary } from '../../../store/library/exportThunks';
import { selectLibraryDownload } from '../../../store/offline/selectors';
import { loadAllCharts } from '../../../store/songs/loadAllCharts';
import { selectSongs } from '../../../store/songs/selectors';
import { Body, Secondary } from '../../../theme';
import { useErrorToast } from '../../common/useErrorToast';

export function ExportLibrarySheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useErrorToast();
  const songs = useAppSelector(selectSongs);
  const { storedCount, totalCount } = useAppSelector(selectLibraryDownload);
  const pdfCount = songs.filter(song => song.chartType === 'pdf').length;
  const songCountText = formatCount(songs.length - pdfCount, 'song');

  async function saveFile(loadedSongs: Song[]): Promise<void> {
    if (await dispatch(exportLibrary(loadedSongs))) {
      showToast({ message: `Exported ${songCountText}` });
    }
  }

  const exporting = useAsyncAction(async () => {
    const loadedSongs = await dispatch(loadAllCharts());
    // On iOS, an open sheet would cover the Save dialog.
    onClose();
    await saveFile(loadedSongs).catch(showError);
  });

  return (
    <Sheet title="Export library" onClose={onClose}>
      <Body $color="textSecondary">
        Saves {songCountText} in one ChordPro file, which Psalmkey and most
        chart apps can import.
      </Body>
      {pdfCount > 0 && (
        <Secondary $color="warning">
          ChordPro holds only text, so this leaves out{' '}
          {formatCount(pdfCount, 'PDF chart')}.
        </Secondary>
      )}
      {exporting.isPending && (
        <ProgressBar
          label="Downloading charts"
          progress={storedCount / totalCount}
        />
      )}
      <ErrorText message={exporting.error?.message} />
      <Button
        label="Export"
        variant="filled"
        disabled={pdfCount === songs.length}
        isBusy={exporting.isPending}
        onPress={() => exporting.run()}
      />
    </Sheet>
  );
}
