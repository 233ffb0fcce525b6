import { formatOwnRoles, getServiceAssignments } from './assignments';
import { addLocalDays, formatTime, getLocalDate, toInstant } from './dates';
import { getReply } from './replies';
import type { Service } from './types';

/** The local time, on the day before a service, at which its reminder fires. */
const REMINDER_TIME = '18:00';

export interface ServiceReminder {
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
}

/** Returns null unless `userId` is expected to play in `service`. */
export function getServiceReminder(
  service: Service,
  userId: string,
  timeZone: string,
): ServiceReminder | null {
  const ownRoles = formatOwnRoles(getServiceAssignments(service), userId);
  const hasDeclined = getReply(service, userId) === 'declined';
  if (service.status !== 'published' || !ownRoles || hasDeclined) {
    return null;
  }
  const dayBefore = addLocalDays(getLocalDate(service.startsAt, timeZone), -1);
  return {
    title: `Tomorrow: ${service.title}`,
    body: `${formatTime(service.startsAt, timeZone)} · ${ownRoles}`,
    fireAt: Date.parse(toInstant(dayBefore, REMINDER_TIME, timeZone)),
  };
}
