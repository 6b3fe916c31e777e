import type { SendChannel } from '@invoicing/contract/invoices';
import { ApiError } from '../../api-error.ts';
import type { Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getClient } from '../clients/queries.ts';
import { getCurrentParties } from '../invoices/get-current-parties.ts';
import { type InvoiceRow, lockInvoiceWithOriginal, updateInvoice } from '../invoices/queries.ts';
import { requireNotPaid, requireNotVoid } from '../invoices/require-status.ts';
import { consumeQuota } from '../quotas/queries.ts';
import { emailInvoiceJob } from './email-invoice.ts';
import { replaceInvoice } from './replace-invoice.ts';

/** Copies both parties onto a draft and opens its public page. The caller holds the draft's lock. */
export async function markSent(transaction: Transaction, draft: InvoiceRow, now: Date): Promise<InvoiceRow> {
  const parties = await getCurrentParties(transaction, draft.profileId, draft.clientId);
  await publishEvent(transaction, draft.profileId, { type: 'invoice.updated', invoiceId: draft.id });
  return updateInvoice(transaction, draft, { parties, sentAt: now.toISOString() });
}

/** Throws unless an e-mail can ask the client to pay `invoice`, and counts that e-mail. */
export async function reserveClientEmail(transaction: Transaction, invoice: InvoiceRow, now: Date): Promise<void> {
  requireNotPaid(invoice);
  const client = await getClient(transaction, invoice.profileId, invoice.clientId);
  if (client.email === null) {
    throw new ApiError('client_email_required', `clientId ${client.id} has no e-mail address`);
  }
  await consumeQuota(transaction, 'emails', invoice.profileId, now);
}

/** On an invoice that was already sent, "email" sends the e-mail again and "link" changes nothing. */
export async function sendInvoice(
  { database, jobQueue, clock }: Dependencies,
  profileId: string,
  invoiceId: string,
  channel: SendChannel,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { invoice, original } = await lockInvoiceWithOriginal(transaction, profileId, invoiceId);
    requireNotVoid(invoice);

    if (channel === 'email') {
      await reserveClientEmail(transaction, invoice, clock.now());
      await jobQueue.enqueueJob(transaction, emailInvoiceJob, { profileId, invoiceId });
    }
    if (invoice.sentAt === null) {
      const sentInvoice = await markSent(transaction, invoice, clock.now());
      if (original !== undefined) {
        await replaceInvoice(transaction, original, sentInvoice, clock.now());
      }
    }
  });
}
