import type { ReceiptImage } from '@invoicing/contract/receipt-images';
import type { Insertable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { ReceiptImages } from '../../database/schema.generated.ts';

function selectImages(database: Database, profileId: string) {
  return database.selectFrom('receiptImages').selectAll().where('profileId', '=', profileId);
}

export function listExpenseImages(database: Database, profileId: string, expenseId: string): Promise<ReceiptImage[]> {
  return selectImages(database, profileId).where('expenseId', '=', expenseId).execute();
}

export async function getImagePath(database: Database, profileId: string, imageId: string): Promise<string> {
  const image = await selectImages(database, profileId).where('id', '=', imageId).executeTakeFirst();
  return requireFound(image, `imageId ${imageId}`).storagePath;
}

/** Returns undefined, and inserts nothing, when the id exists. */
export function insertImage(
  transaction: Transaction,
  image: Insertable<ReceiptImages>,
): Promise<ReceiptImage | undefined> {
  return transaction
    .insertInto('receiptImages')
    .values(image)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}
