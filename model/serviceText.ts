import { getAssignedMembers } from './assignments';
import { getValues } from './byId';
import { DAY_MS, formatInTimeZone, getLocalDate } from './dates';
import { formatCount } from './formatCount';
import { getFirstName } from './names';
import type { Assignment, ById, Member, Service, SongSummary } from './types';

function isInCurrentYear(
  startsAt: string,
  timeZone: string,
  today: string,
): boolean {
  return getLocalDate(startsAt, timeZone).slice(0, 4) === today.slice(0, 4);
}

export function formatServiceMonth(
  startsAt: string,
  timeZone: string,
  today: string,
): string {
  const pattern = isInCurrentYear(startsAt, timeZone, today)
    ? 'MMMM'
    : 'MMMM yyyy';
  return formatInTimeZone(startsAt, timeZone, pattern);
}

export function formatLastServed(
  startsAt: string,
  timeZone: string,
  today: string,
): string {
  const pattern = isInCurrentYear(startsAt, timeZone, today)
    ? 'MMM d'
    : 'MMM d, yyyy';
  return `Last served ${formatInTimeZone(startsAt, timeZone, pattern)}`;
}

/** Returns "Sun, Jan 17 · 10:00 AM", with the year when it is not that of `today`. */
export function formatServiceStart(
  startsAt: string,
  timeZone: string,
  today: string,
): string {
  const datePattern = isInCurrentYear(startsAt, timeZone, today)
    ? 'EEE, MMM d'
    : 'EEE, MMM d, yyyy';
  return formatInTimeZone(startsAt, timeZone, `${datePattern} · h:mm a`);
}

/** Names the distance from `today` to the later `localDate`, both "yyyy-MM-dd". */
export function formatDaysUntil(localDate: string, today: string): string {
  const dayCount = (Date.parse(localDate) - Date.parse(today)) / DAY_MS;
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

export function formatSongCount({ items }: Service): string {
  return items.length > 0 ? formatCount(items.length, 'song') : 'No songs yet';
}

export function getSongTitle(song: SongSummary | undefined): string {
  return song?.title ?? 'Deleted song';
}

/** Returns the first name of `member`, or the full name when a teammate shares it. */
function getShortName(member: Member, teamMembers: readonly Member[]): string {
  const firstName = getFirstName(member.displayName);
  const isShared = teamMembers.some(
    other =>
      other !== member &&
      other.displayName.startsWith(firstName) &&
      getFirstName(other.displayName) === firstName,
  );
  return isShared ? member.displayName : firstName;
}

/** Returns "Daniel leads · Ruth, Joel", leaving out `excludedUserId`. */
export function formatAssignedPeople(
  assignments: readonly Assignment[],
  membersById: ById<Member>,
  excludedUserId?: string,
): string {
  const others = assignments.filter(({ userId }) => userId !== excludedUserId);
  const leads = getAssignedMembers(
    others.filter(({ role }) => role === 'lead'),
    membersById,
  );
  const players = getAssignedMembers(others, membersById).filter(
    member => !leads.includes(member),
  );
  const teamMembers = getValues(membersById);
  const listNames = (members: Member[]): string =>
    members.map(member => getShortName(member, teamMembers)).join(', ');
  const leadText =
    leads.length > 0
      ? `${listNames(leads)} ${leads.length === 1 ? 'leads' : 'lead'}`
      : '';
  return [leadText, listNames(players)].filter(Boolean).join(' · ');
}

export type ServiceContext = {
  timeZone: string;
  songsById: ById<SongSummary>;
  membersById: ById<Member>;
};

/** Returns the service as plain text for a message. */
export function formatSetlistText(
  service: Service,
  { timeZone, songsById, membersById }: ServiceContext,
): string {
  const heading = [
    service.status === 'cancelled'
      ? `Cancelled: ${service.title}`
      : service.title,
    formatInTimeZone(service.startsAt, timeZone, 'EEEE, MMMM d · h:mm a'),
  ];
  const rows = service.items.map((item, index) =>
    [
      `${index + 1}. ${getSongTitle(songsById[item.songId])} (${item.key})`,
      formatAssignedPeople(item.assignments, membersById),
      item.notes,
    ]
      .filter(Boolean)
      .join('\n   '),
  );
  return [heading.join('\n'), rows.join('\n'), service.notes]
    .filter(Boolean)
    .join('\n\n');
}
