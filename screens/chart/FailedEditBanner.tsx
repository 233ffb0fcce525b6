import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSyncState } from '../../store/sync/selectors';
import { SyncBanner } from '../common/SyncBanner';

/** Warns that this device shows its own rejected edit, which may differ from what the band plays. */
export function FailedEditBanner({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const syncState = useAppSelector(state => selectSyncState(state, recordId));
  const hasFailed = syncState === 'conflict' || syncState === 'refused';
  return hasFailed ? <SyncBanner recordId={recordId} /> : null;
}
