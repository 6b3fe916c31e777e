import type { Transaction } from '../../database/database.ts';
import type { InvoiceRow } from '../invoices/queries.ts';
import { requireNotReplaced } from '../invoices/require-status.ts';
import { invalidateReceipts } from '../receipts/queries.ts';
import { markPaymentReversed, type PaymentRow } from './queries.ts';
import { settleInvoice } from './settle-invoice.ts';

/** Returns the updated invoice. The caller holds its lock. */
export async function reversePayments(
  transaction: Transaction,
  invoice: InvoiceRow,
  payments: PaymentRow[],
  now: Date,
): Promise<InvoiceRow> {
  requireNotReplaced(invoice);
  for (const payment of payments) {
    await markPaymentReversed(transaction, payment, now);
  }
  await invalidateReceipts(transaction, invoice);
  return settleInvoice(transaction, invoice, now);
}
