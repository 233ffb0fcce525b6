import { TZDateMini, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { resolveTimeZone } from './resolveTimeZone';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** An ISO 8601 string, or milliseconds since the epoch. */
export type Instant = string | number;

function getOffsetMs(time: number, timeZone: string): number {
  return tzOffset(resolveTimeZone(timeZone), new Date(time)) * MINUTE_MS;
}

/** Returns the wall-clock time of `instant` as "yyyy-MM-ddTHH:mm". */
function getLocalDateTime(instant: Instant, timeZone: string): string {
  const time = new Date(instant).getTime();
  return new Date(time + getOffsetMs(time, timeZone))
    .toISOString()
    .slice(0, 16);
}

/** Formats `instant` in `timeZone` with the date-fns `pattern`. */
export function formatInTimeZone(
  instant: Instant,
  timeZone: string,
  pattern: string,
): string {
  return format(
    new TZDateMini(new Date(instant), resolveTimeZone(timeZone)),
    pattern,
  );
}

/** Returns the calendar date of `instant` as "yyyy-MM-dd". */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Returns the time of day of `instant` as "HH:mm". */
export function getLocalTime(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(11);
}

/** Returns the ISO instant of "yyyy-MM-dd" and "HH:mm" in `timeZone`. */
export function toInstant(
  localDate: string,
  localTime: string,
  timeZone: string,
): string {
  const [year, month, day] = localDate.split('-').map(Number);
  const [hours, minutes] = localTime.split(':').map(Number);
  const date = new TZDateMini(
    year,
    month - 1,
    day,
    hours,
    minutes,
    resolveTimeZone(timeZone),
  );
  return new Date(date.getTime()).toISOString();
}

/** Adds `dayCount` calendar days to the "yyyy-MM-dd" date `localDate`. */
export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mm a');
}

export function formatDay(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'EEE, MMM d');
}

export function formatShortDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'MMM d');
}

/** Formats a past `instant` with as much of its date as `now` leaves open. */
export function formatTimestamp(
  instant: Instant,
  timeZone: string,
  now: number = Date.now(),
): string {
  if (Math.abs(now - new Date(instant).getTime()) < MINUTE_MS) {
    return 'Just now';
  }
  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  if (date === today) {
    return `Today, ${formatTime(instant, timeZone)}`;
  }
  if (date === addLocalDays(today, -1)) {
    return `Yesterday, ${formatTime(instant, timeZone)}`;
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const pattern = isCurrentYear ? 'MMM d, h:mm a' : 'MMM d, yyyy';
  return formatInTimeZone(instant, timeZone, pattern);
}
