import type { Member, Schemas, Team, TeamRole } from '../../model/types';
import type { ApiClient } from './ApiClient';

export type TeamFields = Schemas['UpdateTeamRequest'];
export type SyncPage = Schemas['SyncPage'];

/** `token` authenticates the request before its session has started. */
export function listTeams(api: ApiClient, token?: string): Promise<Team[]> {
  return api.request({
    url: '/teams',
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    expectedProperty: 'length',
  });
}

export function createTeam(
  api: ApiClient,
  data: Schemas['CreateTeamRequest'],
): Promise<Team> {
  return api.request({
    method: 'POST',
    url: '/teams',
    data,
    expectedProperty: 'timeZone',
  });
}

export function joinTeam(api: ApiClient, code: string): Promise<Team> {
  const data: Schemas['JoinTeamRequest'] = { code };
  return api.request({
    method: 'POST',
    url: '/teams/join',
    data,
    expectedProperty: 'timeZone',
  });
}

export function getSyncPage(
  api: ApiClient,
  teamId: string,
  cursor: string | undefined,
): Promise<SyncPage> {
  return api.request({
    url: `/teams/${teamId}/sync`,
    params: { since: cursor },
    expectedProperty: 'cursor',
  });
}

export function updateTeam(
  api: ApiClient,
  teamId: string,
  data: TeamFields,
): Promise<Team> {
  return api.request({
    method: 'PATCH',
    url: `/teams/${teamId}`,
    data,
    expectedProperty: 'timeZone',
  });
}

export function regenerateInviteCode(
  api: ApiClient,
  teamId: string,
): Promise<Team> {
  return api.request({
    method: 'POST',
    url: `/teams/${teamId}/invite-code`,
    expectedProperty: 'inviteCode',
  });
}

export function setMemberRole(
  api: ApiClient,
  teamId: string,
  userId: string,
  role: TeamRole,
): Promise<Member> {
  return api.request({
    method: 'PATCH',
    url: `/teams/${teamId}/members/${userId}`,
    data: { role },
    expectedProperty: 'role',
  });
}

export function removeMember(
  api: ApiClient,
  teamId: string,
  userId: string,
): Promise<void> {
  return api.request({
    method: 'DELETE',
    url: `/teams/${teamId}/members/${userId}`,
  });
}
