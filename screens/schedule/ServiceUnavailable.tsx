import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../store/hooks';
import {
  selectFirstSyncStatus,
  selectIsOffline,
} from '../../store/sync/selectors';
import { useRefresh } from '../../store/sync/useRefresh';
import { AppScreen } from '../common/AppScreen';

/** The screen of a service that is not on the device. */
export function ServiceUnavailable(): ReactElement {
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const isFirstSyncRunning =
    useAppSelector(selectFirstSyncStatus) === 'loading';
  const { isRefreshing, refresh } = useRefresh();
  return (
    <AppScreen header={<Header onBack={navigation.goBack} />}>
      <ScrollContent>
        {isFirstSyncRunning ? (
          <Skeleton label="Loading service" />
        ) : (
          <EmptyState
            icon={isOffline ? 'cloud-off-outline' : 'calendar-remove-outline'}
            title={isOffline ? 'Not available offline' : 'Service not found'}
            message={
              isOffline
                ? "This service isn't on this device. Connect and try again."
                : 'A leader may have deleted it.'
            }
          >
            <Button label="Try again" isBusy={isRefreshing} onPress={refresh} />
            <Button
              label="Go back"
              variant="neutral"
              onPress={navigation.goBack}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </AppScreen>
  );
}
