import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { useAppSelector } from '../../store/hooks';
import { selectSyncState } from '../../store/sync/selectors';

const BADGES = {
  pending: { label: 'Waiting to send', tone: 'warning' },
  conflict: { label: 'Needs your choice', tone: 'warning' },
  refused: { label: 'Not saved', tone: 'error' },
} as const;

/** Marks a list row whose record has an edit that the server does not have. Place it in a `Row`. */
export function SyncMark({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const syncState = useAppSelector(state => selectSyncState(state, recordId));
  return syncState === 'synced' ? null : <Badge {...BADGES[syncState]} />;
}
