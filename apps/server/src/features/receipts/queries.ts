import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Receipts } from '../../database/schema.generated.ts';
import type { InvoiceRow } from '../invoices/queries.ts';

/** storagePath is null until the payment's receipt has been rendered. */
export function findReceiptRow(database: Database, profileId: string, paymentId: string) {
  return database
    .selectFrom('payments')
    .leftJoin('receipts', (join) =>
      join.onRef('receipts.profileId', '=', 'payments.profileId').onRef('paymentId', '=', 'payments.id'),
    )
    .select(['invoiceId', 'storagePath'])
    .where('payments.profileId', '=', profileId)
    .where('payments.id', '=', paymentId)
    .executeTakeFirst();
}

export async function upsertReceipt(transaction: Transaction, receipt: Insertable<Receipts>): Promise<void> {
  await transaction
    .insertInto('receipts')
    .values(receipt)
    .onConflict((conflict) => conflict.columns(['profileId', 'paymentId']).doUpdateSet(receipt))
    .execute();
}

export async function markReceiptSent(
  database: Database,
  profileId: string,
  paymentId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('receipts')
    .set({ sentAt: now.toISOString() })
    .where('profileId', '=', profileId)
    .where('paymentId', '=', paymentId)
    .execute();
}

/** Makes the invoice's receipts render again, after a change to the number or the earlier payments that they state. */
export async function invalidateReceipts(transaction: Transaction, { profileId, id }: InvoiceRow): Promise<void> {
  const paymentIds = transaction
    .selectFrom('payments')
    .select('id')
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', id);
  await transaction
    .updateTable('receipts')
    .set({ storagePath: null })
    .where('profileId', '=', profileId)
    .where('paymentId', 'in', paymentIds)
    .execute();
}
