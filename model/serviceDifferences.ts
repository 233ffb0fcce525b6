import { getUserRoles } from './assignments';
import { formatInTimeZone } from './dates';
import { diffList, diffText, type Difference } from './differences';
import { formatRoles } from './roles';
import { getSongTitle, type ServiceContext } from './serviceText';
import type { Assignment, Service, SetlistItem } from './types';

/** Returns one "Name: Roles" line for each assigned person. */
function listAssignments(
  assignments: Assignment[],
  { membersById }: ServiceContext,
): string[] {
  const userIds = new Set(assignments.map(({ userId }) => userId));
  return [...userIds]
    .map(userId => {
      const name = membersById[userId]?.displayName ?? 'Former member';
      return `${name}: ${formatRoles(getUserRoles(assignments, userId))}`;
    })
    .sort();
}

function diffItems(
  left: SetlistItem,
  right: SetlistItem,
  context: ServiceContext,
): Difference[] {
  const title = getSongTitle(context.songsById[left.songId]);
  return [
    ...diffText(`${title} · Key`, left.key, right.key),
    ...diffText(`${title} · Note`, left.notes ?? '', right.notes ?? ''),
    ...diffText(
      `${title} · Section order`,
      left.sectionOrder?.join(', ') ?? '',
      right.sectionOrder?.join(', ') ?? '',
    ),
    ...diffList(
      `${title} · People`,
      listAssignments(left.assignments, context),
      listAssignments(right.assignments, context),
    ),
  ];
}

/** Compares the fields that a save writes; rows are matched by id. */
export function diffServices(
  left: Service,
  right: Service,
  context: ServiceContext,
): Difference[] {
  const formatStart = ({ startsAt }: Service): string =>
    formatInTimeZone(startsAt, context.timeZone, 'EEE, MMM d, yyyy · h:mm a');
  const findItem = ({ items }: Service, id: string): SetlistItem | undefined =>
    items.find(item => item.id === id);
  // A row that only one side has is compared nowhere else, so it shows its key here.
  const listRows = (service: Service, other: Service): string[] =>
    service.items.map(({ id, songId, key }) => {
      const title = getSongTitle(context.songsById[songId]);
      return findItem(other, id) ? title : `${title} (${key})`;
    });

  return [
    ...diffText('Title', left.title, right.title),
    ...diffText('Date and time', formatStart(left), formatStart(right)),
    ...diffText('Notes', left.notes ?? '', right.notes ?? ''),
    ...diffList('Setlist', listRows(left, right), listRows(right, left)),
    ...diffList(
      'Band',
      listAssignments(left.bandAssignments, context),
      listAssignments(right.bandAssignments, context),
    ),
    ...left.items.flatMap(leftItem => {
      const rightItem = findItem(right, leftItem.id);
      return rightItem ? diffItems(leftItem, rightItem, context) : [];
    }),
  ];
}
