import type { Adjustment } from '@invoicing/contract/adjustments';
import type { Insertable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { Adjustments } from '../../database/schema.generated.ts';

export function findAdjustment(
  database: Database,
  profileId: string,
  adjustmentId: string,
): Promise<Adjustment | undefined> {
  return database
    .selectFrom('adjustments')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('id', '=', adjustmentId)
    .executeTakeFirst();
}

/** Returns undefined, and inserts nothing, when the id exists. */
export function insertAdjustment(
  transaction: Transaction,
  adjustment: Insertable<Adjustments>,
): Promise<Adjustment | undefined> {
  return transaction
    .insertInto('adjustments')
    .values(adjustment)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateAdjustment(
  database: Database,
  profileId: string,
  adjustmentId: string,
  changes: { hasCreditNote: boolean } | { reversedAt: string },
): Promise<Adjustment> {
  const adjustment = await database
    .updateTable('adjustments')
    .set(changes)
    .where('profileId', '=', profileId)
    .where('id', '=', adjustmentId)
    .returningAll()
    .executeTakeFirst();
  return requireFound(adjustment, `adjustmentId ${adjustmentId}`);
}
