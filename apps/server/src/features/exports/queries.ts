import { addDays, type DateRange, getStartOfLagosDay } from '@invoicing/domain/dates';
import type { Database } from '../../database/database.ts';
import { isInRange } from '../../database/expressions.ts';
import { selectExpenses } from '../expenses/queries.ts';
import { selectInvoices } from '../invoices/read-queries.ts';
import { INCOME_KOBO, isDeductibleExpense, listCapitalAllowances, selectIncomeDetails } from '../tax/record-queries.ts';

export function listSentInvoices(database: Database, profileId: string, range: DateRange) {
  return selectInvoices(database, profileId)
    .select(['number', 'currency', 'issueDate', 'dueDate', 'sentAt', 'voidedAt'])
    .select(['subtotalMinor', 'discountMinor', 'vatMinor', 'totalMinor', 'paidMinor', 'adjustedMinor'])
    .where('sentAt', 'is not', null)
    .where(isInRange('issueDate', range))
    .orderBy('invoices.sequenceNumber')
    .execute();
}

export function listIncomeRecords(database: Database, profileId: string, range: DateRange) {
  return selectIncomeDetails(database, profileId, range)
    .select(['amountMinor', 'fxRate', 'fxRateDate', 'amountNgnKobo', 'vatNgnKobo', INCOME_KOBO.as('incomeKobo')])
    .orderBy('date')
    .orderBy('sequenceNumber')
    .execute();
}

/** Returns the deductible expenses, then the capital allowances. */
export async function listExpenseRecords(database: Database, profileId: string, range: DateRange) {
  const expenses = await selectExpenses(database, profileId)
    .select('amountNgnKobo as amountKobo')
    .where(isDeductibleExpense(range))
    .orderBy('date')
    .orderBy('sequenceNumber')
    .execute();
  return [...expenses, ...(await listCapitalAllowances(database, profileId, range))];
}

export function listStatementEntries(database: Database, profileId: string, { fromDate, toDate }: DateRange) {
  return database
    .selectFrom('ledgerEntries')
    .innerJoin('walletTransactions', 'walletTransactions.id', 'walletTransactionId')
    .select(['entryType', 'ledgerEntries.amountKobo', 'balanceAfterKobo', 'ledgerEntries.createdAt'])
    .select(['feeKobo', 'counterpartyName', 'note', 'providerRef'])
    .where('ledgerEntries.profileId', '=', profileId)
    .where('walletTransactions.profileId', '=', profileId)
    .where('ledgerEntries.createdAt', '>=', getStartOfLagosDay(fromDate).toISOString())
    .where('ledgerEntries.createdAt', '<', getStartOfLagosDay(addDays(toDate, 1)).toISOString())
    .orderBy('ledgerEntries.id')
    .execute();
}

export function listImageFiles(database: Database, profileId: string, range: DateRange) {
  return database
    .selectFrom('receiptImages')
    .innerJoin('expenses', 'expenses.id', 'expenseId')
    .select(['receiptImages.id', 'storagePath', 'date'])
    .where('receiptImages.profileId', '=', profileId)
    .where('expenses.profileId', '=', profileId)
    .where('status', '=', 'paid')
    .where(isInRange('date', range))
    .execute();
}
