import type { TaxEstimate } from '@invoicing/contract/tax';
import { getDateParts, getPeriodRange } from '@invoicing/domain/dates';
import { MONTH_NAMES } from '@invoicing/domain/format-date';
import { sumAmounts } from '@invoicing/domain/money';
import { calculateTax, EMPTY_TAX_INPUTS } from '@invoicing/domain/tax';
import { findTaxRules } from '@invoicing/domain/tax-rules';
import type { Database } from '../../database/database.ts';
import { findTaxInputs, sumExpensesByMonth, sumIncomeByMonth } from './queries.ts';
import { listCapitalAllowances } from './record-queries.ts';

function sumBy<Row>(rows: Row[], getAmount: (row: Row) => number): number {
  return sumAmounts(rows.map(getAmount));
}

const NO_ESTIMATE = {
  profitKobo: null,
  rentReliefKobo: null,
  deductionsKobo: null,
  taxableIncomeKobo: null,
  taxKobo: null,
  remainingTaxKobo: null,
  bands: [],
};

export async function estimateTax(database: Database, profileId: string, year: number): Promise<TaxEstimate> {
  const range = getPeriodRange({ year });
  const [incomeSums, expenseSums, allowances, storedInputs] = await Promise.all([
    sumIncomeByMonth(database, profileId, range),
    sumExpensesByMonth(database, profileId, range),
    listCapitalAllowances(database, profileId, range),
    findTaxInputs(database, profileId, year),
  ]);

  const months = MONTH_NAMES.map((_, index) => {
    const month = index + 1;
    const income = incomeSums.find((sum) => sum.month === month);
    const expenses = [
      ...expenseSums.filter((sum) => sum.month === month),
      ...allowances.filter(({ date }) => getDateParts(date).month === month),
    ];
    return {
      year,
      month,
      incomeKobo: income?.amountKobo ?? 0,
      vatCollectedKobo: income?.vatKobo ?? 0,
      expensesKobo: sumBy(expenses, (expense) => expense.amountKobo),
    };
  });
  const figures = {
    ...(storedInputs ?? EMPTY_TAX_INPUTS),
    incomeKobo: sumBy(months, (month) => month.incomeKobo),
    expensesKobo: sumBy(months, (month) => month.expensesKobo),
    vatCollectedKobo: sumBy(months, (month) => month.vatCollectedKobo),
    withholdingTaxKobo: sumBy(incomeSums, (sum) => sum.withholdingTaxKobo),
    capitalAllowanceKobo: sumBy(allowances, (allowance) => allowance.amountKobo),
  };

  const rules = findTaxRules(year);
  return {
    ...figures,
    ...(rules ? calculateTax(figures, rules) : NO_ESTIMATE),
    year,
    months,
    isRateEstimated: [...incomeSums, ...expenseSums, ...allowances].some((row) => row.isRateEstimated),
  };
}
