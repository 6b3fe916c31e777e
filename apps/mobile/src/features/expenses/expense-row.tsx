import type { Expense } from '@invoicing/contract/expenses';
import { CATEGORY_LABELS } from '@invoicing/domain/expense-category';
import { formatMoney, formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../components/badge';
import { formatDay } from '../../components/format-day';
import { formatCount, joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { OUTBOX_BADGES } from '../../components/outbox-status';
import { useLinkTo } from '../../components/use-link-to';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { CATEGORY_ICONS } from './categories';

export function getExpenseBadge({ status, source }: Expense): BadgeProps {
  if (status === 'needs_review') {
    return { label: 'Unpaid – external?', tone: 'danger' };
  }
  if (status === 'pending') {
    return { label: 'Pending', tone: 'warning' };
  }
  return source === 'wallet_transfer' ? { label: 'Wallet', tone: 'success' } : { label: 'External', tone: 'info' };
}

export function ExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const linkTo = useLinkTo();
  const { category, currency, images } = expense;
  const subtitle = joinDetails(
    formatDay(expense.date),
    currency === 'NGN' ? expense.clientName : formatMoneyShort(expense.amountNgnKobo),
    expense.isRateEstimated && 'rate estimated',
    images.length > 0 && formatCount(images.length, 'photo'),
  );
  return (
    <ListRow
      avatar={{ icon: CATEGORY_ICONS[category] }}
      title={expense.note ?? expense.vendorName ?? CATEGORY_LABELS[category]}
      subtitle={subtitle}
      value={formatMoney(expense.amountMinor, currency)}
      badge={getExpenseBadge(expense)}
      onPress={linkTo(`/expenses/${expense.id}`)}
    />
  );
}

export function QueuedExpenseRow({ entry }: { entry: OutboxEntry<'expense'> }): ReactElement {
  const linkTo = useLinkTo();
  const { category, note, date, amountMinor, currency } = entry.body;
  return (
    <ListRow
      avatar={{ icon: CATEGORY_ICONS[category] }}
      title={note ?? entry.names.vendorName ?? CATEGORY_LABELS[category]}
      subtitle={entry.rejectionReason ?? formatDay(date)}
      value={formatMoney(amountMinor, currency)}
      badge={OUTBOX_BADGES[entry.status]}
      onPress={linkTo(`/expenses/${entry.id}/edit`)}
    />
  );
}
