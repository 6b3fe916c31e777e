import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { hasInvoiceStatus, IS_OUTSTANDING } from '../invoices/read-queries.ts';

export function getOverview(database: Database, profileId: string, today: string, maxItemCount: number) {
  const balanceDueMinor = sql`total_minor - paid_minor - adjusted_minor`;
  const balances = database
    .selectFrom('invoices')
    .select(['currency', sql<number>`sum(${balanceDueMinor})`.as('outstandingMinor')])
    .select(
      sql<number>`coalesce(sum(${balanceDueMinor}) filter (where ${hasInvoiceStatus('overdue', today)}), 0)`.as(
        'overdueMinor',
      ),
    )
    .where('profileId', '=', profileId)
    .where(IS_OUTSTANDING)
    .groupBy('currency');
  const expensesInReview = database
    .selectFrom('expenses')
    .select(['id', 'amountNgnKobo'])
    .where('profileId', '=', profileId)
    .where('status', '=', sql.lit('needs_review'))
    .orderBy('date', 'desc')
    .limit(maxItemCount);
  const latestInvoice = database
    .selectFrom('invoices')
    .select('id')
    .where('profileId', '=', profileId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1);

  return database
    .selectFrom('profiles')
    .select([
      'businessName',
      latestInvoice.as('latestInvoiceId'),
      jsonArrayFrom(balances).as('balances'),
      jsonArrayFrom(expensesInReview).as('expensesInReview'),
    ])
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
}
