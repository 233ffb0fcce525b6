import type { ReactElement } from 'react';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { useShowToast } from '../../../components/toast/ToastProvider';
import type { SongSummary } from '../../../model/types';
import { useAppDispatch } from '../../../store/hooks';
import {
  exportSong,
  shareSongAsText,
} from '../../../store/library/exportThunks';
import { useErrorToast } from '../../common/useErrorToast';

type Props = { song: SongSummary; onClose: () => void };

export function ShareSongSheet({ song, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useErrorToast();

  async function exportFile(): Promise<void> {
    if (await dispatch(exportSong(song.id))) {
      showToast({ message: `Exported “${song.title}”` });
    }
  }

  return (
    <MenuSheet
      title="Share"
      subtitle={song.title}
      actions={[
        {
          label: 'Share as text',
          icon: 'text-long',
          description: `Chords above lyrics, in ${song.originalKey}`,
          onPress: () => dispatch(shareSongAsText(song.id)).catch(showError),
        },
        {
          label: 'Export as ChordPro',
          icon: 'file-export-outline',
          description: 'A file that other chart apps can open',
          onPress: () => exportFile().catch(showError),
        },
      ]}
      onClose={onClose}
    />
  );
}
