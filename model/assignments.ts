import { formatRoles } from './roles';
import type { Assignment, ById, Member, Role, Service } from './types';

/** Returns the assignments of the band and of every row, with repeats. */
export function getServiceAssignments(service: Service): Assignment[] {
  return [
    ...service.bandAssignments,
    ...service.items.flatMap(item => item.assignments),
  ];
}

export function getUserRoles(
  assignments: readonly Assignment[],
  userId: string | undefined,
): Role[] {
  return assignments
    .filter(assignment => assignment.userId === userId)
    .map(({ role }) => role);
}

export function isAssigned(
  service: Service,
  userId: string | undefined,
): boolean {
  return getServiceAssignments(service).some(
    assignment => assignment.userId === userId,
  );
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
function subtractAssignments(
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

/** Applies the difference between `before` and `after` to `assignments`, and keeps the rest. */
export function applyAssignmentChange(
  assignments: readonly Assignment[],
  before: readonly Assignment[],
  after: readonly Assignment[],
): Assignment[] {
  const kept = subtractAssignments(
    assignments,
    subtractAssignments(before, after),
  );
  const added = subtractAssignments(after, before);
  return [...kept, ...subtractAssignments(added, kept)];
}

/** Orders `members` for `role`: those in `assignments`, then those who play it, then the rest. */
export function sortCandidates(
  members: readonly Member[],
  role: Role,
  assignments: readonly Assignment[],
): Member[] {
  const getRank = ({ userId, instruments }: Member): number => {
    if (hasAssignment(assignments, { userId, role })) {
      return 0;
    }
    return instruments.includes(role) ? 1 : 2;
  };
  return [...members].sort((left, right) => getRank(left) - getRank(right));
}

export function isSameAssignments(
  left: readonly Assignment[],
  right: readonly Assignment[],
): boolean {
  return (
    left.length === right.length &&
    subtractAssignments(left, right).length === 0
  );
}
