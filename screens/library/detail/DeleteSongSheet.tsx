import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { describeUpcomingUse } from '../../../model/services';
import type { SongSummary } from '../../../model/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUpcomingUseCount } from '../../../store/services/selectors';
import { deleteSong } from '../../../store/songs/thunks';
import { ConfirmActionSheet } from '../../common/ConfirmActionSheet';
import { NoticeSheet } from '../../common/NoticeSheet';

type Props = { song: SongSummary; onClose: () => void };

export function DeleteSongSheet({ song, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const upcomingUseCount = useAppSelector(state =>
    selectUpcomingUseCount(state, song.id),
  );

  async function deleteAndGoBack(): Promise<void> {
    await dispatch(deleteSong(song.id));
    showToast({ message: `Deleted “${song.title}”` });
    navigation.goBack();
  }

  if (upcomingUseCount > 0) {
    return (
      <NoticeSheet
        title={describeUpcomingUse(upcomingUseCount)}
        message={`To delete “${song.title}”, first take it off every upcoming setlist.`}
        onClose={onClose}
      />
    );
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
