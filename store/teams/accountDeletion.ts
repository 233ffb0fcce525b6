import { createSelector } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
import { isLastLeader } from '../../model/permissions';
import { selectUser } from '../session/selectors';
import type { RootState } from '../types';
import { selectTeams } from './selectors';

export interface AccountDeletionImpact {
  /** Teams with other members and no other leader, which block the deletion. */
  blockingTeamNames: string[];
  /** Teams with no other member, which are deleted with the account. */
  deletedTeamNames: string[];
}

export const selectAccountDeletionImpact = createSelector(
  [(state: RootState) => state.cache, selectTeams, selectUser],
  (cache, teams, user): AccountDeletionImpact => {
    const impact: AccountDeletionImpact = {
      blockingTeamNames: [],
      deletedTeamNames: [],
    };
    for (const team of teams) {
      const members = getValues(cache[team.id]?.members ?? {});
      if (members.length === 1) {
        impact.deletedTeamNames.push(team.name);
      } else if (user && isLastLeader(members, user.id)) {
        impact.blockingTeamNames.push(team.name);
      }
    }
    return impact;
  },
);
