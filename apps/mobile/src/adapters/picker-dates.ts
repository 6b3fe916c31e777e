// The native pickers show and return instants in the phone's time zone, whereas the app's dates have no time zone.

import { getDateParts } from '@invoicing/domain/dates';
import type { DatePickerProps } from '../ports/date-picker';

/** Returns local noon of `date`. A daylight saving change can skip midnight. */
export function toPickerDate(date: string): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

export function fromPickerDate(instant: Date): string {
  return new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())).toISOString().slice(0, 10);
}

/** The defaults are the range that the API accepts. */
export function getPickerRange({ minimumDate = '2000-01-01', maximumDate = '2099-12-31' }: DatePickerProps): {
  minimumDate: Date;
  maximumDate: Date;
} {
  return { minimumDate: toPickerDate(minimumDate), maximumDate: toPickerDate(maximumDate) };
}
