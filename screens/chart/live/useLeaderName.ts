import { getFirstName } from '../../../model/names';
import { useAppSelector } from '../../../store/hooks';
import { selectMemberName } from '../../../store/teams/selectors';
import type { LiveSet } from './useLiveSet';

/** The first name of the other member who is leading, or null. */
export function useLeaderName({ leaderPosition }: LiveSet): string | null {
  return useAppSelector(
    state =>
      leaderPosition &&
      getFirstName(selectMemberName(state, leaderPosition.leaderId)),
  );
}
