import { getDateParts } from './dates.ts';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** `month` is 1 to 12. */
export function getMonthName(month: number): string {
  const monthName = MONTH_NAMES[month - 1];
  if (monthName === undefined) {
    throw new RangeError(`month ${month} is not between 1 and 12`);
  }
  return monthName;
}

/** "24 June 2027". */
export function formatDate(date: string): string {
  const { year, month, day } = getDateParts(date);
  return `${day} ${getMonthName(month)} ${year}`;
}

/** "24 Jun 2027", or "24 Jun" when `today` is given and is in the same year. */
export function formatShortDate(date: string, today?: string): string {
  const { year, month, day } = getDateParts(date);
  const dayAndMonth = `${day} ${getMonthName(month).slice(0, 3)}`;
  return today !== undefined && getDateParts(today).year === year ? dayAndMonth : `${dayAndMonth} ${year}`;
}
