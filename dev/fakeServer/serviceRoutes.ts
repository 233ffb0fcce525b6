import type { Schemas, Service, User } from '../../model/types';
import type { FakeDatabase } from './FakeDatabase';
import {
  HttpError,
  type RouteContext,
  type Routes,
  throwNotFound,
} from './http';

export function createServiceRoutes(db: FakeDatabase): Routes {
  function getEditableService(
    id: string,
    version: number,
    user: User,
  ): Service {
    db.checkVersion('services', id, version);
    const service = db.records.services.get(id) ?? throwNotFound();
    db.requireLeader(service.teamId, user.id);
    return service;
  }

  function createStatusRoute(status: Service['status']): Routes[string] {
    return ({ user, ids: [id], body }: RouteContext<{ version: number }>) => {
      const service = getEditableService(id, body.version, user);
      if (service.status === 'draft' && status === 'cancelled') {
        const message = "A draft can't be cancelled. Delete it instead.";
        throw new HttpError(409, 'service_not_published', message);
      }
      return db.putRecord('services', service.teamId, { ...service, status });
    };
  }

  return {
    'PUT /services/:id': ({
      user,
      ids: [id],
      body,
    }: RouteContext<Service & Schemas['SaveServiceRequest']>): Service => {
      db.requireLeader(body.teamId, user.id);
      db.checkVersion('services', id, body.version);
      if (body.items.some(item => !db.records.songs.has(item.songId))) {
        const message = 'A song in this setlist is no longer in the library.';
        throw new HttpError(400, 'validation_failed', message);
      }
      return db.putRecord('services', body.teamId, {
        ...body,
        id,
        status: db.records.services.get(id)?.status ?? 'draft',
        rsvps: db.records.services.get(id)?.rsvps ?? [],
        updatedAt: new Date().toISOString(),
        updatedBy: user.id,
      });
    },

    'DELETE /services/:id': ({ user, ids: [id], query }) => {
      if (!db.deletedIds.has(id)) {
        const service = getEditableService(id, Number(query.version), user);
        db.deleteRecord('services', service.teamId, id);
      }
    },

    'PUT /services/:id/rsvp': ({
      user: { id: userId },
      ids: [id],
      body: { status },
    }: RouteContext<Schemas['SaveRsvpRequest']>): Service => {
      const service = db.records.services.get(id) ?? throwNotFound();
      const otherRsvps = service.rsvps.filter(rsvp => rsvp.userId !== userId);
      const rsvps = [...otherRsvps, { userId, status }];
      db.records.services.set(id, { ...service, rsvps });
      db.logChange({ teamId: service.teamId, collection: 'services', id });
      return { ...service, rsvps };
    },

    'POST /services/:id/publish': createStatusRoute('published'),
    'POST /services/:id/cancel': createStatusRoute('cancelled'),
  };
}
