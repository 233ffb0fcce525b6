import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getValues } from '../../model/byId';
import { sortByText } from '../../model/text';
import type { ById, Member, Team } from '../../model/types';
import { selectTables } from '../cache/selectors';
import type { RootState } from '../types';

export const selectTeams = createSelector(
  [(state: RootState) => state.cache],
  (cache): Team[] =>
    sortByText(
      getValues(cache).flatMap(tables => getValues(tables.teams)),
      team => team.name,
    ),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export const selectActiveTeam = (state: RootState): Team | null =>
  selectTables(state).teams[state.session.activeTeamId ?? ''] ?? null;

export const selectTimeZone = (state: RootState): string =>
  selectActiveTeam(state)?.timeZone ?? 'UTC';

export const selectMembersById = (state: RootState): ById<Member> =>
  selectTables(state).members;

export const selectMembers = createSelector(
  [selectMembersById],
  (membersById): Member[] =>
    sortByText(getValues(membersById), member => member.displayName),
);

export const selectMemberName = (
  state: RootState,
  userId: string | null,
): string =>
  selectMembersById(state)[userId ?? '']?.displayName ?? 'former member';
