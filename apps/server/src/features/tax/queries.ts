import type { DateRange } from '@invoicing/domain/dates';
import type { TaxInputs } from '@invoicing/domain/tax';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { hasEstimatedRate, isInRange, sumColumn } from '../../database/expressions.ts';
import { INCOME_KOBO, isDeductibleExpense, selectIncomeRecords } from './record-queries.ts';

const MONTH = sql<number>`date_part('month', date)`.as('month');

export function sumIncomeByMonth(database: Database, profileId: string, range: DateRange) {
  return selectIncomeRecords(database, profileId, range)
    .select([MONTH, sumColumn('vatNgnKobo').as('vatKobo'), hasEstimatedRate().as('isRateEstimated')])
    .select(sql<number>`sum(${INCOME_KOBO})::bigint`.as('amountKobo'))
    .select(
      sql<number>`coalesce(sum(amount_ngn_kobo) filter (where record_type = 'withholding_tax'), 0)::bigint`.as(
        'withholdingTaxKobo',
      ),
    )
    .groupBy('month')
    .execute();
}

export function sumExpensesByMonth(database: Database, profileId: string, range: DateRange) {
  return database
    .selectFrom('expenses')
    .select([MONTH, sumColumn('amountNgnKobo').as('amountKobo'), hasEstimatedRate().as('isRateEstimated')])
    .where('profileId', '=', profileId)
    .where(isDeductibleExpense(range))
    .groupBy('month')
    .execute();
}

export function findTaxInputs(database: Database, profileId: string, year: number): Promise<TaxInputs | undefined> {
  return database
    .selectFrom('taxInputs')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('year', '=', year)
    .executeTakeFirst();
}

export async function upsertTaxInputs(
  database: Database,
  profileId: string,
  year: number,
  changes: Partial<TaxInputs>,
): Promise<void> {
  const row = { ...changes, profileId, year };
  await database
    .insertInto('taxInputs')
    .values(row)
    .onConflict((conflict) => conflict.columns(['profileId', 'year']).doUpdateSet(row))
    .execute();
}

export async function getWalletFees(
  database: Database,
  profileId: string,
  range: DateRange,
): Promise<{ walletFeesKobo: number; unloggedWalletFeesKobo: number }> {
  const loggedFees = database
    .selectFrom('expenses')
    .select(sumColumn('amountNgnKobo').as('amountKobo'))
    .where('profileId', '=', profileId)
    .where(sql.ref<boolean>('isWalletFee'))
    .where(isInRange('date', range));
  const { feesKobo, loggedKobo } = await database
    .selectFrom('walletTransactions')
    .select([sumColumn('feeKobo').as('feesKobo'), loggedFees.$asScalar().$notNull().as('loggedKobo')])
    .where('profileId', '=', profileId)
    .where('status', '=', 'success')
    .where(isInRange('date', range))
    .executeTakeFirstOrThrow();
  return { walletFeesKobo: feesKobo, unloggedWalletFeesKobo: feesKobo - loggedKobo };
}
