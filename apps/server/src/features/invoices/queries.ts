import type { InvoiceFields } from '@invoicing/contract/invoice-fields';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Invoices } from '../../database/schema.generated.ts';

export type InvoiceRow = Selectable<Invoices>;

/** Locks in id order, so that two transactions cannot deadlock on the same invoices. */
function selectLockedInvoices(transaction: Transaction, profileId: string) {
  return transaction
    .selectFrom('invoices')
    .selectAll()
    .where('profileId', '=', profileId)
    .orderBy('id')
    .forNoKeyUpdate();
}

export async function lockInvoice(transaction: Transaction, profileId: string, invoiceId: string): Promise<InvoiceRow> {
  const invoice = await selectLockedInvoices(transaction, profileId).where('id', '=', invoiceId).executeTakeFirst();
  return requireFound(invoice, `invoiceId ${invoiceId}`);
}

/** Omits the ids that do not exist. */
export function lockInvoices(transaction: Transaction, profileId: string, invoiceIds: string[]): Promise<InvoiceRow[]> {
  return selectLockedInvoices(transaction, profileId)
    .where('id', '=', sql<string>`any(${invoiceIds})`)
    .execute();
}

/** Also locks the invoice that invoiceId corrects, if there is one. */
export async function lockInvoiceWithOriginal(
  transaction: Transaction,
  profileId: string,
  invoiceId: string,
): Promise<{ invoice: InvoiceRow; original: InvoiceRow | undefined }> {
  const originalId = transaction.selectFrom('invoices').select('originalInvoiceId').where('id', '=', invoiceId);
  const invoices = await selectLockedInvoices(transaction, profileId)
    .where('id', '=', sql<string>`any(array[${invoiceId}, ${originalId}])`)
    .execute();
  return {
    invoice: requireFound(
      invoices.find(({ id }) => id === invoiceId),
      `invoiceId ${invoiceId}`,
    ),
    original: invoices.find(({ id }) => id !== invoiceId),
  };
}

/** Locks the invoices, neither draft nor void, that the references name directly or through a corrected invoice. */
export function lockInvoicesByReference(
  transaction: Transaction,
  profileId: string,
  paymentReferences: string[],
): Promise<InvoiceRow[]> {
  const referencedIds = transaction
    .selectFrom('invoices')
    .select((expression) => expression.fn.coalesce('replacementInvoiceId', 'id').as('id'))
    .where('profileId', '=', profileId)
    .where('paymentReference', '=', sql<string>`any(${paymentReferences})`);
  return selectLockedInvoices(transaction, profileId)
    .where('id', 'in', referencedIds)
    .where('sentAt', 'is not', null)
    .where('voidedAt', 'is', null)
    .execute();
}

/**
 * The invoice takes the first of referenceCandidates that the profile has not used; the caller holds the profile's
 * lock. Returns undefined, and inserts nothing, when the id exists.
 */
export function insertInvoice(
  transaction: Transaction,
  invoice: Omit<Insertable<Invoices>, 'paymentReference'>,
  referenceCandidates: string[],
): Promise<InvoiceRow | undefined> {
  const paymentReference = sql<string>`(
    select candidate from unnest(${referenceCandidates}::text[]) as candidate
    where (select id from invoices where profile_id = ${invoice.profileId} and payment_reference = candidate) is null
    limit 1
  )`;
  return transaction
    .insertInto('invoices')
    .values({ ...invoice, paymentReference })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateInvoice(
  transaction: Transaction,
  { profileId, id }: InvoiceRow,
  changes: Updateable<Invoices>,
): Promise<InvoiceRow> {
  return transaction
    .updateTable('invoices')
    .set(changes)
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The invoices that this one replaced earlier also lead to replacementInvoiceId. */
export async function setReplacement(
  transaction: Transaction,
  { profileId, id }: InvoiceRow,
  replacementInvoiceId: string,
): Promise<void> {
  await transaction
    .updateTable('invoices')
    .set({ replacementInvoiceId })
    .where('profileId', '=', profileId)
    .where((expression) => expression.or({ id, replacementInvoiceId: id }))
    .execute();
}

export async function deleteInvoiceRow(transaction: Transaction, { profileId, id }: InvoiceRow): Promise<void> {
  await transaction.deleteFrom('invoices').where('profileId', '=', profileId).where('id', '=', id).execute();
}

export async function insertItems(
  transaction: Transaction,
  { profileId, id }: InvoiceRow,
  items: InvoiceFields['items'],
): Promise<void> {
  const rows = items.map((item, itemIndex) => ({ ...item, profileId, invoiceId: id, itemIndex }));
  await transaction.insertInto('invoiceItems').values(rows).execute();
}

export function listItems(transaction: Transaction, { profileId, id }: InvoiceRow): Promise<InvoiceFields['items']> {
  return transaction
    .selectFrom('invoiceItems')
    .select(['description', 'quantity', 'unitPriceMinor'])
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', id)
    .orderBy('itemIndex')
    .execute();
}

export async function deleteItems(transaction: Transaction, { profileId, id }: InvoiceRow): Promise<void> {
  await transaction.deleteFrom('invoiceItems').where('profileId', '=', profileId).where('invoiceId', '=', id).execute();
}
