import { noteSchema } from '@invoicing/contract/fields';
import type { ImportError } from '@invoicing/contract/imports';
import { CURRENCIES, type Currency } from '@invoicing/domain/currency';
import { CATEGORY_LABELS, EXPENSE_CATEGORIES, type ExpenseCategory } from '@invoicing/domain/expense-category';
import { parseAmount } from '@invoicing/domain/parse-amount';
import { parseDate } from '@invoicing/domain/parse-date';
import { normalizeLabel } from '../../spreadsheets/find-header.ts';
import type { TableRow } from '../../spreadsheets/read-table.ts';
import type { DatedAmount } from '../fx-rates/naira-value.ts';
import { buildCellError, type ParsedRow } from './parsed-row.ts';

export const AMOUNT_COLUMNS = {
  date: {
    headings: [
      'Date',
      'Date (dd/mm/yyyy)',
      'Date paid',
      'Date received',
      'Payment date',
      'Expense date',
      'Transaction date',
    ],
    isRequired: true,
  },
  amount: {
    headings: ['Amount', ...[...CURRENCIES, 'N', 'Naira'].map((unit) => `Amount (${unit})`)],
    isRequired: true,
  },
  currency: { headings: ['Currency', 'Currency code', 'Ccy'] },
  category: { headings: ['Category', 'Expense category'] },
  description: { headings: ['Description', 'Details', 'Narration'] },
  note: { headings: ['Note', 'Notes', 'Memo'] },
};
export type AmountRow = TableRow<keyof typeof AMOUNT_COLUMNS>;

const CURRENCY_PATTERNS: Record<Currency, RegExp> = {
  NGN: /^(NGN|₦|N|naira)$/i,
  USD: /^(USD|(US)?\$|(US )?dollars?)$/i,
  EUR: /^(EUR|€|euros?)$/i,
  GBP: /^(GBP|£|pounds?( sterling)?)$/i,
};

export type AmountFields = DatedAmount & { note: string | null };

/** The currency can be in its own cell, before the amount or in the amount's heading. The default is naira. */
function parseCurrency(row: AmountRow): Currency | ImportError {
  const texts = [
    row.getCell('currency'),
    row.getCell('amount').replace(/[\d\s.,]/g, ''),
    row.getHeading('amount').replace(/amount|[\s()_]/gi, ''),
  ];
  const currencies = texts.map((text) => CURRENCIES.find((currency) => CURRENCY_PATTERNS[currency].test(text)));
  if (texts[0] !== '' && currencies[0] === undefined) {
    return buildCellError(row, 'currency', 'invalid_currency');
  }
  const [currency = 'NGN', otherCurrency] = new Set(currencies.filter(Boolean));
  return otherCurrency ? buildCellError(row, 'amount', 'conflicting_currency') : currency;
}

function parsePositiveAmount(row: AmountRow): number | ImportError {
  const amount = parseAmount(row.getCell('amount'));
  if (!amount.isValid) {
    return buildCellError(row, 'amount', amount.error);
  }
  return amount.amountMinor > 0 ? amount.amountMinor : buildCellError(row, 'amount', 'invalid_amount');
}

function parseNote(row: AmountRow): string | ImportError {
  const text = [row.getCell('description'), row.getCell('note')].filter(Boolean).join(' · ');
  const errorKey = row.getCell('description') === '' ? 'note' : 'description';
  return noteSchema.safeParse(text).success ? text : buildCellError(row, errorKey, 'invalid_text');
}

export function parseAmountRow(row: AmountRow): ParsedRow<AmountFields> {
  const date = parseDate(row.getCell('date')) ?? buildCellError(row, 'date', 'invalid_date');
  const amountMinor = parsePositiveAmount(row);
  const currency = parseCurrency(row);
  const note = parseNote(row);
  if (
    typeof date === 'object' ||
    typeof amountMinor === 'object' ||
    typeof currency === 'object' ||
    typeof note === 'object'
  ) {
    return { errors: [date, amountMinor, currency, note].filter((value) => typeof value === 'object') };
  }
  return { rowNumber: row.rowNumber, fields: { date, amountMinor, currency, note: note || null } };
}

function parseCategory(text: string): ExpenseCategory {
  const label = normalizeLabel(text);
  return (
    EXPENSE_CATEGORIES.find((category) => [category, CATEGORY_LABELS[category]].map(normalizeLabel).includes(label)) ??
    'other'
  );
}

export function parseExpenseRow(row: AmountRow): ParsedRow<AmountFields & { category: ExpenseCategory }> {
  const result = parseAmountRow(row);
  return 'errors' in result
    ? result
    : { ...result, fields: { ...result.fields, category: parseCategory(row.getCell('category')) } };
}
