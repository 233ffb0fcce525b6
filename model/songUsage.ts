import { DAY_MS, getLocalDate } from './dates';
import { formatCount } from './formatCount';
import { getStartTime } from './services';
import type { Service } from './types';

export type SongUsage = {
  /** The team's date of each service that used the song, oldest first, as "yyyy-MM-dd". */
  sungDates: string[];
  /** The start of the next service that has the song, drafts included. */
  nextStartsAt: string | undefined;
};

/**
 * Summarizes the `services` of one song, sorted by start. As in the server's
 * report, a song is sung once in each published service that has begun.
 */
export function getSongUsage(
  services: readonly Service[],
  now: number,
  timeZone: string,
): SongUsage {
  return {
    sungDates: services
      .filter(
        service =>
          service.status === 'published' && getStartTime(service) <= now,
      )
      .map(service => getLocalDate(service.startsAt, timeZone)),
    nextStartsAt: services.find(
      service => service.status !== 'cancelled' && getStartTime(service) > now,
    )?.startsAt,
  };
}

/** Counts the uses from `startDate` to `endDate`, both included. */
export function countUses(
  { sungDates }: SongUsage,
  startDate: string,
  endDate: string,
): number {
  return sungDates.filter(date => date >= startDate && date <= endDate).length;
}

/** Names the distance from the earlier `localDate` to `today`, both "yyyy-MM-dd". */
export function formatTimeSince(localDate: string, today: string): string {
  const dayCount = (Date.parse(today) - Date.parse(localDate)) / DAY_MS;
  if (dayCount < 7) {
    return ['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`;
  }
  if (dayCount < 63) {
    return `${formatCount(Math.floor(dayCount / 7), 'week')} ago`;
  }
  return dayCount < 730
    ? `${formatCount(Math.round(dayCount / 30.4), 'month')} ago`
    : `${formatCount(Math.floor(dayCount / 365), 'year')} ago`;
}

/** Returns "Sung 3 times, last 5 weeks ago", or null for a song never sung. */
export function describeSongUsage(
  { sungDates }: SongUsage,
  today: string,
): string | null {
  const lastDate = sungDates.at(-1);
  if (!lastDate) {
    return null;
  }
  const timeSince = formatTimeSince(lastDate, today);
  return sungDates.length === 1
    ? `Sung once, ${timeSince}`
    : `Sung ${sungDates.length} times, last ${timeSince}`;
}
