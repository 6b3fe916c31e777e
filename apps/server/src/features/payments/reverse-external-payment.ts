import { ApiError } from '../../api-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockInvoice } from '../invoices/queries.ts';
import { requireNotReplaced } from '../invoices/require-status.ts';
import { getPayment, markPaymentReversed } from './queries.ts';
import { settleInvoice } from './settle-invoice.ts';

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
    const invoice = await lockInvoice(transaction, profileId, payment.invoiceId);
    requireNotReplaced(invoice);
    await markPaymentReversed(transaction, payment, clock.now());
    await settleInvoice(transaction, invoice, clock.now());
  });
}
