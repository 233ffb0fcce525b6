import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { useAppSelector } from '../../../store/hooks';
import { selectFirstSyncStatus } from '../../../store/sync/selectors';
import { useRefresh } from '../../../store/sync/useRefresh';

type Props = { onAddSong: () => void; importButton?: ReactElement };

/** What the Library shows with no song on the device: loading, a failed first sync, or an empty team. */
export function EmptyLibrary({ onAddSong, importButton }: Props): ReactElement {
  const firstSyncStatus = useAppSelector(selectFirstSyncStatus);
  const { isRefreshing, refresh } = useRefresh();

  switch (firstSyncStatus) {
    case 'loading':
      return <Skeleton label="Loading songs" />;
    case 'failed':
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="Couldn't load your songs"
          message="Check your connection. Once they load, they stay on this device."
        >
          <Button label="Try again" isBusy={isRefreshing} onPress={refresh} />
        </EmptyState>
      );
    case 'done':
      return (
        <EmptyState
          icon="music-box-multiple-outline"
          title="Your team's library is empty — add your first song"
          message="Type it, paste it or import it, and everyone can play it in any key."
        >
          <Button label="Add a song" variant="filled" onPress={onAddSong} />
          {importButton}
        </EmptyState>
      );
  }
}
