import { getEnclosingRange } from '@invoicing/domain/dates';
import { convertToNgn, type DollarRate, findExchangeRate } from '@invoicing/domain/fx';
import { sumAmounts } from '@invoicing/domain/money';
import type { Database } from '../../database/database.ts';
import type { DatedAmount } from './naira-value.ts';
import { listDollarRates } from './queries.ts';

/** Returns the rates that converting `amounts` needs, without a query when all are in naira. */
export async function listRatesFor(database: Database, amounts: DatedAmount[]): Promise<DollarRate[]> {
  const dates = amounts.filter(({ currency }) => currency !== 'NGN').map(({ date }) => date);
  return dates.length === 0 ? [] : listDollarRates(database, getEnclosingRange(dates));
}

/** Converts each amount at the rate of its own date. */
export function sumInNaira(
  amounts: DatedAmount[],
  dollarRates: DollarRate[],
): { amountNgnKobo: number; isRateEstimated: boolean } {
  const values = amounts.map(({ amountMinor, currency, date }) => {
    const rate = findExchangeRate(dollarRates, currency, date);
    return { amountKobo: convertToNgn(amountMinor, rate), isEstimated: rate.isEstimated && amountMinor > 0 };
  });
  return {
    amountNgnKobo: sumAmounts(values.map((value) => value.amountKobo)),
    isRateEstimated: values.some((value) => value.isEstimated),
  };
}
