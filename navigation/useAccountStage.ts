import type { RootState } from '../store';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus, selectUser } from '../store/session/selectors';
import { selectActiveTeam } from '../store/teams/selectors';

type AccountStage = 'signedOut' | 'needsName' | 'needsTeam' | 'hasTeam';

function selectAccountStage(state: RootState): AccountStage {
  if (selectSessionStatus(state) !== 'signedIn') {
    return 'signedOut';
  }
  if (!selectUser(state)?.displayName) {
    return 'needsName';
  }
  return selectActiveTeam(state) ? 'hasTeam' : 'needsTeam';
}

/** The step between Sign in and Home that the user has reached. */
export function useAccountStage(): AccountStage {
  return useAppSelector(selectAccountStage);
}
