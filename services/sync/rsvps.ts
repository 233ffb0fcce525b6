import { getValues } from '../../model/byId';
import type { ById, Service } from '../../model/types';
import type { Mutation } from './mutations';

/**
 * Returns `services` with current replies. A queued edit of a service holds the
 * replies of its own time, and the reply of `userId` may still be queued.
 */
export function applyRsvps(
  services: ById<Service>,
  serverServices: ById<Service>,
  mutationsByRecord: ById<Mutation[]>,
  userId: string,
): ById<Service> {
  const queues = getValues(mutationsByRecord);
  const changedServices: Record<string, Service> = {};

  for (const [{ record }] of queues) {
    const service = services[record.id];
    const rsvps = serverServices[record.id]?.rsvps;
    if (service && rsvps && service.rsvps !== rsvps) {
      changedServices[service.id] = { ...service, rsvps };
    }
  }

  for (const mutations of queues) {
    const { collection, record, failure } = mutations[mutations.length - 1];
    if (collection !== 'rsvps' || failure) {
      continue;
    }
    const { serviceId, status } = record;
    const service = changedServices[serviceId] ?? services[serviceId];
    if (service) {
      const otherRsvps = service.rsvps.filter(rsvp => rsvp.userId !== userId);
      const rsvps = [...otherRsvps, { userId, status }];
      changedServices[serviceId] = { ...service, rsvps };
    }
  }

  const hasChanges = Object.keys(changedServices).length > 0;
  return hasChanges ? { ...services, ...changedServices } : services;
}
