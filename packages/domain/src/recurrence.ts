import { addDays, addMonths } from './dates.ts';

export const FREQUENCIES = ['weekly', 'monthly'] as const;

interface Recurrence {
  frequency: (typeof FREQUENCIES)[number];
  startDate: string;
}

/** Returns the first occurrence on or after fromDate. Each is counted from startDate, so a month end does not drift. */
export function findOccurrence({ frequency, startDate }: Recurrence, fromDate: string): string {
  let date = startDate;
  for (let index = 1; date < fromDate; index += 1) {
    date = frequency === 'weekly' ? addDays(startDate, 7 * index) : addMonths(startDate, index);
  }
  return date;
}
