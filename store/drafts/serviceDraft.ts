import {
  addLocalDays,
  getLocalDate,
  getLocalTime,
  toInstant,
} from '../../model/dates';
import type { Service, ServiceFields } from '../../model/types';

const DEFAULT_TITLE = 'Sunday Service';
const DEFAULT_TIME = '10:00';
const DAYS_PER_WEEK = 7;

/** `date` ("yyyy-MM-dd") and `time` ("HH:mm") are in the team's time zone. */
export type ServiceDraft = {
  title: string;
  date: string;
  time: string;
  notes: string;
  /** Version of the service that the editor opened; 0 for a new service. */
  version: number;
};

export type ServiceDraftAction = {
  field: Exclude<keyof ServiceDraft, 'version'>;
  value: string;
};

export function serviceDraftReducer(
  draft: ServiceDraft,
  { field, value }: ServiceDraftAction,
): ServiceDraft {
  return { ...draft, [field]: value };
}

export function createServiceDraft(
  { title, startsAt, notes, version }: Service,
  timeZone: string,
): ServiceDraft {
  return {
    title,
    date: getLocalDate(startsAt, timeZone),
    time: getLocalTime(startsAt, timeZone),
    notes: notes ?? '',
    version,
  };
}

/** Returns 0 for Sunday through 6 for Saturday. */
function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay();
}

/**
 * Proposes the first Sunday after `today` that has no service, with the title
 * and time of the latest Sunday service. `services` is sorted by start.
 */
export function createNewServiceDraft(
  services: readonly Service[],
  today: string,
  timeZone: string,
): ServiceDraft {
  const sundayDrafts = services
    .filter(({ status }) => status !== 'cancelled')
    .map(service => createServiceDraft(service, timeZone))
    .filter(draft => getWeekday(draft.date) === 0);
  const plannedDates = new Set(sundayDrafts.map(draft => draft.date));
  let date = addLocalDays(today, DAYS_PER_WEEK - getWeekday(today));
  while (plannedDates.has(date)) {
    date = addLocalDays(date, DAYS_PER_WEEK);
  }
  const { title = DEFAULT_TITLE, time = DEFAULT_TIME } =
    sundayDrafts.at(-1) ?? {};
  return { title, date, time, notes: '', version: 0 };
}

export function getServiceDraftFields(
  draft: ServiceDraft,
  timeZone: string,
): Pick<ServiceFields, 'title' | 'startsAt' | 'notes'> {
  return {
    title: draft.title.trim(),
    startsAt: toInstant(draft.date, draft.time, timeZone),
    notes: draft.notes.trim() || null,
  };
}
