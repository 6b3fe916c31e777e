// A date is a "YYYY-MM-DD" string in Lagos time. The arithmetic uses UTC only, so no result depends on the time
// zone of the device or the server.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Lagos is UTC+1 all year.
const LAGOS_OFFSET_MS = HOUR_MS;

function formatLagosTimestamp(instant: Date): string {
  return new Date(instant.getTime() + LAGOS_OFFSET_MS).toISOString();
}

export function getLagosDate(instant: Date): string {
  return formatLagosTimestamp(instant).slice(0, 10);
}

/** Returns "HH:MM". */
export function getLagosTime(instant: Date): string {
  return formatLagosTimestamp(instant).slice(11, 16);
}

export function getStartOfLagosDay(date: string): Date {
  return new Date(Date.parse(date) - LAGOS_OFFSET_MS);
}

export function getLagosNoon(date: string): Date {
  return new Date(getStartOfLagosDay(date).getTime() + DAY_MS / 2);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when toDate precedes fromDate. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** `month` is 1 to 12. */
export function getDateParts(date: string): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** A calendar year or, with `month` (1 to 12), one month of it. */
export interface Period {
  year: number;
  month?: number;
}

/** Both bounds are inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function getPeriodRange({ year, month }: Period): DateRange {
  const firstDay = new Date(Date.UTC(year, (month ?? 1) - 1, 1));
  const lastDay = new Date(Date.UTC(year, month ?? 12, 0));
  return { fromDate: getLagosDate(firstDay), toDate: getLagosDate(lastDay) };
}

/** Returns the smallest range that contains `dates`, which must not be empty. */
export function getEnclosingRange(dates: readonly string[]): DateRange {
  return {
    fromDate: dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate)),
    toDate: dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate)),
  };
}

/** A day that the target month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  const { year, month, day } = getDateParts(date);
  const { fromDate, toDate } = getPeriodRange({ year, month: month + monthCount });
  return day > getDateParts(toDate).day ? toDate : addDays(fromDate, day - 1);
}
