import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { useAppSelector } from '../../../store/hooks';
import type { DownloadProgress } from '../../../store/offline/selectors';
import { selectIsOffline } from '../../../store/sync/selectors';
import { Row, Secondary } from '../../../theme';

/** Says how many of a service's charts are stored. Renders nothing for an empty setlist. */
export function DownloadStatus({
  storedCount,
  totalCount,
}: DownloadProgress): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  if (totalCount === 0) {
    return null;
  }
  if (storedCount === totalCount) {
    return (
      <Row $gap={4}>
        <Icon name="check-circle" size={16} color="success" />
        <Secondary $color="success">Ready offline</Secondary>
      </Row>
    );
  }
  const color = isOffline ? 'warning' : 'textSecondary';
  return (
    <Row $gap={4}>
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'download'}
        size={16}
        color={color}
      />
      <Secondary $color={color}>
        {storedCount} of {totalCount} saved
      </Secondary>
    </Row>
  );
}
