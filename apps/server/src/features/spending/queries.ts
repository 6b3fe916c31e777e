import type { Spending, SpendingQuery } from '@invoicing/contract/spending';
import { getPeriodRange } from '@invoicing/domain/dates';
import { CATEGORY_LABELS } from '@invoicing/domain/expense-category';
import { sumAmounts } from '@invoicing/domain/money';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { hasEstimatedRate, isInRange, selectName, sumColumn } from '../../database/expressions.ts';

const GROUPINGS = {
  category: { column: 'category', name: sql<string | null>`null` },
  vendor: { column: 'vendorId', name: selectName('vendors', 'vendorId') },
  client: { column: 'clientId', name: selectName('clients', 'clientId') },
  project: { column: 'projectId', name: selectName('projects', 'projectId') },
} as const;

/** Unlike the tax estimate, this counts a capital asset in full: it reports where the money went. */
export async function getSpending(database: Database, profileId: string, query: SpendingQuery): Promise<Spending> {
  const { column, name } = GROUPINGS[query.groupBy];
  const groups = await database
    .selectFrom('expenses')
    .select([sql.ref<string | null>(column).as('key'), name.as('name')])
    .select([sumColumn('amountNgnKobo').as('amountNgnKobo'), hasEstimatedRate().as('isRateEstimated')])
    .where('profileId', '=', profileId)
    .where('status', '=', sql.lit('paid'))
    .where(isInRange('date', getPeriodRange(query)))
    .groupBy(column)
    .orderBy('amountNgnKobo', 'desc')
    .orderBy(column)
    .execute();
  const categoryLabels = new Map<string | null, string>(Object.entries(CATEGORY_LABELS));
  return {
    totalNgnKobo: sumAmounts(groups.map((group) => group.amountNgnKobo)),
    isRateEstimated: groups.some((group) => group.isRateEstimated),
    groups: groups.map((group) => ({ ...group, name: categoryLabels.get(group.key) ?? group.name })),
  };
}
