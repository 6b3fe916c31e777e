import type { Expense } from '@invoicing/contract/expenses';
import type { Page } from '@invoicing/contract/pagination';
import type { TaxRecord, TaxRecordQuery } from '@invoicing/contract/tax';
import { getPeriodRange } from '@invoicing/domain/dates';
import { CATEGORY_LABELS } from '@invoicing/domain/expense-category';
import type { Database } from '../../database/database.ts';
import { fetchPage, sortByDate } from '../../database/pagination.ts';
import { selectExpenses } from '../expenses/queries.ts';
import { INCOME_KOBO, isDeductibleExpense, listCapitalAllowances, selectIncomeDetails } from './record-queries.ts';

function convertExpense(expense: Expense & { amountKobo: number }): TaxRecord {
  return {
    ...expense,
    recordType: 'expense',
    partyName: expense.vendorName,
    description: expense.note ?? CATEGORY_LABELS[expense.category],
    invoiceId: null,
    hasCreditNote: null,
  };
}

export async function listTaxRecords(
  database: Database,
  profileId: string,
  year: number,
  query: TaxRecordQuery,
): Promise<Page<TaxRecord>> {
  const range = getPeriodRange({ year, month: query.month });
  if (query.group === 'capital_allowance') {
    return { items: (await listCapitalAllowances(database, profileId, range)).map(convertExpense), nextCursor: null };
  }
  if (query.group === 'expenses') {
    const expenses = selectExpenses(database, profileId)
      .select('amountNgnKobo as amountKobo')
      .where(isDeductibleExpense(range));
    const page = await fetchPage(expenses, sortByDate('expenses'), query);
    return { ...page, items: page.items.map(convertExpense) };
  }

  const records = selectIncomeDetails(database, profileId, range);
  const recordsByGroup = {
    income: records.select(INCOME_KOBO.as('amountKobo')),
    withholding_tax: records.select('amountNgnKobo as amountKobo').where('recordType', '=', 'withholding_tax'),
    vat: records.select('vatNgnKobo as amountKobo').where('vatNgnKobo', '>', 0),
  };
  return fetchPage(recordsByGroup[query.group], sortByDate('records'), query);
}
