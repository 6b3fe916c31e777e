import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { sumColumn } from '../../database/expressions.ts';

export function listPendingWallets(database: Database): Promise<{ profileId: string }[]> {
  return database.selectFrom('wallets').select('profileId').where('status', '=', 'pending').execute();
}

/** One statement reads both tables in one snapshot, so a concurrent credit cannot look like a discrepancy. */
export function listLedgerMismatches(database: Database) {
  return database
    .selectFrom('wallets')
    .leftJoin('ledgerEntries', 'ledgerEntries.profileId', 'wallets.profileId')
    .select(['wallets.profileId', 'balanceKobo', sumColumn('amountKobo').as('ledgerKobo')])
    .groupBy('wallets.id')
    .having('balanceKobo', '<>', sumColumn('amountKobo'))
    .execute();
}

export function sumWallets(database: Database) {
  const heldKobo = sql<number>`(select coalesce(sum(amount_kobo + fee_kobo), 0)::bigint from wallet_transactions where status = 'pending')`;
  return database
    .selectFrom('wallets')
    .select([sumColumn('balanceKobo').as('balancesKobo'), heldKobo.as('heldKobo')])
    .executeTakeFirstOrThrow();
}

export function listSettledTransfers(database: Database, createdAfter: Date): Promise<{ id: string }[]> {
  return database
    .selectFrom('walletTransactions')
    .select('id')
    .where('direction', '=', sql.lit('debit'))
    .where('status', 'in', ['success', 'failed'])
    .where('createdAt', '>=', createdAfter.toISOString())
    .execute();
}
