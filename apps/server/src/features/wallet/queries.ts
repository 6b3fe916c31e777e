import type { Wallet } from '@invoicing/contract/wallet';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import type { Database, Transaction } from '../../database/database.ts';
import type { Wallets } from '../../database/schema.generated.ts';

export type WalletRow = Selectable<Wallets>;

export type WalletKey = { profileId: string } | { partnerCustomerId: string } | { accountNumber: string };

const NO_WALLET: Wallet = {
  status: 'none',
  accountNumber: null,
  accountName: null,
  bankName: null,
  balanceKobo: 0,
  rejectionReason: null,
  kycSubmittedAt: null,
};

/** A closed wallet belongs to a deleted profile, and is kept only for its ledger. */
function selectWallet(database: Database, key: WalletKey) {
  return database
    .selectFrom('wallets')
    .selectAll()
    .where((expression) => expression.and(key))
    .where((expression) => expression('status', '<>', sql.lit('closed')));
}

export function findWallet(database: Database, key: WalletKey): Promise<WalletRow | undefined> {
  return selectWallet(database, key).executeTakeFirst();
}

export function lockWallet(transaction: Transaction, key: WalletKey): Promise<WalletRow | undefined> {
  return selectWallet(transaction, key).forNoKeyUpdate().executeTakeFirst();
}

export async function getWallet(database: Database, profileId: string): Promise<Wallet> {
  return (await findWallet(database, { profileId })) ?? NO_WALLET;
}

export function upsertWallet(
  transaction: Transaction,
  wallet: Omit<Insertable<Wallets>, 'balanceKobo'>,
): Promise<WalletRow> {
  return transaction
    .insertInto('wallets')
    .values(wallet)
    .onConflict((conflict) => conflict.column('profileId').doUpdateSet(wallet))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Only postLedgerEntry changes the balance. */
export async function updateWallet(
  transaction: Transaction,
  profileId: string,
  changes: Omit<Updateable<Wallets>, 'balanceKobo'>,
): Promise<void> {
  await transaction.updateTable('wallets').set(changes).where('profileId', '=', profileId).execute();
}
