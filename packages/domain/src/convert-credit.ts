import type { Currency } from './currency.ts';
import { addDays, type DateRange } from './dates.ts';
import { convertFromNgn, convertToNgn, type DollarRate, type ExchangeRate, findExchangeRate } from './fx.ts';

// A client may pay the naira amount that the public page showed some days earlier.
const QUOTE_VALIDITY_DAYS = 7;

/** Returns the dates whose rates convertCredit reads. */
export function getQuoteRange(creditDate: string): DateRange {
  return { fromDate: addDays(creditDate, -QUOTE_VALIDITY_DAYS), toDate: creditDate };
}

/** Converts naira to an invoice's currency at the credit date's rate, or at a recent rate that makes it the balance. */
export function convertCredit(
  credit: { amountKobo: number; date: string },
  invoice: { currency: Currency; balanceDueMinor: number },
  dollarRates: readonly DollarRate[],
): { amountMinor: number; rate: ExchangeRate } {
  const rate = findExchangeRate(dollarRates, invoice.currency, credit.date);
  if (invoice.currency === 'NGN') {
    return { amountMinor: credit.amountKobo, rate };
  }
  for (let ageDays = 0; ageDays <= QUOTE_VALIDITY_DAYS; ageDays += 1) {
    const quotedRate = findExchangeRate(dollarRates, invoice.currency, addDays(credit.date, -ageDays));
    if (convertToNgn(invoice.balanceDueMinor, quotedRate) === credit.amountKobo) {
      return { amountMinor: invoice.balanceDueMinor, rate: quotedRate };
    }
  }
  return { amountMinor: convertFromNgn(credit.amountKobo, rate), rate };
}
