import { findReferenceCandidates } from '@invoicing/domain/payment-reference';

import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockInvoicesByReference } from '../invoices/queries.ts';
import { payFromCredit } from '../payments/pay-from-credit.ts';
import { updateWalletTransaction, type WalletTransactionRow } from '../wallet/transaction-queries.ts';

/** Allocates the whole of an unallocated credit when its narration names exactly one invoice. */
export async function matchCredit(
  dependencies: Dependencies,
  transaction: Transaction,
  credit: WalletTransactionRow,
): Promise<void> {
  const paymentReferences = findReferenceCandidates(credit.note ?? '');
  if (paymentReferences.length === 0) {
    return;
  }
  const [invoice, ...otherInvoices] = await lockInvoicesByReference(transaction, credit.profileId, paymentReferences);
  if (invoice !== undefined && otherInvoices.length === 0) {
    await payFromCredit(dependencies, transaction, { credit, invoice, amountKobo: credit.amountKobo });
    await updateWalletTransaction(transaction, credit, { unallocatedKobo: 0 });
  }
}
