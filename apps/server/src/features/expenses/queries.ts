import type { Expense, ExpenseListQuery } from '@invoicing/contract/expenses';
import type { Page } from '@invoicing/contract/pagination';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { selectName } from '../../database/expressions.ts';
import { fetchPage, sortByDate } from '../../database/pagination.ts';
import type { Expenses } from '../../database/schema.generated.ts';
import type { WalletTransactionRow } from '../wallet/transaction-queries.ts';

export type ExpenseRow = Selectable<Expenses>;

export function selectExpenses(database: Database, profileId: string) {
  return database
    .selectFrom('expenses')
    .select([
      'id',
      'sequenceNumber',
      'amountMinor',
      'currency',
      'date',
      'category',
      'isCapitalAsset',
      'source',
      'status',
      'note',
    ])
    .select([
      'amountNgnKobo',
      'fxRate',
      'fxRateDate',
      'isRateEstimated',
      'vendorId',
      'clientId',
      'projectId',
      'walletTransactionId',
    ])
    .select((expression) => [
      selectName('vendors', 'vendorId').as('vendorName'),
      selectName('clients', 'clientId').as('clientName'),
      selectName('projects', 'projectId').as('projectName'),
      jsonArrayFrom(
        expression
          .selectFrom('receiptImages')
          .select(['receiptImages.id', 'width', 'height'])
          .whereRef('receiptImages.profileId', '=', 'expenses.profileId')
          .whereRef('expenseId', '=', 'expenses.id')
          .orderBy('receiptImages.sequenceNumber'),
      ).as('images'),
    ])
    .where('profileId', '=', profileId);
}

export function listExpenses(database: Database, profileId: string, query: ExpenseListQuery): Promise<Page<Expense>> {
  const { fromDate, toDate, cursor, limit, ...filters } = query;
  let expenses = selectExpenses(database, profileId).where((expression) => expression.and(filters));
  if (fromDate) {
    expenses = expenses.where('date', '>=', fromDate);
  }
  if (toDate) {
    expenses = expenses.where('date', '<=', toDate);
  }
  return fetchPage(expenses, sortByDate('expenses'), { cursor, limit });
}

export async function getExpense(database: Database, profileId: string, expenseId: string): Promise<Expense> {
  const expense = await selectExpenses(database, profileId).where('id', '=', expenseId).executeTakeFirst();
  return requireFound(expense, `expenseId ${expenseId}`);
}

export async function lockExpense(transaction: Transaction, profileId: string, expenseId: string): Promise<ExpenseRow> {
  const expense = await transaction
    .selectFrom('expenses')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('id', '=', expenseId)
    .forUpdate()
    .executeTakeFirst();
  return requireFound(expense, `expenseId ${expenseId}`);
}

/** Skips an expense whose id exists. */
export async function insertExpenses(database: Database, expenses: Insertable<Expenses>[]): Promise<void> {
  await database
    .insertInto('expenses')
    .values(expenses)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateExpenseRow(
  transaction: Transaction,
  { profileId, id }: ExpenseRow,
  changes: Updateable<Expenses>,
): Promise<void> {
  await transaction
    .updateTable('expenses')
    .set({ ...changes, id })
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .execute();
}

export async function setTransferExpenseStatus(
  transaction: Transaction,
  transfer: WalletTransactionRow,
  status: Expense['status'],
): Promise<void> {
  await transaction
    .updateTable('expenses')
    .set({ status })
    .where('profileId', '=', transfer.profileId)
    .where('walletTransactionId', '=', transfer.id)
    .execute();
}
