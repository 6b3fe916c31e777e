import { ApiError } from '../../api-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockInvoice } from '../invoices/queries.ts';
import { requireNotReplaced } from '../invoices/require-status.ts';
import { getPayment, markPaymentReversed, type PaymentRow } from './queries.ts';
import { settleInvoice } from './settle-invoice.ts';

/** Locks the payment's invoice. */
export async function reversePayment(transaction: Transaction, payment: PaymentRow, now: Date): Promise<void> {
  const invoice = await lockInvoice(transaction, payment.profileId, payment.invoiceId);
  requireNotReplaced(invoice);
  await markPaymentReversed(transaction, payment, now);
  await settleInvoice(transaction, invoice, now);
}

export async function reverseExternalPayment(
  { database, clock }: Dependencies,
  profileId: string,
  paymentId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const payment = await getPayment(transaction, profileId, paymentId);
    if (payment.source !== 'external') {
      throw new ApiError(
        'payment_not_external',
        `paymentId ${paymentId} is reversed by changing its credit's allocations`,
      );
    }
    await reversePayment(transaction, payment, clock.now());
  });
}
