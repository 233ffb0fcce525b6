import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { useAppSelector } from '../../../store/hooks';
import { selectCanManageServices } from '../../../store/schedule/selectors';
import { selectIsCachePartial } from '../../../store/session/selectors';
import { selectFirstSyncStatus } from '../../../store/sync/selectors';
import { useRefresh } from '../../../store/sync/useRefresh';
import { InviteButton } from '../../teams/InviteButton';

/** What Home shows with no service to list: loading, a failed first sync, or an empty tab. */
export function EmptySchedule({ isPast }: { isPast: boolean }): ReactElement {
  const navigation = useNavigation();
  const firstSyncStatus = useAppSelector(selectFirstSyncStatus);
  const isCachePartial = useAppSelector(selectIsCachePartial);
  const canManage = useAppSelector(selectCanManageServices);
  const { isRefreshing, refresh } = useRefresh();

  if (isCachePartial || firstSyncStatus === 'loading') {
    return <Skeleton label="Loading services" />;
  }
  if (firstSyncStatus === 'failed') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Couldn't load your services"
        message="Check your connection. Once they load, they stay on this device."
      >
        <Button label="Try again" isBusy={isRefreshing} onPress={refresh} />
      </EmptyState>
    );
  }
  if (isPast) {
    return (
      <EmptyState
        icon="history"
        title="No past services"
        message="A service moves here when its day is over, with its songs and keys."
      />
    );
  }
  if (!canManage) {
    return (
      <EmptyState
        icon="calendar-blank"
        title="No services scheduled"
        message="When your leader plans a service, it shows up here."
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank"
      title="No services scheduled"
      message="Plan one, pick the songs and their keys, then publish it to the team."
    >
      <Button
        label="Plan a service"
        variant="filled"
        onPress={() => navigation.navigate('ServiceEditor', {})}
      />
      <InviteButton />
    </EmptyState>
  );
}
