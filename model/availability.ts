import { getServiceAssignments } from './assignments';
import { formatInTimeZone } from './dates';
import { getReply } from './replies';
import { getStartTime } from './services';
import type { AwayPeriod, ById, DateRange, Service } from './types';

export function findAwayPeriod(
  periods: readonly AwayPeriod[] | undefined,
  localDate: string,
): AwayPeriod | undefined {
  return periods?.find(
    ({ startDate, endDate }) => startDate <= localDate && localDate <= endDate,
  );
}

/** Returns "Jan 15", "Jan 15–18", "Jan 30 – Feb 2", or both dates with their years. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const format = (localDate: string, pattern: string): string =>
    formatInTimeZone(localDate, 'UTC', pattern);
  if (startDate === endDate) {
    return format(startDate, 'MMM d');
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${format(startDate, 'MMM d')}–${format(endDate, 'd')}`;
  }
  const pattern =
    startDate.slice(0, 4) === endDate.slice(0, 4) ? 'MMM d' : 'MMM d, yyyy';
  return `${format(startDate, pattern)} – ${format(endDate, pattern)}`;
}

/**
 * Returns the start of each user's latest published service before `endTime`
 * that they were assigned to and did not decline. `services` is sorted by start.
 */
export function getLastServedByUserId(
  services: readonly Service[],
  endTime: number,
): ById<string> {
  const lastServed: Record<string, string> = {};
  for (const service of services) {
    if (service.status === 'published' && getStartTime(service) < endTime) {
      for (const { userId } of getServiceAssignments(service)) {
        if (getReply(service, userId) !== 'declined') {
          lastServed[userId] = service.startsAt;
        }
      }
    }
  }
  return lastServed;
}
