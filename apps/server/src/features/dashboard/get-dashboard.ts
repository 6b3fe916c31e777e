import type { Dashboard } from '@invoicing/contract/dashboard';
import { getDateParts, getLagosDate } from '@invoicing/domain/dates';
import { getReturnDueDate } from '@invoicing/domain/tax-rules';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listUnassignedCredits } from '../credits/get-transaction-details.ts';
import { selectOpenQuestions } from '../duplicate-questions/queries.ts';
import { listRatesFor, sumInNaira } from '../fx-rates/sum-in-naira.ts';
import { estimateTax } from '../tax/estimate-tax.ts';
import { getWallet } from '../wallet/queries.ts';
import { getOverview } from './queries.ts';

const CHART_MONTH_COUNT = 6;
/** For each kind of item that needs attention. */
const MAX_ITEM_COUNT = 3;

async function getInvoiceFigures(
  database: Database,
  profileId: string,
  today: string,
): Promise<
  Pick<
    Dashboard,
    'businessName' | 'hasInvoices' | 'outstandingNgnKobo' | 'overdueNgnKobo' | 'isRateEstimated' | 'expensesInReview'
  >
> {
  const { balances, latestInvoiceId, ...overview } = await getOverview(database, profileId, today, MAX_ITEM_COUNT);
  const outstandingAmounts = balances.map(({ currency, outstandingMinor }) => ({
    currency,
    amountMinor: outstandingMinor,
    date: today,
  }));
  const overdueAmounts = balances.map(({ currency, overdueMinor }) => ({
    currency,
    amountMinor: overdueMinor,
    date: today,
  }));
  const dollarRates = await listRatesFor(database, outstandingAmounts);
  const outstanding = sumInNaira(outstandingAmounts, dollarRates);
  return {
    ...overview,
    hasInvoices: latestInvoiceId !== null,
    outstandingNgnKobo: outstanding.amountNgnKobo,
    overdueNgnKobo: sumInNaira(overdueAmounts, dollarRates).amountNgnKobo,
    isRateEstimated: outstanding.isRateEstimated,
  };
}

async function getTaxFigures(
  database: Database,
  profileId: string,
  today: string,
): Promise<Pick<Dashboard, 'tax' | 'previousYearTax' | 'months'>> {
  const { year, month } = getDateParts(today);
  const [tax, previousYearTax] = await Promise.all([
    estimateTax(database, profileId, year),
    month < CHART_MONTH_COUNT ? estimateTax(database, profileId, year - 1) : null,
  ]);
  return {
    tax,
    previousYearTax: today <= getReturnDueDate(year - 1) ? previousYearTax : null,
    months: [...(previousYearTax?.months ?? []), ...tax.months.slice(0, month)].slice(-CHART_MONTH_COUNT),
  };
}

export async function getDashboard({ database, clock }: Dependencies, profileId: string): Promise<Dashboard> {
  const today = getLagosDate(clock.now());
  const [unassignedCredits, taxFigures, invoiceFigures, wallet, duplicateQuestions] = await Promise.all([
    listUnassignedCredits(database, profileId, MAX_ITEM_COUNT),
    getTaxFigures(database, profileId, today),
    getInvoiceFigures(database, profileId, today),
    getWallet(database, profileId),
    selectOpenQuestions(database, profileId).execute(),
  ]);
  return {
    ...invoiceFigures,
    ...taxFigures,
    wallet,
    unassignedCredits,
    duplicateQuestions: duplicateQuestions.slice(0, MAX_ITEM_COUNT),
  };
}
