import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../model/formatCount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectRevokedTeamName,
  selectRevokedUnsentCount,
} from '../../store/sync/selectors';
import { dismissRevocation } from '../../store/teams/thunks';
import { NoticeSheet } from './NoticeSheet';

/** Says why a team is gone. It waits for its screen's focus, so it never covers a chart. */
export function RevocationNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const teamName = useAppSelector(selectRevokedTeamName);
  const unsentCount = useAppSelector(selectRevokedUnsentCount);
  const loss =
    unsentCount > 0
      ? `, along with ${formatCount(unsentCount, 'unsent change')}`
      : '';
  if (!isFocused || teamName === null) {
    return null;
  }
  return (
    <NoticeSheet
      title={`You're no longer on ${teamName}`}
      message={`Its songs and services have been removed from this device${loss}. If that's a mistake, ask a leader for a new invite code.`}
      onClose={() => dispatch(dismissRevocation())}
    />
  );
}
