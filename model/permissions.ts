import type { Member, Team } from './types';

function isLeader(team: Team | null): boolean {
  return team?.role === 'leader';
}

export const canDeleteSongs = isLeader;
export const canManageServices = isLeader;
export const canManageTeam = isLeader;
export const canSeeTeamAwayPeriods = isLeader;

export function isLastLeader(
  members: readonly Member[],
  userId: string,
): boolean {
  const leaders = members.filter(member => member.role === 'leader');
  return leaders.length === 1 && leaders[0].userId === userId;
}
