import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Receipts } from '../../database/schema.generated.ts';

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

export async function insertReceipt(transaction: Transaction, receipt: Insertable<Receipts>): Promise<void> {
  await transaction
    .insertInto('receipts')
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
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
