import type { AwayPeriod, Schemas } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import { type RouteContext, type Routes, throwNotFound } from './http';

export function createAwayRoutes(db: FakeDatabase): Routes {
  return {
    'PUT /away-periods/:id': ({
      user,
      ids: [id],
      body,
    }: RouteContext<Schemas['SaveAwayPeriodRequest']>): AwayPeriod => {
      db.checkVersion('awayPeriods', id, body.version);
      const period = { ...body, id, userId: user.id };
      return db.putRecord('awayPeriods', body.teamId, period);
    },

    'DELETE /away-periods/:id': ({ ids: [id], query }) => {
      if (!db.deletedIds.has(id)) {
        const period = db.records.awayPeriods.get(id) ?? throwNotFound();
        db.checkVersion('awayPeriods', id, Number(query.version));
        db.deleteRecord('awayPeriods', period.teamId, id);
      }
    },
  };
}
