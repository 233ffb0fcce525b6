import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import type { ChartStatus } from '../../store/songs/useChart';

type Props = {
  status: ChartStatus;
  onRetry?: () => void;
};

/** The body of a screen that needs a song's chart and does not have it. */
export function ChartUnavailable({ status, onRetry }: Props): ReactElement {
  const navigation = useNavigation();
  const retryButton = <Button label="Try again" onPress={onRetry} />;
  return (
    <ScrollContent>
      {status === 'downloading' && <Skeleton label="Loading chart" />}
      {status === 'offline' && (
        <EmptyState
          icon="cloud-off-outline"
          title="Not available offline"
          message="This chart hasn't been opened on this device yet. Connect once and it stays here."
        >
          {retryButton}
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't load this chart"
          message="Something went wrong on the way. Try again in a moment."
        >
          {retryButton}
        </EmptyState>
      )}
      {status === 'missing' && (
        <EmptyState
          icon="music-off"
          title="This song was deleted"
          message="It's no longer in your team's library."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
