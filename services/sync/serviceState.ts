import { getValues } from '../../model/byId';
import type { ById, Service } from '../../model/types';
import type { Mutation } from './mutations';

function getContentJson(service: Service): string {
  const { status, rsvps, version, updatedAt, updatedBy, ...content } = service;
  return JSON.stringify(content);
}

/** Returns whether two server versions differ in nothing that a save writes. */
export function hasSameContent(left: Service, right: Service): boolean {
  return getContentJson(left) === getContentJson(right);
}

/**
 * Returns `services` with their current status and replies. A queued save holds
 * those of its own time, and the reply of `userId` may still be queued.
 */
export function applyServiceState(
  services: ById<Service>,
  serverServices: ById<Service>,
  mutationsByRecord: ById<Mutation[]>,
  userId: string,
): ById<Service> {
  const queues = getValues(mutationsByRecord);
  const changedServices: Record<string, Service> = {};

  for (const [{ record }] of queues) {
    const service = services[record.id];
    const serverService = serverServices[record.id];
    if (service && serverService && service !== serverService) {
      const { status, rsvps } = serverService;
      changedServices[service.id] = { ...service, status, rsvps };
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
