import type { TeamRole } from '../../model/types';

export const TEAM_ROLE_LABELS: Record<TeamRole, string> = {
  leader: 'Leader',
  member: 'Member',
};
