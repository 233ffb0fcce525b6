import { getServiceAssignments } from './assignments';
import type { RsvpStatus, Service } from './types';

export type ReplyStatus = RsvpStatus | 'unanswered';

export function getReply(
  service: Service,
  userId: string | undefined,
): ReplyStatus {
  return (
    service.rsvps.find(rsvp => rsvp.userId === userId)?.status ?? 'unanswered'
  );
}

/** Counts the assigned users by reply. The reply of a user who is no longer assigned is ignored. */
export function countReplies(service: Service): Record<ReplyStatus, number> {
  const counts = { accepted: 0, declined: 0, unanswered: 0 };
  const userIds = new Set(
    getServiceAssignments(service).map(({ userId }) => userId),
  );
  for (const userId of userIds) {
    counts[getReply(service, userId)] += 1;
  }
  return counts;
}
