import type { Currency } from './currency.ts';
import { divideDecimals } from './decimal.ts';
import { multiplyAmount } from './money.ts';

/** The units of `currency` that one US dollar bought on `date`. */
export interface DollarRate {
  currency: Currency;
  date: string;
  ratePerUsd: string;
}

/** Both per-dollar rates are kept, so that a cross rate is rounded only in the converted amount. */
export interface ExchangeRate {
  ngnPerUsd: string;
  currencyPerUsd: string;
  rateDate: string;
  isEstimated: boolean;
}

/** The rate as a payment, an income or an expense stores it. */
export interface StoredRate {
  fxRate: string;
  fxRateDate: string;
  isRateEstimated: boolean;
}

export const RATE_SCALE = 12;

function findDollarRate(dollarRates: readonly DollarRate[], currency: Currency, date: string): DollarRate {
  if (currency === 'USD') {
    return { currency, date, ratePerUsd: '1' };
  }
  const dollarRate =
    dollarRates.findLast((rate) => rate.currency === currency && rate.date <= date) ??
    dollarRates.find((rate) => rate.currency === currency);
  if (dollarRate === undefined) {
    throw new RangeError(`dollarRates has no rate for currency ${currency}`);
  }
  return dollarRate;
}

/** `dollarRates` is in ascending date order. Each currency falls back to its previous date, or else to its first. */
export function findExchangeRate(dollarRates: readonly DollarRate[], currency: Currency, date: string): ExchangeRate {
  if (currency === 'NGN') {
    return { ngnPerUsd: '1', currencyPerUsd: '1', rateDate: date, isEstimated: false };
  }
  const nairaRate = findDollarRate(dollarRates, 'NGN', date);
  const currencyRate = findDollarRate(dollarRates, currency, date);
  const [fallbackDate] = [nairaRate.date, currencyRate.date].filter((rateDate) => rateDate !== date).sort();
  return {
    ngnPerUsd: nairaRate.ratePerUsd,
    currencyPerUsd: currencyRate.ratePerUsd,
    rateDate: fallbackDate ?? date,
    isEstimated: fallbackDate !== undefined,
  };
}

export function convertToNgn(amountMinor: number, rate: ExchangeRate): number {
  return multiplyAmount(amountMinor, rate.ngnPerUsd, rate.currencyPerUsd);
}

export function convertFromNgn(amountKobo: number, rate: ExchangeRate): number {
  return multiplyAmount(amountKobo, rate.currencyPerUsd, rate.ngnPerUsd);
}

export function buildStoredRate(rate: ExchangeRate): StoredRate {
  return {
    fxRate: divideDecimals(rate.ngnPerUsd, rate.currencyPerUsd, RATE_SCALE),
    fxRateDate: rate.rateDate,
    isRateEstimated: rate.isEstimated,
  };
}

interface DatedRates {
  date: string;
  rates: Partial<Record<Currency, number | string | null>>;
}

/** Returns the per-dollar rates of `tables`, in ascending date order. */
export function flattenRateTables(tables: readonly DatedRates[]): DollarRate[] {
  return tables
    .flatMap(({ date, rates }) =>
      (['NGN', 'EUR', 'GBP'] as const).flatMap((currency) =>
        rates[currency] ? { currency, date, ratePerUsd: String(rates[currency]) } : [],
      ),
    )
    .sort((left, right) => left.date.localeCompare(right.date));
}
