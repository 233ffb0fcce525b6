import { formatCount } from './formatCount';
import type { Service } from './types';

export function getStartTime(service: Service): number {
  return Date.parse(service.startsAt);
}

export function sortServices(services: readonly Service[]): Service[] {
  return services
    .map(service => ({ service, startTime: getStartTime(service) }))
    .sort((left, right) => left.startTime - right.startTime)
    .map(({ service }) => service);
}

/** Returns the ids of the songs in `services`, each once, in setlist order. */
export function getSongIds(services: readonly Service[]): string[] {
  const songIds = services.flatMap(({ items }) =>
    items.map(item => item.songId),
  );
  return [...new Set(songIds)];
}

export function describeUpcomingUse(serviceCount: number): string {
  return `Used in ${formatCount(serviceCount, 'upcoming service')}`;
}
