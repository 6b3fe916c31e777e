import { ApiError } from '../../api-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { restoreDuplicateCredit } from '../duplicate-questions/restore-duplicate-credit.ts';
import { lockInvoice } from '../invoices/queries.ts';
import { getPayment } from './queries.ts';
import { reversePayments } from './reverse-payments.ts';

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
    await restoreDuplicateCredit(transaction, profileId, paymentId);
    const invoice = await lockInvoice(transaction, profileId, payment.invoiceId);
    await reversePayments(transaction, invoice, [payment], clock.now());
  });
}
