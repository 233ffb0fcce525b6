import { hasAssignment } from './assignments';
import { addLocalDays, DAY_MS, getLocalTime, toInstant } from './dates';
import type { Assignment, Service, ServiceFields } from './types';

export const MAX_WEEK_COUNT = 12;
const DAYS_PER_WEEK = 7;

export type DuplicateOptions = {
  /** "yyyy-MM-dd" in the team's time zone. */
  firstDate: string;
  weekCount: number;
  hasSongs: boolean;
  hasBand: boolean;
};

/** Returns the first date after both `localDate` and `today` on the weekday of `localDate`. */
export function getNextWeeklyDate(localDate: string, today: string): string {
  const elapsedDayCount = Math.max(
    0,
    (Date.parse(today) - Date.parse(localDate)) / DAY_MS,
  );
  const weekCount = Math.floor(elapsedDayCount / DAYS_PER_WEEK) + 1;
  return addLocalDays(localDate, weekCount * DAYS_PER_WEEK);
}

/** Returns the band of `service`; without one, the assignments that all of its rows share. */
function getBand({ bandAssignments, items }: Service): Assignment[] {
  if (bandAssignments.length > 0 || items.length === 0) {
    return bandAssignments;
  }
  return items[0].assignments.filter(assignment =>
    items.every(item => hasAssignment(item.assignments, assignment)),
  );
}

/** Returns one copy a week, each at the local start time of `service`. The rows keep their ids. */
export function buildDuplicates(
  service: Service,
  { firstDate, weekCount, hasSongs, hasBand }: DuplicateOptions,
  timeZone: string,
): ServiceFields[] {
  const localTime = getLocalTime(service.startsAt, timeZone);
  const items = hasSongs ? service.items : [];
  const band = hasSongs ? service.bandAssignments : getBand(service);
  return Array.from({ length: weekCount }, (_, weekIndex) => ({
    title: service.title,
    notes: service.notes,
    startsAt: toInstant(
      addLocalDays(firstDate, weekIndex * DAYS_PER_WEEK),
      localTime,
      timeZone,
    ),
    items: hasBand ? items : items.map(item => ({ ...item, assignments: [] })),
    bandAssignments: hasBand ? band : [],
  }));
}
