import type { NairaValue } from '@invoicing/contract/fields';
import { type DateRange, getLagosDate } from '@invoicing/domain/dates';
import { CATEGORY_LABELS } from '@invoicing/domain/expense-category';
import { buildStoredRate, convertToNgn, findExchangeRate, type StoredRate } from '@invoicing/domain/fx';
import { STATUS_LABELS } from '@invoicing/domain/invoice-status';
import type { Database } from '../../database/database.ts';
import type { DatedAmount } from '../fx-rates/naira-value.ts';
import { listDollarRates } from '../fx-rates/queries.ts';
import { deriveInvoiceFields } from '../invoices/derive-invoice-fields.ts';
import { type CsvColumns, formatAmountCell, formatBooleanCell, formatCsv } from './format-csv.ts';
import { listExpenseRecords, listIncomeRecords, listSentInvoices, listStatementEntries } from './queries.ts';

const RATE_COLUMNS: CsvColumns<StoredRate> = {
  'Exchange rate': (row) => row.fxRate,
  'Rate date': (row) => row.fxRateDate,
  'Rate estimated': (row) => formatBooleanCell(row.isRateEstimated),
};

const AMOUNT_COLUMNS: CsvColumns<DatedAmount & NairaValue> = {
  Currency: (row) => row.currency,
  Amount: (row) => formatAmountCell(row.amountMinor),
  ...RATE_COLUMNS,
  'Value (NGN)': (row) => formatAmountCell(row.amountNgnKobo),
};

const INCOME_TYPES = {
  payment: 'Invoice payment',
  withholding_tax: 'Withholding tax',
  credit: 'Wallet credit',
  income: 'Income without an invoice',
};
const ENTRY_TYPES = { credit: 'Money in', hold: 'Transfer', refund: 'Refund' };

export function getReceiptEntryName({ date, id }: { date: string; id: string }): string {
  return `receipts/${date}-${id}.pdf`;
}

export function getImageEntryName({ id }: { id: string }): string {
  return `receipt-images/${id}.jpg`;
}

async function buildInvoicesCsv(
  database: Database,
  profileId: string,
  range: DateRange,
  today: string,
): Promise<string> {
  const dollarRates = await listDollarRates(database, range);
  const invoices = (await listSentInvoices(database, profileId, range)).map((invoice) => {
    const rate = findExchangeRate(dollarRates, invoice.currency, invoice.issueDate);
    return {
      ...invoice,
      ...deriveInvoiceFields(invoice, today),
      ...buildStoredRate(rate),
      totalNgnKobo: convertToNgn(invoice.totalMinor, rate),
    };
  });
  return formatCsv(invoices, {
    Number: (row) => row.number,
    Client: (row) => row.clientName,
    'Issue date': (row) => row.issueDate,
    'Due date': (row) => row.dueDate,
    Status: (row) => STATUS_LABELS[row.status],
    Currency: (row) => row.currency,
    Subtotal: (row) => formatAmountCell(row.subtotalMinor),
    Discount: (row) => formatAmountCell(row.discountMinor),
    VAT: (row) => formatAmountCell(row.vatMinor),
    Total: (row) => formatAmountCell(row.totalMinor),
    Paid: (row) => formatAmountCell(row.paidMinor),
    'Withheld or written off': (row) => formatAmountCell(row.adjustedMinor),
    'Balance due': (row) => formatAmountCell(row.balanceDueMinor),
    ...RATE_COLUMNS,
    'Total (NGN)': (row) => formatAmountCell(row.totalNgnKobo),
  });
}

async function buildExpensesCsv(database: Database, profileId: string, range: DateRange): Promise<string> {
  return formatCsv(await listExpenseRecords(database, profileId, range), {
    Date: (row) => row.date,
    Type: (row) => (row.isCapitalAsset ? 'Capital allowance' : 'Expense'),
    Category: (row) => CATEGORY_LABELS[row.category],
    Vendor: (row) => row.vendorName,
    Client: (row) => row.clientName,
    Project: (row) => row.projectName,
    Note: (row) => row.note,
    'Paid from': (row) => (row.source === 'external' ? 'External' : 'Wallet'),
    ...AMOUNT_COLUMNS,
    'Deducted (NGN)': (row) => formatAmountCell(row.amountKobo),
    Images: (row) => row.images.map(getImageEntryName).join(' '),
  });
}

async function buildStatementCsv(database: Database, profileId: string, range: DateRange): Promise<string> {
  return formatCsv(await listStatementEntries(database, profileId, range), {
    Date: (row) => getLagosDate(new Date(row.createdAt)),
    Type: (row) => ENTRY_TYPES[row.entryType],
    Name: (row) => row.counterpartyName,
    Note: (row) => row.note,
    Reference: (row) => row.providerRef,
    'In (NGN)': (row) => formatAmountCell(Math.max(0, row.amountKobo)),
    'Out (NGN)': (row) => formatAmountCell(Math.max(0, -row.amountKobo)),
    'Fee (NGN)': (row) => formatAmountCell(row.feeKobo),
    'Balance (NGN)': (row) => formatAmountCell(row.balanceAfterKobo),
  });
}

/** Returns each file's content by its name. */
export async function buildCsvFiles(
  database: Database,
  profileId: string,
  range: DateRange,
  today: string,
): Promise<Record<string, string>> {
  const incomeRecords = await listIncomeRecords(database, profileId, range);
  return {
    'invoices.csv': await buildInvoicesCsv(database, profileId, range, today),
    'income.csv': formatCsv(incomeRecords, {
      Date: (row) => row.date,
      Type: (row) => INCOME_TYPES[row.recordType],
      From: (row) => row.partyName,
      Description: (row) => row.description,
      ...AMOUNT_COLUMNS,
      'VAT (NGN)': (row) => formatAmountCell(row.vatNgnKobo),
      'Income (NGN)': (row) => formatAmountCell(row.incomeKobo),
      Receipt: (row) => (row.recordType === 'payment' ? getReceiptEntryName(row) : null),
    }),
    'expenses.csv': await buildExpensesCsv(database, profileId, range),
    'withholding-tax.csv': formatCsv(
      incomeRecords.filter(({ recordType }) => recordType === 'withholding_tax'),
      {
        Date: (row) => row.date,
        Client: (row) => row.partyName,
        Invoice: (row) => row.description,
        ...AMOUNT_COLUMNS,
        'Credit note received': (row) => formatBooleanCell(row.hasCreditNote),
      },
    ),
    'wallet-statement.csv': await buildStatementCsv(database, profileId, range),
  };
}
