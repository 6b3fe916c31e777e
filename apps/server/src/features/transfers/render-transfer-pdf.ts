import type { Profile } from '@invoicing/contract/profile';
import type { WalletTransaction } from '@invoicing/contract/wallet';
import { getLagosTime } from '@invoicing/domain/dates';
import { formatDate } from '@invoicing/domain/format-date';
import { formatMoney } from '@invoicing/domain/format-money';
import type { TransferStatus } from '@invoicing/domain/transfer-status';
import { createPdf } from '../../pdf/create-pdf.ts';
import { drawTextBlock, drawValues } from '../../pdf/draw-blocks.ts';

const STATUS_HEADINGS: Record<TransferStatus, string> = {
  pending: 'Pending: the bank has not confirmed this transfer',
  success: 'Sent successfully',
  failed: 'Failed: the money was not sent',
  reversed: 'Reversed: the bank returned the money',
};

export function renderTransferPdf(transfer: WalletTransaction, sender: Profile): Promise<Buffer> {
  const details = [
    { label: 'From', value: sender.businessName },
    { label: 'To', value: transfer.counterpartyName },
    { label: 'Bank', value: transfer.counterpartyBank },
    { label: 'Account number', value: transfer.counterpartyAccount },
    { label: 'Date', value: `${formatDate(transfer.date)}, ${getLagosTime(new Date(transfer.createdAt))} WAT` },
    { label: 'Reference', value: transfer.id },
  ];
  return createPdf('Transfer receipt', (pdf) => {
    drawTextBlock(pdf, STATUS_HEADINGS[transfer.status], formatMoney(transfer.amountKobo), 'amount');
    drawValues(
      pdf,
      details.flatMap(({ label, value }) => (value === null ? [] : { label, value })),
      'Details',
    );
    if (transfer.note !== null) {
      drawTextBlock(pdf, 'Note', transfer.note);
    }
  });
}
