import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import type { useChart } from '../../store/songs/useChart';

type Props = {
  status: ReturnType<typeof useChart>['status'];
  onRetry: () => void;
};

/** Stands where the chart would be until it is on the device. */
export function ChartStatus({ status, onRetry }: Props): ReactElement {
  const retryButton = <Button label="Try again" onPress={onRetry} />;
  return (
    <ScrollContent>
      {status === 'downloading' && (
        <Skeleton label="Loading chart" rowCount={8} />
      )}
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
          message="Something went wrong on the way. Your other charts are not affected."
        >
          {retryButton}
        </EmptyState>
      )}
      {status === 'missing' && (
        <EmptyState
          icon="music-note-off-outline"
          title="This song was deleted"
          message="It is no longer in your team's library."
        />
      )}
    </ScrollContent>
  );
}
