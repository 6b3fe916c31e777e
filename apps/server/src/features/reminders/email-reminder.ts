import { getLagosDate } from '@invoicing/domain/dates';
import { formatReminder } from '@invoicing/domain/invoice-messages';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { emailClient } from '../invoices/email-client.ts';
import { findInvoice } from '../invoices/get-invoice.ts';

export const emailReminderJob = {
  name: 'email-reminder',
  payloadSchema: z.object({ profileId: z.string(), invoiceId: z.string() }),
};

export async function emailReminder(dependencies: Dependencies, profileId: string, invoiceId: string): Promise<void> {
  const invoice = await findInvoice(dependencies, profileId, invoiceId);
  if (invoice !== undefined && invoice.balanceDueMinor > 0) {
    const message = formatReminder(invoice, getLagosDate(dependencies.clock.now()));
    await emailClient(dependencies.mailer, invoice, {
      title: `Reminder: invoice ${invoice.number}`,
      message,
      linkLabel: 'View and pay',
    });
  }
}
