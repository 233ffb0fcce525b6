import { formatRoles } from './roles';
import type { Assignment, ById, Member, Role, Service } from './types';

/** Returns every assignment of `service`; one that holds for several songs repeats. */
export function getServiceAssignments(service: Service): Assignment[] {
  return service.items.flatMap(item => item.assignments);
}

export function getUserRoles(
  assignments: readonly Assignment[],
  userId: string | undefined,
): Role[] {
  return assignments
    .filter(assignment => assignment.userId === userId)
    .map(({ role }) => role);
}

/** Returns the assigned members in `assignments` order, each once, without those who left the team. */
export function getAssignedMembers(
  assignments: readonly Assignment[],
  membersById: ById<Member>,
): Member[] {
  const userIds = new Set(assignments.map(({ userId }) => userId));
  return [...userIds].flatMap(userId => membersById[userId] ?? []);
}

/** Returns "You: Keys, Lead vocal", or null when `userId` has no role. */
export function formatOwnRoles(
  assignments: readonly Assignment[],
  userId: string | undefined,
): string | null {
  const roles = getUserRoles(assignments, userId);
  return roles.length > 0 ? `You: ${formatRoles(roles)}` : null;
}

export function hasAssignment(
  assignments: readonly Assignment[],
  { userId, role }: Assignment,
): boolean {
  return assignments.some(
    other => other.userId === userId && other.role === role,
  );
}

/** Returns the elements of `assignments` that are not in `excluded`. */
export function subtractAssignments(
  assignments: readonly Assignment[],
  excluded: readonly Assignment[],
): Assignment[] {
  return assignments.filter(assignment => !hasAssignment(excluded, assignment));
}

export function toggleAssignment(
  assignments: readonly Assignment[],
  assignment: Assignment,
): Assignment[] {
  return hasAssignment(assignments, assignment)
    ? subtractAssignments(assignments, [assignment])
    : [...assignments, assignment];
}
