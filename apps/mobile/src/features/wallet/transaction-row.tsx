import type { WalletTransaction } from '@invoicing/contract/wallet';
import { formatMoney, formatMoneyShort } from '@invoicing/domain/format-money';
import { isRefundedStatus, type TransferStatus } from '@invoicing/domain/transfer-status';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../components/badge';
import { formatDay } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { useLinkTo } from '../../components/use-link-to';

export const TRANSFER_BADGES: Record<TransferStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  success: { label: 'Successful', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  reversed: { label: 'Reversed', tone: 'danger' },
};

export function TransactionRow({ transaction }: { transaction: WalletTransaction }): ReactElement {
  const linkTo = useLinkTo();
  const { id, amountKobo, feeKobo, status, counterpartyName } = transaction;
  const feeText = feeKobo > 0 && `${formatMoneyShort(feeKobo)} fee`;
  const subtitle = joinDetails(formatDay(transaction.date), isRefundedStatus(status) ? 'refunded' : feeText);

  if (transaction.direction === 'debit') {
    return (
      <ListRow
        avatar={{ icon: 'arrow-up', tone: 'neutral' }}
        title={counterpartyName ?? 'Transfer'}
        subtitle={subtitle}
        value={formatMoney(-amountKobo)}
        valueColor={isRefundedStatus(status) ? 'textMuted' : 'text'}
        badge={status === 'success' ? undefined : TRANSFER_BADGES[status]}
        onPress={linkTo(`/transfers/${id}`)}
      />
    );
  }
  const isUnassigned = transaction.creditType === 'unassigned' && transaction.unallocatedKobo > 0;
  return (
    <ListRow
      avatar={{ icon: 'arrow-down' }}
      title={counterpartyName ?? 'Money in'}
      subtitle={subtitle}
      value={`+${formatMoney(amountKobo)}`}
      valueColor="primary"
      badge={isUnassigned ? { label: 'Unassigned', tone: 'warning' } : undefined}
      onPress={linkTo(`/credits/${id}`)}
    />
  );
}
