import { formatDate } from '@invoicing/domain/format-date';
import { formatMoney } from '@invoicing/domain/format-money';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.ts';
import { renderEmail } from '../../emails/render-email.ts';
import { findInvoice } from '../invoices/get-invoice.ts';

export const emailInvoiceJob = {
  name: 'email-invoice',
  payloadSchema: z.object({ profileId: z.string(), invoiceId: z.string() }),
};

export async function emailInvoice(dependencies: Dependencies, profileId: string, invoiceId: string): Promise<void> {
  const invoice = await findInvoice(dependencies, profileId, invoiceId);
  // While this job waited, the invoice may have been paid, voided or deleted, or the address removed.
  if (!invoice?.parties || invoice.clientEmail === null || invoice.balanceDueMinor === 0) {
    return;
  }
  const { supplier, client } = invoice.parties;
  const subject = `Invoice ${invoice.number} from ${supplier.name}`;
  const content = await renderEmail({
    heading: subject,
    paragraphs: [
      `Hello ${client.name},`,
      `${formatMoney(invoice.balanceDueMinor, invoice.currency)} is due by ${formatDate(invoice.dueDate)}. The link below shows the invoice and how to pay it.`,
    ],
    link: { label: 'View and pay', url: invoice.publicUrl },
  });
  await dependencies.mailer.sendEmail({
    to: invoice.clientEmail,
    onBehalfOf: { name: supplier.name, address: supplier.email },
    subject,
    ...content,
  });
}
