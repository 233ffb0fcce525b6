import { createTextSchema } from './textValidation';
import type { DateRange } from './types';

/** These limits mirror server/schedule, so that a service saved offline is not refused later. */
export const SERVICE_LIMITS = {
  titleLength: 80,
  notesLength: 2000,
  itemCount: 50,
  itemNotesLength: 500,
  minYear: 2000,
  maxYear: 2100,
} as const;

export const itemNotesSchema = createTextSchema(SERVICE_LIMITS.itemNotesLength);

const titleSchema = createTextSchema(SERVICE_LIMITS.titleLength).min(
  1,
  'Enter a title.',
);
const notesSchema = createTextSchema(SERVICE_LIMITS.notesLength);

export type ServiceErrors = Record<
  'title' | 'date' | 'notes',
  string | undefined
>;

export function getDateError(localDate: string): string | undefined {
  const { minYear, maxYear } = SERVICE_LIMITS;
  const year = Number(localDate.slice(0, 4));
  return year >= minYear && year <= maxYear
    ? undefined
    : `Choose a year from ${minYear} to ${maxYear}.`;
}

/** Returns the error message of each field; undefined means valid. */
export function validateService({
  title,
  date,
  notes,
}: Record<keyof ServiceErrors, string>): ServiceErrors {
  return {
    title: titleSchema.safeParse(title).error?.issues[0].message,
    date: getDateError(date),
    notes: notesSchema.safeParse(notes).error?.issues[0].message,
  };
}

function getEndDateError(
  { startDate, endDate }: DateRange,
  today: string,
): string | undefined {
  if (endDate < startDate) {
    return 'Choose a day on or after the first day.';
  }
  return endDate < today
    ? 'Choose today or a later day.'
    : getDateError(endDate);
}

export function validateAwayPeriod(
  period: DateRange,
  today: string,
): Partial<DateRange> {
  return {
    startDate: getDateError(period.startDate),
    endDate: getEndDateError(period, today),
  };
}
