import type { Income, IncomeListQuery } from '@invoicing/contract/incomes';
import type { Page } from '@invoicing/contract/pagination';
import type { Insertable, Updateable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { deleteOwnedRow } from '../../database/delete-owned-row.ts';
import { selectName } from '../../database/expressions.ts';
import { fetchPage, sortByDate } from '../../database/pagination.ts';
import type { Incomes } from '../../database/schema.generated.ts';

function selectIncomes(database: Database, profileId: string) {
  return database
    .selectFrom('incomes')
    .selectAll()
    .select(selectName('clients', 'clientId').as('clientName'))
    .where('profileId', '=', profileId);
}

export function listIncomes(database: Database, profileId: string, query: IncomeListQuery): Promise<Page<Income>> {
  const incomes = selectIncomes(database, profileId);
  return fetchPage(
    query.clientId ? incomes.where('clientId', '=', query.clientId) : incomes,
    sortByDate('incomes'),
    query,
  );
}

export async function getIncome(database: Database, profileId: string, incomeId: string): Promise<Income> {
  return requireFound(
    await selectIncomes(database, profileId).where('id', '=', incomeId).executeTakeFirst(),
    `incomeId ${incomeId}`,
  );
}

export async function lockIncome(transaction: Transaction, profileId: string, incomeId: string): Promise<Income> {
  const income = await selectIncomes(transaction, profileId)
    .where('id', '=', incomeId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(income, `incomeId ${incomeId}`);
}

/** Skips an income whose id exists. */
export async function insertIncomes(database: Database, incomes: Insertable<Incomes>[]): Promise<void> {
  await database
    .insertInto('incomes')
    .values(incomes)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateIncomeRow(
  transaction: Transaction,
  profileId: string,
  incomeId: string,
  changes: Updateable<Incomes>,
): Promise<void> {
  await transaction
    .updateTable('incomes')
    .set({ ...changes, id: incomeId })
    .where('profileId', '=', profileId)
    .where('id', '=', incomeId)
    .execute();
}

export function deleteIncomeRow(database: Database, profileId: string, incomeId: string): Promise<void> {
  return deleteOwnedRow(database, 'incomes', profileId, incomeId);
}
