import type { Page } from '@invoicing/contract/pagination';
import type { TransactionListQuery, WalletTransaction } from '@invoicing/contract/wallet';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { fetchPage, sortByDate } from '../../database/pagination.ts';
import type { TransactionDirection, WalletTransactions } from '../../database/schema.generated.ts';

export type WalletTransactionRow = Selectable<WalletTransactions>;

/** Whether the unallocated part of a credit counts as income. */
export const IS_INCOME_CREDIT = sql<boolean>`credit_type in ('unassigned', 'other_income')`;

function selectWalletTransactions(database: Database, profileId: string) {
  return database
    .selectFrom('walletTransactions')
    .selectAll('walletTransactions')
    .select((expression) =>
      expression
        .selectFrom('expenses')
        .select('expenses.id')
        .whereRef('expenses.walletTransactionId', '=', 'walletTransactions.id')
        .as('expenseId'),
    )
    .where('walletTransactions.profileId', '=', profileId);
}

export function listWalletTransactions(
  database: Database,
  profileId: string,
  query: TransactionListQuery,
): Promise<Page<WalletTransaction>> {
  let transactions = selectWalletTransactions(database, profileId);
  if (query.creditType) {
    transactions = transactions.where('creditType', '=', query.creditType).where('unallocatedKobo', '>', sql.lit(0));
  }
  return fetchPage(transactions, sortByDate('walletTransactions'), query);
}

export async function getWalletTransaction(
  database: Database,
  profileId: string,
  walletTransactionId: string,
): Promise<WalletTransaction> {
  const row = await selectWalletTransactions(database, profileId)
    .where('id', '=', walletTransactionId)
    .executeTakeFirst();
  return requireFound(row, `walletTransactionId ${walletTransactionId}`);
}

/** For the partner's events, which name no profile. A transfer's providerRef is its id. */
export function findByProviderRef(
  database: Database,
  direction: TransactionDirection,
  providerRef: string,
): Promise<WalletTransactionRow | undefined> {
  return database
    .selectFrom('walletTransactions')
    .selectAll()
    .where('direction', '=', direction)
    .where('providerRef', '=', providerRef)
    .executeTakeFirst();
}

export async function lockWalletTransaction(
  transaction: Transaction,
  profileId: string,
  direction: TransactionDirection,
  walletTransactionId: string,
): Promise<WalletTransactionRow> {
  const row = await transaction
    .selectFrom('walletTransactions')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('direction', '=', direction)
    .where('id', '=', walletTransactionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(row, `A ${direction} with walletTransactionId ${walletTransactionId}`);
}

/** Returns undefined, and inserts nothing, when the id or the providerRef exists. */
export function insertWalletTransaction(
  transaction: Transaction,
  row: Insertable<WalletTransactions>,
): Promise<WalletTransactionRow | undefined> {
  return transaction
    .insertInto('walletTransactions')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateWalletTransaction(
  transaction: Transaction,
  { profileId, id }: WalletTransactionRow,
  changes: Omit<Updateable<WalletTransactions>, 'amountKobo' | 'feeKobo'>,
): Promise<void> {
  await transaction
    .updateTable('walletTransactions')
    .set(changes)
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .execute();
}
