import { getLagosDate, getLagosTime } from '@invoicing/domain/dates';
import { formatShortDate } from '@invoicing/domain/format-date';

export function getToday(): string {
  return getLagosDate(new Date());
}

/** "Today", "24 Jun", or "24 Jun 2026" in another year. */
export function formatDay(date: string): string {
  return date === getToday() ? 'Today' : formatShortDate(date, getToday());
}

/** "24 Jun 2027, 14:05", in Lagos time. */
export function formatTransactionTime({ date, createdAt }: { date: string; createdAt: string }): string {
  return `${formatShortDate(date)}, ${getLagosTime(new Date(createdAt))}`;
}
