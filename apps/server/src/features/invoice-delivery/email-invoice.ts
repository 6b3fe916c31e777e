import { formatPaymentRequest } from '@invoicing/domain/invoice-messages';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { emailClient } from '../invoices/email-client.ts';
import { findInvoice } from '../invoices/get-invoice.ts';

export const emailInvoiceJob = {
  name: 'email-invoice',
  payloadSchema: z.object({ profileId: z.string(), invoiceId: z.string() }),
};

export async function emailInvoice(dependencies: Dependencies, profileId: string, invoiceId: string): Promise<void> {
  const invoice = await findInvoice(dependencies, profileId, invoiceId);
  // While this job waited, the invoice may have been paid, voided or deleted.
  if (invoice !== undefined && invoice.balanceDueMinor > 0) {
    await emailClient(dependencies.mailer, invoice, {
      title: `Invoice ${invoice.number}`,
      message: formatPaymentRequest(invoice),
      linkLabel: 'View and pay',
    });
  }
}
