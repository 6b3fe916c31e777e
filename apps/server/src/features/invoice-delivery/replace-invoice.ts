import type { Transaction } from '../../database/database.ts';
import { type InvoiceRow, setReplacement, updateInvoice } from '../invoices/queries.ts';
import { requireNotReplaced } from '../invoices/require-status.ts';
import { settleInvoice } from '../payments/settle-invoice.ts';
import { moveSettlements } from '../payments/settlement-queries.ts';
import { invalidateReceipts } from '../receipts/queries.ts';

/** Voids `original`, and gives `correction` its payments, adjustments, link and reference. The caller holds both locks. */
export async function replaceInvoice(
  transaction: Transaction,
  original: InvoiceRow,
  correction: InvoiceRow,
  now: Date,
): Promise<void> {
  requireNotReplaced(original);
  await updateInvoice(transaction, original, { voidedAt: original.voidedAt ?? now.toISOString() });
  await setReplacement(transaction, original, correction.id);
  await moveSettlements(transaction, original, correction.id);
  await invalidateReceipts(transaction, correction);
  await settleInvoice(transaction, original, now);
  await settleInvoice(transaction, correction, now);
}
