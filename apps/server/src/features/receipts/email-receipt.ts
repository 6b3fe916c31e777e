import { formatDate } from '@invoicing/domain/format-date';
import { formatMoney } from '@invoicing/domain/format-money';
import { z } from 'zod';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { emailClient } from '../invoices/email-client.ts';
import { findReceipt } from './get-receipt.ts';
import { getReceiptPdf } from './get-receipt-pdf.ts';
import { markReceiptSent } from './queries.ts';

export const emailReceiptJob = {
  name: 'email-receipt',
  // previousSentAt is the receipt's sentAt when the job was enqueued. A different value means that it has been sent since.
  payloadSchema: z.object({ profileId: z.string(), paymentId: z.string(), previousSentAt: z.string().nullable() }),
};

export async function emailReceipt(
  dependencies: Dependencies,
  { profileId, paymentId, previousSentAt }: z.infer<typeof emailReceiptJob.payloadSchema>,
): Promise<void> {
  const { database, mailer, clock } = dependencies;
  const receipt = await findReceipt(dependencies, profileId, paymentId);
  if (!receipt?.invoice.clientEmail || receipt.payment.receiptSentAt !== previousSentAt) {
    return;
  }

  const { invoice, payment } = receipt;
  await emailClient(mailer, invoice, {
    title: `Receipt for ${invoice.number}`,
    message: `Thank you for your payment of ${formatMoney(payment.amountMinor, invoice.currency)} on ${formatDate(payment.receivedDate)}. Your receipt is attached.`,
    linkLabel: 'View the invoice',
    attachments: [{ ...(await getReceiptPdf(dependencies, receipt)), contentType: 'application/pdf' }],
  });
  await markReceiptSent(database, profileId, paymentId, clock.now());
  await publishEvent(database, profileId, { type: 'invoice.updated', invoiceId: invoice.id });
}
