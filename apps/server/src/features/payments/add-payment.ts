import type { NairaValue } from '@invoicing/contract/fields';
import type { Payment } from '@invoicing/contract/payments';
import { ApiError } from '../../api-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { InvoiceRow } from '../invoices/queries.ts';
import { issueReceiptJob } from '../receipts/issue-receipt.ts';
import { insertPayment } from './queries.ts';
import { settleInvoice } from './settle-invoice.ts';

type NewPayment = NairaValue &
  Pick<Payment, 'id' | 'source' | 'walletTransactionId' | 'amountMinor' | 'receivedDate' | 'receivedAt'> & {
    shouldSendReceipt: boolean;
  };

/** The caller holds the invoice's lock. */
export async function addPayment(
  { jobQueue, clock }: Dependencies,
  transaction: Transaction,
  invoice: InvoiceRow,
  { shouldSendReceipt, ...payment }: NewPayment,
): Promise<void> {
  const { profileId } = invoice;
  if (
    !(await insertPayment(transaction, { ...payment, profileId, invoiceId: invoice.id, clientId: invoice.clientId }))
  ) {
    throw new ApiError('not_found', `paymentId ${payment.id} belongs to another profile`);
  }
  await settleInvoice(transaction, invoice, clock.now());
  await jobQueue.enqueueJob(transaction, issueReceiptJob, { profileId, paymentId: payment.id, shouldSendReceipt });
}
