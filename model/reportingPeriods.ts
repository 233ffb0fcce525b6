import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import type { DateRange } from './types';

export interface ReportingPeriod extends DateRange {
  label: string;
}

/** Returns the usual periods of a licence report on the local date `today`. */
export function getReportingPeriods(today: string): ReportingPeriod[] {
  const year = Number(today.slice(0, 4));
  return [
    {
      label: 'Last 6 months',
      startDate: format(subMonths(parseISO(today), 6), 'yyyy-MM-dd'),
      endDate: today,
    },
    { label: 'This year', startDate: `${year}-01-01`, endDate: today },
    {
      label: 'Last year',
      startDate: `${year - 1}-01-01`,
      endDate: `${year - 1}-12-31`,
    },
  ];
}
