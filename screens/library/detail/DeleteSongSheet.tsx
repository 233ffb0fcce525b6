import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShowToast } from '../../../components/toast/ToastProvider';
import type { SongSummary } from '../../../model/types';
import { useAppDispatch } from '../../../store/hooks';
import { deleteSong } from '../../../store/songs/thunks';
import { ConfirmActionSheet } from '../../shared/ConfirmActionSheet';

type Props = { song: SongSummary; onClose: () => void };

export function DeleteSongSheet({ song, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  async function deleteAndGoBack(): Promise<void> {
    await dispatch(deleteSong(song.id));
    showToast({ message: `Deleted “${song.title}”` });
    navigation.goBack();
  }

  return (
    <ConfirmActionSheet
      title="Delete this song?"
      message={`“${song.title}” will be removed from the library for the whole team.`}
      confirmLabel="Delete song"
      isDestructive
      onConfirm={deleteAndGoBack}
      onClose={onClose}
    />
  );
}
