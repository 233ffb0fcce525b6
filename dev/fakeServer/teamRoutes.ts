import type { Schemas, Team } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import { HttpError, type RouteContext, type Routes } from './http';

export function createTeamRoutes(db: FakeDatabase): Routes {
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
