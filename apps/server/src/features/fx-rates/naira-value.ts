import { AMOUNT_TOO_LARGE_MESSAGE, type NairaValue } from '@invoicing/contract/fields';
import type { Currency } from '@invoicing/domain/currency';
import { buildStoredRate, convertToNgn, type ExchangeRate } from '@invoicing/domain/fx';
import { MAX_AMOUNT_MINOR } from '@invoicing/domain/money';

import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { getExchangeRate } from './queries.ts';

export function calculateNairaValue(amountMinor: number, rate: ExchangeRate): NairaValue {
  const amountNgnKobo = convertToNgn(amountMinor, rate);
  if (amountNgnKobo > MAX_AMOUNT_MINOR) {
    throw new ApiError('amount_too_large', `amountMinor ${amountMinor} is worth more than ${MAX_AMOUNT_MINOR} kobo`, {
      amountMinor: AMOUNT_TOO_LARGE_MESSAGE,
    });
  }
  return { amountNgnKobo, ...buildStoredRate(rate) };
}

export async function getNairaValue(
  database: Database,
  { amountMinor, currency, date }: { amountMinor: number; currency: Currency; date: string },
): Promise<NairaValue> {
  return calculateNairaValue(amountMinor, await getExchangeRate(database, currency, date));
}
