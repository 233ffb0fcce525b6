import type { Member, Schemas, Team, User } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import { HttpError, type RouteContext, type Routes } from './http';

const REGENERATED_INVITE_CODE = 'NEWK7M2X';

export function createTeamRoutes(db: FakeDatabase): Routes {
  function updateTeam(teamId: string, user: User, fields: object): Team {
    db.requireLeader(teamId, user.id);
    db.addTeam({ ...db.teams.get(teamId), ...fields });
    return db.getTeam(teamId, user.id);
  }

  return {
    'GET /teams': ({ user }): Team[] => db.listTeams(user.id),

    'POST /teams': ({
      user,
      body,
    }: RouteContext<Schemas['CreateTeamRequest']>): Team => {
      const team = db.addTeam(body);
      db.putMember(team.id, user.id, 'leader');
      return db.getTeam(team.id, user.id);
    },

    'PATCH /teams/:id': ({
      user,
      ids: [teamId],
      body,
    }: RouteContext<Schemas['UpdateTeamRequest']>): Team =>
      updateTeam(teamId, user, body),

    'POST /teams/:id/invite-code': ({ user, ids: [teamId] }): Team =>
      updateTeam(teamId, user, { inviteCode: REGENERATED_INVITE_CODE }),

    'PATCH /teams/:id/members/:id': ({
      user,
      ids: [teamId, userId],
      body,
    }: RouteContext<Pick<Member, 'role'>>) => {
      db.requireLeader(teamId, user.id);
      db.requireOtherLeader(teamId, userId);
      db.putMember(teamId, userId, body.role);
      return db.findMember(teamId, userId);
    },

    'DELETE /teams/:id/members/:id': ({ user, ids: [teamId, userId] }) => {
      if (userId !== user.id) {
        updateTeam(teamId, user, { inviteCode: REGENERATED_INVITE_CODE });
      }
      db.requireOtherLeader(teamId, userId);
      db.removeMember(teamId, userId);
    },

    'POST /teams/join': ({
      user,
      body,
    }: RouteContext<Schemas['JoinTeamRequest']>): Team => {
      const code = body.code.replace(/\s/g, '').toUpperCase();
      const team = [...db.teams.values()].find(row => row.inviteCode === code);
      if (!team) {
        throw new HttpError(404, 'invalid_invite_code', 'Code not valid');
      }
      if (!db.findMembership(team.id, user.id)) {
        db.putMember(team.id, user.id);
      }
      return db.getTeam(team.id, user.id);
    },
  };
}
