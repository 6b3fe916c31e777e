import type { TransferAttempt } from '@invoicing/domain/transfer-status';
import { type Insertable, sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Transfers } from '../../database/schema.generated.ts';

export function findTransfer(database: Database, profileId: string, transferId: string) {
  return database
    .selectFrom('transfers')
    .innerJoin('walletTransactions', 'walletTransactions.id', 'transfers.id')
    .selectAll('transfers')
    .select(['status', 'amountKobo', 'note'])
    .where('transfers.profileId', '=', profileId)
    .where('transfers.id', '=', transferId)
    .executeTakeFirst();
}

export async function insertTransfer(transaction: Transaction, transfer: Insertable<Transfers>): Promise<void> {
  await transaction.insertInto('transfers').values(transfer).execute();
}

export function selectPendingTransfers(database: Database) {
  return database
    .selectFrom('walletTransactions')
    .select(['id', 'profileId', 'createdAt'])
    .where('status', '=', sql.lit('pending'));
}

/** Returns the attempt's id. */
export async function insertAttempt(
  transaction: Transaction,
  profileId: string,
  transferId: string,
  now: Date,
): Promise<number> {
  const { id } = await transaction
    .insertInto('transferAttempts')
    .values({ profileId, transferId, startedAt: now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function markAttemptRejected(database: Database, attemptId: number): Promise<void> {
  await database.updateTable('transferAttempts').set({ isRejected: true }).where('id', '=', attemptId).execute();
}

export function listAttempts(database: Database, profileId: string, transferId: string): Promise<TransferAttempt[]> {
  return database
    .selectFrom('transferAttempts')
    .select(['startedAt', 'isRejected'])
    .where('profileId', '=', profileId)
    .where('transferId', '=', transferId)
    .orderBy('id')
    .execute();
}

/** Returns false when the transfer was already marked. */
export async function markPaidAfterRefund(transaction: Transaction, transferId: string): Promise<boolean> {
  const row = await transaction
    .updateTable('transfers')
    .set({ isPaidAfterRefund: true })
    .where('id', '=', transferId)
    .where('isPaidAfterRefund', '=', false)
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}
