import { randomInt } from 'node:crypto';
import type { NewInvoice } from '@invoicing/contract/invoice-fields';
import { formatInvoiceNumber } from '@invoicing/domain/invoice-number';
import { generatePaymentReference } from '@invoicing/domain/payment-reference';
import type { Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { generateToken } from '../../secrets.ts';
import { lockProfile, updateProfile } from '../profile/queries.ts';
import { buildInvoiceColumns } from './build-invoice-columns.ts';
import { insertInvoice, insertItems, type InvoiceRow, lockInvoice } from './queries.ts';
import { requireSameClientAndCurrency, requireSent } from './require-status.ts';

// With 50,000 invoices in a profile, one random reference in 18,000 is already in use.
const REFERENCE_CANDIDATE_COUNT = 4;

/** Returns undefined, and uses no invoice number, when newInvoice.id exists. */
export async function createDraft(
  transaction: Transaction,
  profileId: string,
  newInvoice: NewInvoice,
  now: Date,
): Promise<InvoiceRow | undefined> {
  const columns = await buildInvoiceColumns(transaction, newInvoice);
  const { originalInvoiceId } = newInvoice;
  const original = originalInvoiceId ? await lockInvoice(transaction, profileId, originalInvoiceId) : undefined;
  // The lock makes the numbers of concurrent drafts consecutive.
  const { invoicePrefix, nextInvoiceNo } = await lockProfile(transaction, profileId);
  const invoice = await insertInvoice(
    transaction,
    {
      ...columns,
      id: newInvoice.id,
      profileId,
      number: formatInvoiceNumber(invoicePrefix, nextInvoiceNo),
      publicToken: generateToken(),
      originalInvoiceId,
      createdAt: now.toISOString(),
    },
    Array.from({ length: REFERENCE_CANDIDATE_COUNT }, () => generatePaymentReference(randomInt)),
  );
  if (invoice === undefined) {
    return undefined;
  }
  if (original !== undefined) {
    requireSent(original);
    requireSameClientAndCurrency(original, newInvoice);
  }

  await insertItems(transaction, invoice, newInvoice.items);
  await updateProfile(transaction, profileId, { nextInvoiceNo: nextInvoiceNo + 1 });
  await publishEvent(transaction, profileId, { type: 'invoice.updated', invoiceId: invoice.id });
  return invoice;
}

export async function createInvoice(
  { database, clock }: Dependencies,
  profileId: string,
  newInvoice: NewInvoice,
): Promise<void> {
  await database.transaction().execute((transaction) => createDraft(transaction, profileId, newInvoice, clock.now()));
}
