import type { History } from '@invoicing/contract/history';
import type { Database } from '../../database/database.ts';
import { listRatesFor, sumInNaira } from '../fx-rates/sum-in-naira.ts';
import { getHistoryRow, type HistoryOwner } from './queries.ts';

export async function getHistory(database: Database, profileId: string, owner: HistoryOwner): Promise<History> {
  const { billedKobo, foreignInvoices, payments, incomes, expenses } = await getHistoryRow(database, profileId, owner);
  const foreignTotal = sumInNaira(foreignInvoices, await listRatesFor(database, foreignInvoices));
  return {
    totals: {
      billedNgnKobo: (billedKobo ?? 0) + foreignTotal.amountNgnKobo,
      paidNgnKobo: payments.amountNgnKobo + incomes.amountNgnKobo,
      spentNgnKobo: expenses.amountNgnKobo,
    },
    isRateEstimated: [foreignTotal, payments, incomes, expenses].some((total) => total.isRateEstimated),
  };
}
