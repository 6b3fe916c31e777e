import { AMOUNT_TOO_LARGE_MESSAGE, type NairaValue } from '@invoicing/contract/fields';
import type { Currency } from '@invoicing/domain/currency';
import { multiplyAndDivide } from '@invoicing/domain/decimal';
import { buildStoredRate, convertToNgn, type ExchangeRate } from '@invoicing/domain/fx';
import { MAX_AMOUNT_MINOR } from '@invoicing/domain/money';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { getExchangeRate } from './queries.ts';

export interface DatedAmount {
  amountMinor: number;
  currency: Currency;
  date: string;
}

export function exceedsNairaLimit(amountMinor: number, rate: ExchangeRate): boolean {
  return multiplyAndDivide(amountMinor, rate.ngnPerUsd, rate.currencyPerUsd) > MAX_AMOUNT_MINOR;
}

export function calculateNairaValue(amountMinor: number, rate: ExchangeRate): NairaValue {
  if (exceedsNairaLimit(amountMinor, rate)) {
    throw new ApiError('amount_too_large', `amountMinor ${amountMinor} is worth more than ${MAX_AMOUNT_MINOR} kobo`, {
      amountMinor: AMOUNT_TOO_LARGE_MESSAGE,
    });
  }
  return { amountNgnKobo: convertToNgn(amountMinor, rate), ...buildStoredRate(rate) };
}

export async function getNairaValue(
  database: Database,
  { amountMinor, currency, date }: DatedAmount,
): Promise<NairaValue> {
  return calculateNairaValue(amountMinor, await getExchangeRate(database, currency, date));
}

/** An edited record keeps its stored rate unless its currency or date changes. */
export async function getEditedNairaValue(
  database: Database,
  record: DatedAmount & NairaValue,
  changes: Partial<DatedAmount>,
): Promise<Partial<NairaValue>> {
  const { amountMinor = record.amountMinor, currency = record.currency, date = record.date } = changes;
  if (currency !== record.currency || date !== record.date) {
    return getNairaValue(database, { amountMinor, currency, date });
  }
  const storedRate = {
    ngnPerUsd: record.fxRate,
    currencyPerUsd: '1',
    rateDate: record.fxRateDate,
    isEstimated: record.isRateEstimated,
  };
  return amountMinor === record.amountMinor ? {} : calculateNairaValue(amountMinor, storedRate);
}
