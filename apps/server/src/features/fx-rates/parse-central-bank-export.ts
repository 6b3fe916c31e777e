import { describeImportError } from '@invoicing/contract/import-errors';
import type { Currency } from '@invoicing/domain/currency';
import { divideDecimals } from '@invoicing/domain/decimal';
import { type DollarRate, RATE_SCALE } from '@invoicing/domain/fx';
import { parseDate } from '@invoicing/domain/parse-date';
import { ApiError } from '../../api-error.ts';
import { normalizeLabel } from '../../spreadsheets/find-header.ts';
import { readTable, type TableRow } from '../../spreadsheets/read-table.ts';
import { rateSchema } from './parse-rate-tables.ts';
import { removeConflicts } from './remove-conflicts.ts';

const COLUMNS = {
  currency: { headings: ['Currency'], isRequired: true },
  date: { headings: ['Date', 'Rate Date'], isRequired: true },
  rate: { headings: ['Central Rate'], isRequired: true },
};

const CURRENCIES_BY_LABEL = new Map<string, Currency>([
  ['usdollar', 'USD'],
  ['euro', 'EUR'],
  ['poundssterling', 'GBP'],
  ['poundsterling', 'GBP'],
]);

/** The Central Bank's full history has a dozen currencies a day since 2001. */
const MAX_ROW_COUNT = 200_000;

interface NairaRate {
  currency: Currency;
  date: string;
  ngnPerUnit: string;
}

function parseRow({ rowNumber, getCell }: TableRow<keyof typeof COLUMNS>): NairaRate[] {
  const currency = CURRENCIES_BY_LABEL.get(normalizeLabel(getCell('currency')));
  if (currency === undefined) {
    return [];
  }
  const date = parseDate(getCell('date'));
  const ngnPerUnit = rateSchema.safeParse(getCell('rate').replace(/,(?=\d{3}\.)/, '')).data;
  if (date === null || ngnPerUnit === undefined) {
    const cause =
      date === null
        ? `Date "${getCell('date')}" is not a day-first or ISO date`
        : `Central Rate "${getCell('rate')}" is not a number above zero with a decimal point`;
    throw new ApiError('unreadable_file', `Row ${rowNumber}: ${cause}`);
  }
  return [{ currency, date, ngnPerUnit }];
}

/** Converts the Central Bank of Nigeria's naira rates to per-dollar rates. */
export async function parseCentralBankExport(content: Buffer): Promise<{ rates: DollarRate[]; warnings: string[] }> {
  const {
    rows,
    errors: [error],
  } = await readTable(content, COLUMNS, MAX_ROW_COUNT);
  if (error !== undefined) {
    throw new ApiError('unreadable_file', `Row ${error.rowNumber}: ${describeImportError(error)}`);
  }

  const { rates: nairaRates, warnings } = removeConflicts(rows.flatMap(parseRow), (rate) => rate.ngnPerUnit);
  const ngnPerUsdByDate = new Map(
    nairaRates.filter(({ currency }) => currency === 'USD').map((rate) => [rate.date, rate.ngnPerUnit]),
  );
  const rates: DollarRate[] = [];
  for (const { currency, date, ngnPerUnit } of nairaRates) {
    const ngnPerUsd = ngnPerUsdByDate.get(date);
    if (ngnPerUsd === undefined) {
      warnings.push(`Skipped ${currency} on ${date}: no USD rate for that date`);
    } else if (currency === 'USD') {
      rates.push({ currency: 'NGN', date, ratePerUsd: ngnPerUsd });
    } else {
      rates.push({ currency, date, ratePerUsd: divideDecimals(ngnPerUsd, ngnPerUnit, RATE_SCALE) });
    }
  }
  return { rates, warnings };
}
