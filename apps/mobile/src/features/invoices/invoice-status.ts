import type { InvoiceSummary } from '@invoicing/contract/invoices';
import { countDaysBetween } from '@invoicing/domain/dates';
import { formatShortDate } from '@invoicing/domain/format-date';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import { type InvoiceStatus, STATUS_LABELS } from '@invoicing/domain/invoice-status';
import type { BadgeProps } from '../../components/badge';
import { getToday } from '../../components/format-day';
import { formatCount } from '../../components/format-text';
import type { Tone } from '../../theme/colors';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  partially_paid: 'warning',
  paid: 'success',
  overdue: 'danger',
  void: 'neutral',
};

export function getStatusBadge(status: InvoiceStatus): BadgeProps {
  return { label: STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

export function isOutstanding({ status, balanceDueMinor }: InvoiceSummary): boolean {
  return status !== 'draft' && balanceDueMinor > 0;
}

/** "due in 9 days", "6 days late", "paid 2 Jun". */
export function describeProgress({
  status,
  dueDate,
  issueDate,
  paidDate,
  balanceDueMinor,
  currency,
}: InvoiceSummary): string {
  const today = getToday();
  const remainingDayCount = countDaysBetween(today, dueDate);
  if (status === 'draft' || status === 'void') {
    return formatShortDate(issueDate, today);
  }
  if (paidDate !== null) {
    return `paid ${formatShortDate(paidDate, today)}`;
  }
  if (remainingDayCount < 0) {
    return `${formatCount(-remainingDayCount, 'day')} late`;
  }
  if (status === 'partially_paid') {
    return `${formatMoneyShort(balanceDueMinor, currency)} left`;
  }
  return remainingDayCount === 0 ? 'due today' : `due in ${formatCount(remainingDayCount, 'day')}`;
}
